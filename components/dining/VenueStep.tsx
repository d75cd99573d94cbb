import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Chip } from '@/components/common/Chip'
import { Text } from '@/components/common/Text'
import { changeCart, switchVenue } from '@/hooks/cart'
import { orderAgain, useOrders } from '@/hooks/dining'

import { VenueList } from './VenueList'
import { listLines } from './wording'

function LastOrder(): ReactElement | null {
  const last = useOrders().data?.find((order) => order.status !== 'cancelled')
  if (!last) return null
  return (
    <Card className="pb-1.5">
      <Text variant="strong">Your last order, from {last.venueName}</Text>
      <Text variant="detail">{listLines(last)}</Text>
      <View className="flex-row">
        <Chip filled label="Order again" onPress={() => orderAgain(last)} />
      </View>
    </Card>
  )
}

async function pick({ id }: { id: string }): Promise<void> {
  if (await switchVenue(id)) changeCart({ step: 'How' })
}

export const VenueStep = (): ReactElement => <VenueList header={<LastOrder />} onPick={pick} />
