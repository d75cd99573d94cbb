import { sql } from 'drizzle-orm'

import { eventBookings, events, invites } from '@/db/schema/events'
import { users } from '@/db/schema/people'
import { literal } from '@/db/sql'
import type { EventBooking, Invite } from '@/domain/contracts/eventBookings'
import { diarySource, viewer } from '@/server/features/diary/service'

const aboutEvent = {
  title: events.title,
  start: events.start,
  end: events.end,
  timing: literal('timed'),
  open: sql`false`,
  refId: events.id,
  eventId: events.id,
  eventKind: events.kind,
  place: events.place,
  cancelReason: events.cancelReason
}

export const eventDiary = diarySource<EventBooking>({
  kind: 'event',
  noun: 'booking',
  from: sql`${eventBookings} join ${events} on ${events.id} = ${eventBookings.eventId}`,
  fields: {
    ...aboutEvent,
    id: eventBookings.id,
    status: eventBookings.status,
    userId: eventBookings.userId,
    spots: eventBookings.spots
  },
  owned: sql`${eventBookings.userId} = ${viewer.userId}`,
  listed: sql`${eventBookings.end} > ${viewer.dayStart} and ${eventBookings.status} = 'confirmed'`
})

export const inviteDiary = diarySource<Invite>({
  kind: 'invite',
  noun: 'invite',
  from: sql`${invites} join ${events} on ${events.id} = ${invites.eventId}`,
  fields: {
    ...aboutEvent,
    id: invites.id,
    status: invites.state,
    fromName: sql`(select ${users.name} from ${users} where ${users.id} = ${invites.fromUserId})`
  },
  owned: sql`${invites.toUserId} = ${viewer.userId}`,
  listed: sql`${invites.state} = 'sent' and ${events.end} > ${viewer.now}`
})
