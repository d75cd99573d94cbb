import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { VenueList } from '@/components/dining/VenueList'
import { go } from '@/lib/navigation'

export const DiningScreen = (): ReactElement => (
  <VenueList
    onPick={({ id }) => go('Menu', { id })}
    footer={
      <Button
        label="Your orders"
        icon="receipt-outline"
        look="secondary"
        onPress={() => go('Orders')}
      />
    }
  />
)
