import { and, eq, gt, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { eventBookings, events, invites } from '@/db/schema/events'
import { only } from '@/db/sql'
import type { EventBooking } from '@/domain/contracts/eventBookings'
import { countOf } from '@/domain/rules/wording'
import type { Context } from '@/server/core/context'
import { found, Refusal } from '@/server/core/refusal'
import { acknowledgeChange, diaryChanged, reminderTime } from '@/server/features/diary/service'

import { isConfirmed, lockEvent, lockOpenEvent } from './catalog'
import type { EventRow } from './catalog'
import { eventDiary } from './diary'
import { rescoreGuests } from './suggestions'

type BookingRow = typeof eventBookings.$inferSelect

export async function bookingOf(
  ctx: Context,
  eventId: string,
  userId: string
): Promise<BookingRow | undefined> {
  const [booking] = await ctx.db
    .select()
    .from(eventBookings)
    .where(and(eq(eventBookings.eventId, eventId), eq(eventBookings.userId, userId)))
  return booking
}

export const spotsHeld = (booking: BookingRow | undefined): number =>
  booking?.status === 'confirmed' ? booking.spots : 0

/** Takes `extra` spots if they fit, or frees them if it is negative. */
async function claim(ctx: Context, event: EventRow, extra: number): Promise<void> {
  const booked = sql`${events.booked} + ${extra}`
  const claimed = await ctx.db
    .update(events)
    .set({ booked })
    .where(and(eq(events.id, event.id), sql`${booked} <= ${events.capacity}`))
    .returning({ id: events.id })
  if (claimed.length > 0) return
  const left = event.capacity - event.booked
  throw new Refusal(
    'sold_out',
    left === 0 ? 'This event is full.' : `Only ${countOf(left, 'spot')} left.`
  )
}

const inviteTo = (event: EventRow, userId: string): SQL | undefined =>
  and(eq(invites.eventId, event.id), eq(invites.toUserId, userId))

/** Call with the event locked. Booking answers an invite to the event too. */
export async function setSpots(
  ctx: Context,
  event: EventRow,
  userId: string,
  spots: number
): Promise<EventBooking> {
  const before = spotsHeld(await bookingOf(ctx, event.id, userId))
  await claim(ctx, event, spots - before)
  const values = {
    spots,
    status: 'confirmed' as const,
    end: event.end,
    remindAt: reminderTime(ctx, event.start)
  }
  const { id } = only(
    await ctx.db
      .insert(eventBookings)
      .values({ ...values, eventId: event.id, userId, createdAt: ctx.now })
      .onConflictDoUpdate({
        target: [eventBookings.eventId, eventBookings.userId],
        set: before ? { spots } : values
      })
      .returning({ id: eventBookings.id })
  )
  await ctx.db.update(invites).set({ state: 'accepted' }).where(inviteTo(event, userId))
  await rescoreGuests(ctx, eq(eventBookings.id, id), [event.title])
  diaryChanged(ctx, userId)
  return eventDiary.read(ctx, id)
}

async function release(ctx: Context, event: EventRow, userId: string): Promise<EventBooking> {
  const booking = found(await bookingOf(ctx, event.id, userId), 'booking')
  await claim(ctx, event, -spotsHeld(booking))
  await ctx.db
    .update(eventBookings)
    .set({ status: 'cancelled', remindAt: null })
    .where(eq(eventBookings.id, booking.id))
  await ctx.db
    .update(invites)
    .set({ state: 'declined' })
    .where(and(inviteTo(event, userId), eq(invites.state, 'accepted')))
  await rescoreGuests(ctx, eq(eventBookings.id, booking.id), [event.title])
  await acknowledgeChange(ctx, userId, booking.id)
  return eventDiary.read(ctx, booking.id)
}

export const bookSpots = async (
  ctx: Context,
  eventId: string,
  userId: string,
  spots: number
): Promise<EventBooking> => setSpots(ctx, await lockOpenEvent(ctx, eventId), userId, spots)

export const cancelBooking = async (
  ctx: Context,
  eventId: string,
  userId: string
): Promise<EventBooking> => release(ctx, await lockOpenEvent(ctx, eventId), userId)

export async function cancelAllAhead(ctx: Context, userId: string): Promise<void> {
  const ahead = await ctx.db
    .select({ eventId: eventBookings.eventId })
    .from(eventBookings)
    .where(and(eq(eventBookings.userId, userId), gt(eventBookings.end, ctx.now), isConfirmed))
    .orderBy(eventBookings.eventId)
  for (const { eventId } of ahead) await release(ctx, await lockEvent(ctx, eventId), userId)
}
