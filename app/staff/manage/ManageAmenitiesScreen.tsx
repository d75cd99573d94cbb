import type { ReactElement } from 'react'

import { formatLength } from '@/components/booking/wording'
import { CatalogList } from '@/components/manage/CatalogList'
import { countOf } from '@/domain/rules/wording'
import { useAllAmenities } from '@/hooks/manageCatalog'

export function ManageAmenitiesScreen(): ReactElement {
  return (
    <CatalogList
      list={useAllAmenities()}
      editor="EditAmenity"
      addLabel="Add an amenity"
      whenEmpty="Add a meeting room, the loading dock or a cinema."
      detailOf={({ type, capacity, slotMin }) =>
        type === 'cinema' ? countOf(capacity, 'seat') : formatLength(slotMin)
      }
    />
  )
}
