import type {
  EventBooking,
  EventInput,
  Invite,
  ListedEvent
} from '@/domain/contracts/eventBookings'
import type { Neighbour } from '@/domain/contracts/messages'
import type { EventKind } from '@/domain/rules/events'
import { countOf, formatMoment, joinParts } from '@/domain/rules/wording'
import { request } from '@/lib/api/request'
import { command } from '@/lib/command'
import { currentAccount } from '@/lib/session'

import { useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'

export const useEvents = (kind?: EventKind): PagedRead<ListedEvent> =>
  useList('GET /events', { query: { kind } }, { refreshOn: ['community.changed'] })

export const useEvent = (id: string): Read<ListedEvent> =>
  useRead('GET /events/:id', { params: { id } }, { refreshOn: ['community.changed'] })

const setSpots = (id: string, spots: number): Promise<EventBooking> =>
  spots > 0
    ? request('PUT /events/:id/booking', { params: { id }, body: { spots } })
    : request('DELETE /events/:id/booking', { params: { id } })

const outcomeOf = ({
  title,
  status,
  start,
  spots
}: EventBooking): { title: string; detail: string } => ({
  title: `${title} ${status === 'confirmed' ? 'booked' : 'cancelled'}`,
  detail: joinParts(formatMoment(start, currentAccount().building), countOf(spots, 'spot'))
})

/** Books, changes or, with `to` 0, cancels. Undo goes back to `from`. */
export const changeSpots = (
  eventId: string,
  { from, to }: { from: number; to: number }
): Promise<unknown> =>
  command(
    () => setSpots(eventId, to),
    (booking) => ({ ...outcomeOf(booking), undo: () => setSpots(eventId, from) })
  )

export const sendInvite = (eventId: string, { id, name }: Neighbour): Promise<Invite | undefined> =>
  command(
    () => request('POST /events/:id/invites', { params: { id: eventId }, body: { userId: id } }),
    () => ({ title: `${name} is invited` })
  )

export const acceptInvite = ({ id }: Invite): Promise<unknown> =>
  command(() => request('POST /invites/:id/accept', { params: { id } }), outcomeOf)

export const declineInvite = ({ id }: Invite): Promise<unknown> =>
  command(
    () => request('POST /invites/:id/decline', { params: { id } }),
    ({ title }) => ({ title: 'Invite declined', detail: title })
  )

export const saveEvent = (id: string | undefined, body: EventInput): Promise<ListedEvent> =>
  id ? request('PUT /events/:id', { params: { id }, body }) : request('POST /events', { body })

export const cancelEvent = (id: string, body: { reason: string }): Promise<ListedEvent> =>
  request('POST /events/:id/cancel', { params: { id }, body })
