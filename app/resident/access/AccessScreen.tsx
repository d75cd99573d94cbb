import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { DoorButtons } from '@/components/doors/DoorButtons'
import { TransitCard } from '@/components/transit/TransitCard'
import { useDoors } from '@/hooks/doors'
import { refresh } from '@/lib/cache'
import { go } from '@/lib/navigation'

export function AccessScreen(): ReactElement {
  return (
    <Screen title="Access" onRefresh={() => refresh()}>
      <DoorButtons doors={useDoors()} />
      <View>
        <Row
          icon="car-outline"
          title="Call car"
          detail="Ask the valet to bring it round"
          onPress={() => go('CallCar')}
        />
        <Row
          icon="person-add-outline"
          title="Visitors"
          detail="Passes for your guests"
          onPress={() => go('Visitors')}
        />
        <Row
          icon="card-outline"
          title="Keycards"
          detail="For your household’s staff"
          onPress={() => go('Keycards')}
        />
        <Row
          icon="cube-outline"
          title="Parcels"
          detail="Arrived and expected"
          onPress={() => go('Parcels')}
        />
      </View>
      <TransitCard />
    </Screen>
  )
}
