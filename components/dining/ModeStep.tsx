import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'
import type { Venue } from '@/domain/contracts/venues'
import { formatMoney } from '@/domain/rules/money'
import { orderModes } from '@/domain/rules/orders'
import type { OrderMode } from '@/domain/rules/orders'
import { joinParts } from '@/domain/rules/wording'
import { answer } from '@/hooks/cart'
import { useAccount } from '@/hooks/session'

import { modeLabels } from './wording'

const icons: Record<OrderMode, IconName> = {
  dine_in: 'restaurant-outline',
  pickup: 'bag-handle-outline',
  delivery: 'home-outline'
}

export function ModeStep({ venue, chosen }: { venue: Venue; chosen?: OrderMode }): ReactElement {
  const { user, building } = useAccount()
  const details: Record<OrderMode, string> = {
    dine_in: `Served at ${venue.name}`,
    pickup: `Collect it from ${venue.name}`,
    delivery: joinParts(
      `To unit ${user.unitNumber}`,
      venue.deliveryFee > 0 ? `${formatMoney(venue.deliveryFee, building)} fee` : 'No fee'
    )
  }
  return (
    <Screen>
      <View>
        <Text variant="section">How would you like it?</Text>
        {orderModes.map((mode) => (
          <Row
            key={mode}
            icon={icons[mode]}
            title={modeLabels[mode]}
            detail={details[mode]}
            tag={mode === chosen ? 'Chosen' : undefined}
            onPress={() => answer({ mode })}
          />
        ))}
      </View>
    </Screen>
  )
}
