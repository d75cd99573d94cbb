import { and, eq } from 'drizzle-orm'

import { eventBookings, events, invites } from '@/db/schema/events'
import { only } from '@/db/sql'
import type { EventBooking, EventInput, ListedEvent } from '@/domain/contracts/eventBookings'
import { endProblem, startProblem } from '@/domain/rules/events'
import { countOf, formatMoment, joinParts } from '@/domain/rules/wording'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { enforce } from '@/server/core/refusal'
import {
  diaryChanged,
  linkTo,
  recordChange,
  reminderTime,
  staffReason
} from '@/server/features/diary/service'
import { notify } from '@/server/features/notifications/service'

import { isConfirmed, lockOpenEvent, readEvent } from './catalog'
import type { EventRow } from './catalog'
import { eventDiary } from './diary'
import { rescoreGuests, scoreEvent } from './suggestions'
import { retireEvent } from './sweep'

const bookingsOf = (ctx: Context, id: string): Promise<EventBooking[]> =>
  eventDiary.select(ctx, and(eq(eventBookings.eventId, id), isConfirmed))

export async function addEvent(
  ctx: ActorContext,
  { reason: _reason, ...values }: EventInput
): Promise<ListedEvent> {
  enforce(startProblem(values.start, ctx.now, ctx.building.timeZone), 'start')
  enforce(endProblem(values, ctx.now), 'end')
  const { id } = only(await ctx.db.insert(events).values(values).returning())
  await scoreEvent(ctx, id, [values.title])
  publish(ctx, 'everyone', { type: 'community.changed' })
  return readEvent(ctx, id)
}

async function tellOfChange(
  ctx: ActorContext,
  before: EventRow,
  booking: EventBooking,
  given: string | undefined
): Promise<void> {
  diaryChanged(ctx, booking.userId)
  if (booking.start !== before.start)
    return recordChange(ctx, booking, {
      type: 'moved',
      previousStart: before.start,
      reason: staffReason(ctx, given)
    })
  const changes = joinParts(
    booking.end !== before.end && `Ends ${formatMoment(booking.end, ctx.building)}`,
    booking.place !== before.place && `Place: ${booking.place || 'to be announced'}`
  )
  if (!changes) return
  await notify(
    ctx,
    { user: booking.userId },
    {
      topic: 'bookings',
      title: `${booking.title} changed`,
      body: `${changes}. ${staffReason(ctx, given)}`,
      link: linkTo(booking)
    }
  )
}

export async function changeEvent(
  ctx: ActorContext,
  id: string,
  { reason, ...values }: EventInput
): Promise<ListedEvent> {
  const before = await lockOpenEvent(ctx, id)
  const isMoved = values.start !== before.start
  enforce(isMoved && startProblem(values.start, ctx.now, ctx.building.timeZone), 'start')
  enforce(endProblem(values, ctx.now), 'end')
  enforce(
    values.capacity < before.booked &&
      `Residents have already booked ${countOf(before.booked, 'spot')}.`,
    'capacity'
  )
  await ctx.db.update(events).set(values).where(eq(events.id, id))
  await ctx.db
    .update(eventBookings)
    .set({ end: values.end, ...(isMoved && { remindAt: reminderTime(ctx, values.start) }) })
    .where(and(eq(eventBookings.eventId, id), isConfirmed))
  for (const booking of await bookingsOf(ctx, id)) await tellOfChange(ctx, before, booking, reason)
  const unanswered = await ctx.db
    .select()
    .from(invites)
    .where(and(eq(invites.eventId, id), eq(invites.state, 'sent')))
  for (const { toUserId } of unanswered) diaryChanged(ctx, toUserId)
  const titles = [before.title, values.title]
  if (values.title !== before.title) await scoreEvent(ctx, id, titles)
  await rescoreGuests(ctx, eq(eventBookings.eventId, id), titles)
  return readEvent(ctx, id)
}

export async function cancelEvent(
  ctx: ActorContext,
  id: string,
  reason: string
): Promise<ListedEvent> {
  const { title, start } = await lockOpenEvent(ctx, id)
  for (const booking of await bookingsOf(ctx, id))
    await recordChange(ctx, booking, { type: 'cancelled', previousStart: start, reason })
  await ctx.db
    .update(eventBookings)
    .set({ status: 'cancelled', remindAt: null })
    .where(eq(eventBookings.eventId, id))
  await ctx.db
    .update(events)
    .set({ cancelReason: reason, booked: 0, current: false })
    .where(eq(events.id, id))
  await retireEvent(ctx, id)
  await rescoreGuests(ctx, eq(eventBookings.eventId, id), [title])
  return readEvent(ctx, id)
}
