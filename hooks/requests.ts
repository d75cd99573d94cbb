import type {
  RequestInput,
  SeriesPreview,
  Service,
  ServiceRequest
} from '@/domain/contracts/requests'
import type { Repeat } from '@/domain/rules/series'
import type { Instant } from '@/domain/rules/time'
import { request } from '@/lib/api/request'
import type { Answer } from '@/lib/api/request'

import { useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'

export type Booked = Answer<'POST /service-requests'>

export const useServices = (): Read<Service[]> =>
  useList('GET /services', {}, { refreshOn: ['catalog.changed'] })

export const useRequests = (): PagedRead<ServiceRequest> =>
  useList('GET /service-requests', {}, { refreshOn: ['diary.changed'] })

export const useRequest = (id = ''): Read<ServiceRequest> =>
  useRead('GET /service-requests/:id', { params: { id } }, { keep: false, enabled: id !== '' })

export const useSeriesPreview = (
  id: string,
  slotStart: Instant,
  repeat: Repeat
): Read<SeriesPreview> =>
  useRead(
    'GET /services/:id/series',
    { params: { id }, query: { slotStart, ...repeat } },
    { keep: false }
  )

export const bookService = (body: RequestInput): Promise<Booked> =>
  request('POST /service-requests', { body })

export const moveRequest = (
  id: string,
  body: { slotStart: Instant; reason?: string }
): Promise<ServiceRequest> => request('POST /service-requests/:id/move', { params: { id }, body })
