import { randomUUID } from 'node:crypto'

import { and, desc, eq, gt, inArray, ne } from 'drizzle-orm'

import { amenities, reservations } from '@/db/schema/reservations'
import { only } from '@/db/sql'
import type { AffectedItem, AmenityInput, Cancellation } from '@/domain/contracts/manage'
import type { Amenity } from '@/domain/contracts/reservations'
import { unfitReservations } from '@/domain/rules/catalog'
import type { Context } from '@/server/core/context'
import { found } from '@/server/core/refusal'
import { cancelUpcomingReservations } from '@/server/features/reservations/service'

import { agreedReason, bookedBy, catalogChanged } from './catalog'

const asRow = ({ catering, ...input }: AmenityInput): typeof amenities.$inferInsert => ({
  ...input,
  catering: catering.map((option) => ({ ...option, id: option.id ?? randomUUID() }))
})

async function unfitFor(
  ctx: Context,
  id: string,
  input: AmenityInput
): Promise<(AffectedItem & { status: string })[]> {
  const upcoming = await ctx.db
    .select({
      id: reservations.id,
      title: amenities.name,
      start: reservations.start,
      end: reservations.end,
      seats: reservations.seats,
      status: reservations.status,
      who: bookedBy(reservations)
    })
    .from(reservations)
    .innerJoin(amenities, eq(amenities.id, reservations.amenityId))
    .where(
      and(
        eq(reservations.amenityId, id),
        gt(reservations.start, ctx.now),
        ne(reservations.status, 'cancelled')
      )
    )
    .orderBy(reservations.start, reservations.id)
  return unfitReservations(input, upcoming, ctx.now, ctx.building.timeZone).map((each) => ({
    ...each,
    kind: 'reservation'
  }))
}

// A hold is released too, but nobody needs to be asked or told about that.
const isBooking = ({ status }: { status: string }): boolean => status === 'confirmed'

export const allAmenities = (ctx: Context): Promise<Amenity[]> =>
  ctx.db.select().from(amenities).orderBy(desc(amenities.active), amenities.name)

export async function addAmenity(ctx: Context, input: AmenityInput): Promise<Amenity> {
  catalogChanged(ctx)
  return only(await ctx.db.insert(amenities).values(asRow(input)).returning())
}

export async function affectedReservations(
  ctx: Context,
  id: string,
  input: AmenityInput
): Promise<AffectedItem[]> {
  found((await ctx.db.select().from(amenities).where(eq(amenities.id, id)))[0], 'amenity')
  return (await unfitFor(ctx, id, input)).filter(isBooking)
}

export async function changeAmenity(
  ctx: Context,
  id: string,
  { cancel, ...input }: AmenityInput & { cancel?: Cancellation }
): Promise<Amenity> {
  // Updating first takes the lock that every booking takes, so none slips in after the check.
  const amenity = found(
    (await ctx.db.update(amenities).set(asRow(input)).where(eq(amenities.id, id)).returning())[0],
    'amenity'
  )
  const unfit = await unfitFor(ctx, id, input)
  const reason = agreedReason(unfit.filter(isBooking).length, cancel)
  await cancelUpcomingReservations(
    ctx,
    inArray(
      reservations.id,
      unfit.map((each) => each.id)
    ),
    reason
  )
  catalogChanged(ctx)
  return amenity
}
