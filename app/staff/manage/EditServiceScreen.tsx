import type { ReactElement } from 'react'

import { CatalogForm } from '@/components/manage/CatalogForm'
import { EditingListed } from '@/components/manage/Editing'
import { ServiceFields } from '@/components/manage/ServiceFields'
import { serviceInput } from '@/domain/contracts/manage'
import type { ServiceInput } from '@/domain/contracts/manage'
import { serviceWrites, useAllServices } from '@/hooks/manageCatalog'
import type { ScreenProps } from '@/lib/navigation'

const blank: ServiceInput = {
  name: '',
  description: '',
  active: true,
  icon: 'sparkles',
  price: 0,
  durationMin: 60,
  openHour: 8,
  closeHour: 18,
  jobsPerSlot: 1,
  forKind: null,
  forSpecies: null
}

export function EditServiceScreen({ route }: ScreenProps<'EditService'>): ReactElement {
  const id = route.params?.id
  return (
    <EditingListed list={useAllServices()} id={id}>
      {(service) => (
        <CatalogForm
          id={id}
          schema={serviceInput}
          defaults={service ?? blank}
          writes={serviceWrites}>
          {(form) => <ServiceFields form={form} />}
        </CatalogForm>
      )}
    </EditingListed>
  )
}
