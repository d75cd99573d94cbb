import type { ReactElement } from 'react'

import { AmenityFields } from '@/components/manage/AmenityFields'
import { CatalogForm } from '@/components/manage/CatalogForm'
import { EditingListed } from '@/components/manage/Editing'
import { amenityInput } from '@/domain/contracts/manage'
import type { AmenityInput } from '@/domain/contracts/manage'
import { amenityWrites, useAllAmenities } from '@/hooks/manageCatalog'
import type { ScreenProps } from '@/lib/navigation'

const blank: AmenityInput = {
  name: '',
  description: '',
  active: true,
  icon: 'business',
  type: 'room',
  capacity: 8,
  openHour: 8,
  closeHour: 22,
  slotMin: 60,
  catering: []
}

export function EditAmenityScreen({ route }: ScreenProps<'EditAmenity'>): ReactElement {
  const id = route.params?.id
  return (
    <EditingListed list={useAllAmenities()} id={id}>
      {(amenity) => (
        <CatalogForm
          id={id}
          schema={amenityInput}
          defaults={amenity ?? blank}
          writes={amenityWrites}>
          {(form) => <AmenityFields form={form} />}
        </CatalogForm>
      )}
    </EditingListed>
  )
}
