// Stand-ins for the features that are not built yet.
import type { ReactElement } from 'react'

import { Text } from './common/Text'
import type { Offer } from './diary/offers/offer'
import type { Presenter } from './diary/presenter'

export const Unbuilt = (): ReactElement => <Text className="p-4">Not built yet.</Text>
export const unbuiltPresenter: Presenter<unknown> = {
  icon: () => 'ellipse-outline',
  detail: () => '',
  facts: () => [],
  actions: () => []
}
export const unbuiltOffer: Offer = { verb: 'Book', accept: () => {}, open: () => {} }
