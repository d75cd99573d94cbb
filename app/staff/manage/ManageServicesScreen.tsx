import type { ReactElement } from 'react'

import { serviceTerms } from '@/components/booking/wording'
import { CatalogList } from '@/components/manage/CatalogList'
import { useViewpoint } from '@/hooks/clock'
import { useAllServices } from '@/hooks/manageCatalog'

export function ManageServicesScreen(): ReactElement {
  const view = useViewpoint()
  return (
    <CatalogList
      list={useAllServices()}
      editor="EditService"
      addLabel="Add a service"
      whenEmpty="Add laundry, a car wash or whatever the building offers."
      detailOf={(service) => serviceTerms(service, view)}
    />
  )
}
