import type { ExpectedParcelInput, Parcel } from '@/domain/contracts/parcels'
import { request } from '@/lib/api/request'

import { useList } from './queries'
import type { PagedRead } from './queries'

export const useParcels = (direction: Parcel['direction']): PagedRead<Parcel> =>
  useList('GET /parcels', { query: { direction } }, { refreshOn: ['parcel.updated'] })

export const expectParcel = (body: ExpectedParcelInput): Promise<Parcel> =>
  request('POST /parcels/expected', { body })
