import type {
  Amenity,
  Reservation,
  ReservationInput,
  ReservationMove
} from '@/domain/contracts/reservations'
import { request } from '@/lib/api/request'

import { useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'

export const useAmenities = (): Read<Amenity[]> =>
  useList('GET /amenities', {}, { refreshOn: ['catalog.changed'] })

export const useReservations = (enabled: boolean): PagedRead<Reservation> =>
  useList('GET /reservations', {}, { refreshOn: ['diary.changed'], enabled })

export const useReservation = (id = ''): Read<Reservation> =>
  useRead('GET /reservations/:id', { params: { id } }, { keep: false, enabled: id !== '' })

export const reserve = (body: ReservationInput): Promise<Reservation> =>
  request('POST /reservations', { body })

export const moveReservation = (id: string, body: ReservationMove): Promise<Reservation> =>
  request('POST /reservations/:id/move', { params: { id }, body })
