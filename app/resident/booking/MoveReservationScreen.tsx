import type { ReactElement } from 'react'

import { Awaiting, Found } from '@/components/booking/Found'
import { MoveForm } from '@/components/booking/MoveForm'
import { moveReservation, useAmenities, useReservation } from '@/hooks/reservations'
import type { ScreenProps } from '@/lib/navigation'

export function MoveReservationScreen({
  route: { params }
}: ScreenProps<'MoveReservation'>): ReactElement {
  const amenities = useAmenities()
  const read = useReservation(params.id)
  const item = read.data
  if (!item) return <Awaiting read={read} />
  return (
    <Found catalog={amenities} id={item.amenityId}>
      {(amenity) => (
        <MoveForm
          key={[item.id, item.start, item.end, item.seats].join()}
          item={item}
          hours={amenity}
          amenity={amenity}
          send={(move) => moveReservation(item.id, move)}
        />
      )}
    </Found>
  )
}
