import type { DiaryItem } from '@/domain/contracts/home'
import type { Parcel } from '@/domain/contracts/parcels'
import type { RequestInput, ServiceRequest } from '@/domain/contracts/requests'
import type { Reservation } from '@/domain/contracts/reservations'
import type { OfferedSlot } from '@/domain/contracts/slots'
import type { ParcelHandling } from '@/domain/contracts/vocabulary'
import type { CancelScope } from '@/domain/rules/series'
import { countOf, formatMoment, formatSeats, joinParts } from '@/domain/rules/wording'
import { request } from '@/lib/api/request'
import { refresh } from '@/lib/cache'
import { command } from '@/lib/command'
import { currentAccount } from '@/lib/session'

const whenOf = ({ start }: { start: string }): string =>
  formatMoment(start, currentAccount().building)

export const reserveNow = (amenityId: string, slot: OfferedSlot): Promise<unknown> =>
  command(
    () => request('POST /reservations', { body: { amenityId, ...slot, confirm: true } }),
    (made) => ({
      title: `${made.title} booked`,
      detail: joinParts(whenOf(made), formatSeats(made.seats)),
      undo: () => request('POST /reservations/:id/cancel', { params: { id: made.id } })
    })
  )

export const cancelReservation = ({ id }: Reservation): Promise<unknown> =>
  command(
    () => request('POST /reservations/:id/cancel', { params: { id } }),
    (cancelled) => ({
      title: `${cancelled.title} cancelled`,
      detail: whenOf(cancelled),
      undo: () => request('POST /reservations/:id/restore', { params: { id } })
    })
  )

export const requestNow = (body: Omit<RequestInput, 'repeat'>): Promise<unknown> =>
  command(
    async () => (await request('POST /service-requests', { body })).created[0] as ServiceRequest,
    (made) => ({
      title: `${made.title} booked`,
      detail: whenOf(made),
      undo: () => request('POST /service-requests/:id/cancel', { params: { id: made.id } })
    })
  )

export const cancelRequest = (item: ServiceRequest, scope: CancelScope): Promise<unknown> =>
  command(
    () =>
      request('POST /service-requests/:id/cancel', { params: { id: item.id }, body: { scope } }),
    ({ items }) => ({
      title: `${item.title} ${item.series && scope === 'one' ? 'skipped' : 'cancelled'}`,
      detail: items.length > 1 ? countOf(items.length, 'date') : whenOf(items[0] ?? item),
      undo:
        items.length > 0
          ? () =>
              request('POST /service-requests/restore', {
                body: { ids: items.map(({ id }) => id) }
              })
          : undefined
    })
  )

export const nextSlotLike = ({ kind, id }: Reservation | ServiceRequest): Promise<OfferedSlot> =>
  request(
    kind === 'reservation' ? 'GET /reservations/:id/again' : 'GET /service-requests/:id/again',
    { params: { id } }
  )

export const currentPrice = async (serviceId: string): Promise<number | undefined> =>
  (await request('GET /services')).items.find(({ id }) => id === serviceId)?.price

/** Booking in place of what the desk cancelled shows that the cancellation was seen. */
export const retireCancelled = ({ kind, id }: Pick<DiaryItem, 'kind' | 'id'>): Promise<void> =>
  request('POST /diary/:kind/:id/acknowledge', { params: { kind, id } }).then(
    () => refresh('diary.changed'),
    // The new booking stands, and the old row keeps its OK.
    () => {}
  )

export const requestHandling = (parcels: Parcel[], handling: ParcelHandling): Promise<unknown> =>
  command(
    () =>
      request('POST /parcels/handling', { body: { ids: parcels.map(({ id }) => id), handling } }),
    () => ({ title: handling === 'none' ? 'Request withdrawn' : 'The desk has been asked' })
  )

export const stopExpecting = ({
  id,
  carrier,
  expectedOn,
  instructions,
  handling
}: Parcel): Promise<unknown> =>
  command(
    () => request('DELETE /parcels/:id', { params: { id } }),
    () => ({
      title: `${carrier} parcel removed`,
      undo: () =>
        request('POST /parcels/expected', {
          body: { carrier, expectedOn: expectedOn ?? '', instructions, handling }
        })
    })
  )
