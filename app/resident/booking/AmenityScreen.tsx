import type { ReactElement } from 'react'

import { AmenityForm } from '@/components/booking/AmenityForm'
import { Awaiting, Found } from '@/components/booking/Found'
import { useAmenities, useReservation } from '@/hooks/reservations'
import type { ScreenProps } from '@/lib/navigation'

export function AmenityScreen({ route: { params } }: ScreenProps<'Amenity'>): ReactElement {
  const amenities = useAmenities()
  const like = useReservation(params.like)
  if (params.like && !like.data) return <Awaiting read={like} />
  return (
    <Found catalog={amenities} id={params.id}>
      {(amenity) => (
        <AmenityForm
          key={JSON.stringify(params)}
          amenity={amenity}
          date={params.date}
          like={like.data}
        />
      )}
    </Found>
  )
}
