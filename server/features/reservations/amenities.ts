import { eq, getTableColumns, sql } from 'drizzle-orm'

import { amenities, reservations } from '@/db/schema/reservations'
import { prepared, selectList } from '@/db/sql'
import { amenityCapacity } from '@/domain/rules/slots'
import type { Context } from '@/server/core/context'
import { found } from '@/server/core/refusal'
import type { Bookable, Booking } from '@/server/features/availability/service'

export type AmenityRow = typeof amenities.$inferSelect

/** `hadHolds` is as of just before the lock was granted. */
export type LockedAmenity = AmenityRow & { hadHolds: boolean }

const columns = selectList(getTableColumns(amenities))
const isChosen = sql`${amenities.id} = ${sql.placeholder('id')}`
const byId = prepared<AmenityRow>(
  sql`select ${columns} from ${amenities} where ${isChosen} and ${amenities.active}`
)
const lock = prepared<LockedAmenity>(
  sql`update ${amenities} set version = version + 1 where ${isChosen} returning ${columns},
    exists (select from ${reservations} where ${reservations.amenityId} = ${amenities.id} and ${reservations.status} = 'held') as "hadHolds"`
)

export const activeAmenities = (ctx: Context): Promise<AmenityRow[]> =>
  ctx.db.select().from(amenities).where(eq(amenities.active, true)).orderBy(amenities.name)

export const readAmenity = async (ctx: Context, id: string): Promise<AmenityRow> =>
  found((await byId(ctx.db, { id }))[0], 'amenity')

/** Comes before every write to its reservations: they then take turns, and cannot deadlock. */
export const lockAmenity = async (ctx: Context, id: string): Promise<LockedAmenity> =>
  found((await lock(ctx.db, { id }))[0], 'amenity')

// Seats are claimed at Confirm, so a held reservation with seats takes up nothing.
const bookingsOn = prepared<Booking>(sql`
  select ${selectList({ id: reservations.id, userId: reservations.userId, start: reservations.start, end: reservations.end, seats: reservations.seats, holdUntil: reservations.holdUntil })}
  from ${reservations}
  where ${reservations.amenityId} = ${sql.placeholder('id')} and ${reservations.start} >= ${sql.placeholder('start')} and ${reservations.start} < ${sql.placeholder('end')}
    and (${reservations.status} = 'confirmed' or (${reservations.status} = 'held' and ${reservations.seats} = '{}'))`)

export const asBookable = (amenity: AmenityRow): Bookable => ({
  id: amenity.id,
  version: amenity.version,
  hours: amenity,
  capacity: amenityCapacity(amenity),
  bookingsOn: (ctx, day) => bookingsOn(ctx.db, { id: amenity.id, ...day })
})
