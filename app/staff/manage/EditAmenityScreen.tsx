import type { ReactElement } from 'react'

import { AmenityFields } from '@/components/manage/AmenityFields'
import { CatalogForm } from '@/components/manage/CatalogForm'
import { Editing } from '@/components/manage/Editing'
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
  const list = useAllAmenities()
  const formFor = (defaults: AmenityInput): ReactElement => (
    <CatalogForm id={id} schema={amenityInput} defaults={defaults} writes={amenityWrites}>
      {(form) => <AmenityFields form={form} />}
    </CatalogForm>
  )
  if (!id) return formFor(blank)
  return (
    <Editing read={list} pick={(all) => all.find((each) => each.id === id)}>
      {formFor}
    </Editing>
  )
}
