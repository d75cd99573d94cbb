import type { ReactElement } from 'react'

import { CatalogList } from '@/components/manage/CatalogList'
import { formatMoney } from '@/domain/rules/money'
import { useAllServices } from '@/hooks/manageCatalog'
import { useAccount } from '@/hooks/session'

export function ManageServicesScreen(): ReactElement {
  const { building } = useAccount()
  return (
    <CatalogList
      list={useAllServices()}
      editor="EditService"
      addLabel="Add a service"
      whenEmpty="Add laundry, a car wash or whatever the building offers."
      detailOf={({ price }) => (price === 0 ? 'Free' : formatMoney(price, building))}
    />
  )
}
