import type {
  AffectedItem,
  AmenityInput,
  Cancellation,
  ServiceInput
} from '@/domain/contracts/manage'
import type { Service } from '@/domain/contracts/requests'
import type { Amenity } from '@/domain/contracts/reservations'
import { request } from '@/lib/api/request'

import { useList } from './queries'
import type { PagedRead } from './queries'

export type CatalogWrites<Input> = {
  add: (body: Input) => Promise<unknown>
  affected: (id: string, body: Input) => Promise<{ items: AffectedItem[] }>
  change: (id: string, body: Input & { cancel?: Cancellation }) => Promise<unknown>
}

export const useAllAmenities = (): PagedRead<Amenity> =>
  useList('GET /catalog/amenities', {}, { refreshOn: ['catalog.changed'] })

export const useAllServices = (): PagedRead<Service> =>
  useList('GET /catalog/services', {}, { refreshOn: ['catalog.changed'] })

export const amenityWrites: CatalogWrites<AmenityInput> = {
  add: (body) => request('POST /amenities', { body }),
  affected: (id, body) => request('POST /amenities/:id/affected', { params: { id }, body }),
  change: (id, body) => request('PUT /amenities/:id', { params: { id }, body })
}

export const serviceWrites: CatalogWrites<ServiceInput> = {
  add: (body) => request('POST /services', { body }),
  affected: (id, body) => request('POST /services/:id/affected', { params: { id }, body }),
  change: (id, body) => request('PUT /services/:id', { params: { id }, body })
}
