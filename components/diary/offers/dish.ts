import { orderDish } from '@/hooks/dining'

import type { Offer } from './offer'

export const dishOffer: Offer = {
  verb: 'Order',
  accept: ({ refId }) => orderDish(refId),
  open: ({ refId }) => void orderDish(refId)
}
