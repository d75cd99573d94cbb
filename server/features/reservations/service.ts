import { randomUUID } from 'node:crypto'

import { and, eq, gt, ne, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { reservations } from '@/db/schema/reservations'
import { only, prepared } from '@/db/sql'
import type {
  CateringLine,
  Reservation,
  ReservationDetails,
  ReservationInput,
  ReservationMove
} from '@/domain/contracts/reservations'
import { HOLD_MINUTES } from '@/domain/rules/slots'
import { addMinutes } from '@/domain/rules/time'
import type { ActorContext, Context, HouseholdContext } from '@/server/core/context'
import { enforce, found, Refusal } from '@/server/core/refusal'
import {
  diaryChanged,
  recordChange,
  reminderTime,
  staffReason
} from '@/server/features/diary/service'
import { rescore } from '@/server/features/recommendations/service'

import { lockAmenity } from './amenities'
import type { AmenityRow, LockedAmenity } from './amenities'
import { claim } from './claim'
import { reservationDiary } from './diary'
import { amenitySuggestions } from './suggestions'

type Row = typeof reservations.$inferSelect

const priceCatering = (
  amenity: AmenityRow,
  wanted: ReservationDetails['cateringItems'] = []
): CateringLine[] =>
  wanted.map(({ id, qty }) => {
    const { name, price } = found(
      amenity.catering.find((option) => option.id === id),
      'catering item'
    )
    return { id, name, price, qty }
  })

const inOrder = (seats: number[]): number[] => seats.toSorted((a, b) => a - b)

async function lockReservation(
  ctx: Context,
  { id, amenityId }: Pick<Row, 'id' | 'amenityId'>
): Promise<{ amenity: LockedAmenity; row: Row }> {
  const amenity = await lockAmenity(ctx, amenityId)
  return {
    amenity,
    row: only(await ctx.db.select().from(reservations).where(eq(reservations.id, id)))
  }
}

const lockVisible = async (ctx: ActorContext, id: string): ReturnType<typeof lockReservation> =>
  lockReservation(ctx, await reservationDiary.readVisible(ctx, id))

const change = (ctx: Context, id: string, values: Partial<Row>): Promise<unknown> =>
  ctx.db.update(reservations).set(values).where(eq(reservations.id, id))

async function announce(
  ctx: Context,
  { id, userId, amenityId }: Pick<Row, 'id' | 'userId' | 'amenityId'>
): Promise<Reservation> {
  diaryChanged(ctx, userId)
  const [, reservation] = await Promise.all([
    rescore(ctx, amenitySuggestions, userId, amenityId),
    reservationDiary.read(ctx, id)
  ])
  return reservation
}

const value = sql.placeholder
const insertReservation = prepared(sql`
  insert into ${reservations} (id, amenity_id, user_id, household_id, start, "end", seats, catering_items, catering_due, notes, status, hold_until, remind_at)
  values (${value('id')}, ${value('amenityId')}, ${value('userId')}, ${value('householdId')}, ${value('start')}, ${value('end')}, ${value('seats')}::int[],
    ${value('cateringItems')}::text::jsonb, ${value('cateringDue')}, ${value('notes')}, ${value('status')}, ${value('holdUntil')}, ${value('remindAt')})`)

export async function reserve(
  ctx: HouseholdContext,
  { amenityId, start, end, confirm = false, ...details }: ReservationInput
): Promise<Reservation> {
  const amenity = await lockAmenity(ctx, amenityId)
  const catering = priceCatering(amenity, details.cateringItems)
  const wanted = { start, end, seats: inOrder(details.seats ?? []), userId: ctx.actor.id }
  const id = randomUUID()
  await claim(ctx, amenity, { ...wanted, isHold: !confirm }, () =>
    insertReservation(ctx.db, {
      ...wanted,
      id,
      amenityId,
      householdId: ctx.actor.householdId,
      notes: details.notes ?? '',
      cateringItems: JSON.stringify(catering),
      cateringDue: confirm && catering.length > 0,
      status: confirm ? 'confirmed' : 'held',
      holdUntil: confirm ? null : addMinutes(ctx.now, HOLD_MINUTES),
      remindAt: confirm ? reminderTime(ctx, start) : null
    })
  )
  return confirm
    ? announce(ctx, { id, amenityId, userId: ctx.actor.id })
    : reservationDiary.read(ctx, id)
}

export async function confirmHold(
  ctx: HouseholdContext,
  id: string,
  details: ReservationDetails
): Promise<Reservation> {
  const { amenity, row } = await lockVisible(ctx, id)
  if (row.status === 'confirmed') return reservationDiary.read(ctx, id)
  if (row.status !== 'held' || !row.holdUntil || row.holdUntil <= ctx.now)
    throw new Refusal('hold_expired', 'The hold has run out. Pick the time again.')
  const seats = inOrder(details.seats ?? row.seats)
  const cateringItems = details.cateringItems
    ? priceCatering(amenity, details.cateringItems)
    : row.cateringItems
  // A slot that began while it was held can still be confirmed.
  await claim(ctx, amenity, { ...row, seats, asOf: addMinutes(row.holdUntil, -HOLD_MINUTES) }, () =>
    change(ctx, id, {
      status: 'confirmed',
      holdUntil: null,
      seats,
      notes: details.notes,
      cateringItems,
      cateringDue: cateringItems.length > 0,
      remindAt: reminderTime(ctx, row.start)
    })
  )
  return announce(ctx, row)
}

export async function moveReservation(
  ctx: ActorContext,
  id: string,
  { start, end, ...move }: ReservationMove
): Promise<Reservation> {
  const { amenity, row } = await lockVisible(ctx, id)
  const reason = staffReason(ctx, move.reason)
  enforce(row.status !== 'confirmed' && 'Only a confirmed booking can be moved.')
  enforce(row.end <= ctx.now && 'This booking is over.')
  const seats = inOrder(move.seats ?? row.seats)
  await claim(ctx, amenity, { ...row, start, end, seats }, () =>
    change(ctx, id, { start, end, seats, staffReason: reason, remindAt: reminderTime(ctx, start) })
  )
  await recordChange(
    ctx,
    { kind: 'reservation', id, userId: row.userId, title: amenity.name, start },
    { type: 'moved', previousStart: row.start, reason }
  )
  return announce(ctx, row)
}

async function cancel(
  ctx: Context,
  amenity: AmenityRow,
  row: Row,
  { reason, restorable }: { reason: string | null; restorable: boolean }
): Promise<Reservation> {
  await change(ctx, row.id, {
    status: 'cancelled',
    staffReason: reason,
    restorable: restorable && row.status === 'confirmed',
    remindAt: null,
    cateringDue: false
  })
  if (row.status === 'held') return reservationDiary.read(ctx, row.id)
  await recordChange(
    ctx,
    { ...row, kind: 'reservation', title: amenity.name },
    { type: 'cancelled', previousStart: row.start, reason }
  )
  return announce(ctx, row)
}

export async function cancelReservation(
  ctx: ActorContext,
  id: string,
  givenReason?: string
): Promise<Reservation> {
  const { amenity, row } = await lockVisible(ctx, id)
  const reason = staffReason(ctx, givenReason)
  if (row.status === 'cancelled') return reservationDiary.read(ctx, id)
  if (row.status === 'confirmed') {
    enforce(row.end <= ctx.now && 'This booking is over.')
    enforce(
      !reason &&
        row.cateringDue &&
        row.start <= ctx.now &&
        'The catering is already being served. Ask the front desk to cancel.'
    )
  }
  return cancel(ctx, amenity, row, { reason, restorable: !reason })
}

export async function restoreReservation(ctx: HouseholdContext, id: string): Promise<Reservation> {
  const { amenity, row } = await lockVisible(ctx, id)
  if (row.status === 'confirmed') return reservationDiary.read(ctx, id)
  enforce(
    (!row.restorable || row.householdId !== ctx.actor.householdId) &&
      'This booking cannot be brought back. Book it again instead.'
  )
  enforce(row.end <= ctx.now && 'That time has already passed.')
  await claim(ctx, amenity, { ...row, asOf: row.start }, () =>
    change(ctx, id, {
      status: 'confirmed',
      restorable: false,
      cateringDue: row.cateringItems.length > 0,
      remindAt: reminderTime(ctx, row.start)
    })
  )
  return announce(ctx, row)
}

/** Cancels the matching reservations that have not begun. With a reason, their residents are told. */
export async function cancelUpcomingReservations(
  ctx: Context,
  where: SQL,
  reason: string | null
): Promise<void> {
  const upcoming = await ctx.db
    .select()
    .from(reservations)
    .where(and(where, gt(reservations.start, ctx.now), ne(reservations.status, 'cancelled')))
    .orderBy(reservations.amenityId)
  for (const each of upcoming) {
    const { amenity, row } = await lockReservation(ctx, each)
    if (row.status !== 'cancelled') await cancel(ctx, amenity, row, { reason, restorable: false })
  }
}
