import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { HistoryRow } from '@/components/booking/HistoryRow'
import { WaysIn } from '@/components/booking/WaysIn'
import { ChipGroup } from '@/components/common/ChipGroup'
import { ListScreen } from '@/components/common/ListScreen'
import { Text } from '@/components/common/Text'
import type { ServiceRequest } from '@/domain/contracts/requests'
import type { Reservation } from '@/domain/contracts/reservations'
import { useViewpoint } from '@/hooks/clock'
import { useRequests } from '@/hooks/requests'
import { useReservations } from '@/hooks/reservations'

const lists = [
  { value: 'requests', label: 'Requests' },
  { value: 'reservations', label: 'Reservations' }
] as const

export function BookScreen(): ReactElement {
  const view = useViewpoint()
  const [shown, setShown] = useState<'requests' | 'reservations'>('requests')
  const histories = {
    requests: useRequests(),
    reservations: useReservations(shown === 'reservations')
  }
  return (
    <ListScreen<Reservation | ServiceRequest>
      title="Book"
      list={histories[shown]}
      header={
        <>
          <WaysIn />
          <View className="gap-1 pt-2">
            <Text variant="section">Your bookings</Text>
            <ChipGroup
              label="Your bookings"
              hideLabel
              options={lists}
              value={shown}
              onChange={setShown}
            />
          </View>
        </>
      }
      empty={{
        icon: 'time-outline',
        title: `No ${shown} yet`,
        detail: `Start from ${shown === 'requests' ? 'Services' : 'Amenities'} above. What you book is kept here, to book again.`
      }}
      renderItem={(item) => <HistoryRow item={item} view={view} />}
    />
  )
}
