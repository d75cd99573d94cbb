import type { ReactElement } from 'react'

import { AmenityForm } from '@/components/booking/AmenityForm'
import { Found } from '@/components/booking/Found'
import { useAmenities } from '@/hooks/reservations'
import type { ScreenProps } from '@/lib/navigation'

export function AmenityScreen({ route: { params } }: ScreenProps<'Amenity'>): ReactElement {
  return (
    <Found catalog={useAmenities()} id={params.id}>
      {(amenity) => <AmenityForm key={amenity.id} amenity={amenity} date={params.date} />}
    </Found>
  )
}
