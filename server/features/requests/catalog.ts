import { and, eq, sql } from 'drizzle-orm'

import { serviceRequests, services } from '@/db/schema/requests'
import { prepared, selectList } from '@/db/sql'
import { rangeFrom, rangeProblem, serviceCapacity, serviceHours } from '@/domain/rules/slots'
import type { Instant } from '@/domain/rules/time'
import type { Context } from '@/server/core/context'
import { found, Refusal } from '@/server/core/refusal'
import { hasRoom } from '@/server/features/availability/service'
import type { Bookable, Booking } from '@/server/features/availability/service'

export type ServiceRow = typeof services.$inferSelect

export const activeServices = (ctx: Context): Promise<ServiceRow[]> =>
  ctx.db.select().from(services).where(eq(services.active, true)).orderBy(services.name)

export const readService = async (ctx: Context, id: string): Promise<ServiceRow> =>
  found(
    (
      await ctx.db
        .select()
        .from(services)
        .where(and(eq(services.id, id), eq(services.active, true)))
    )[0],
    'service'
  )

/** Comes before every write to its requests, so that counting a slot's jobs and adding one is atomic. */
export const lockService = async (ctx: Context, id: string): Promise<ServiceRow> =>
  found(
    (
      await ctx.db
        .update(services)
        .set({ version: sql`version + 1` })
        .where(eq(services.id, id))
        .returning()
    )[0],
    'service'
  )

const bookingsOn = prepared<Booking>(sql`
  select ${selectList({ id: serviceRequests.id, userId: serviceRequests.userId, start: serviceRequests.start, end: serviceRequests.end, seats: sql`'{}'::int[]`, holdUntil: sql`null` })}
  from ${serviceRequests}
  where ${serviceRequests.serviceId} = ${sql.placeholder('id')} and ${serviceRequests.start} >= ${sql.placeholder('start')} and ${serviceRequests.start} < ${sql.placeholder('end')}
    and ${serviceRequests.status} <> 'cancelled'`)

export const asBookable = (service: ServiceRow): Bookable => ({
  id: service.id,
  version: service.version,
  hours: serviceHours(service),
  capacity: serviceCapacity(service),
  bookingsOn: (ctx, day) => bookingsOn(ctx.db, { id: service.id, ...day })
})

/** Why the service cannot take a job at `start`, leaving out the request `except`; null if it can. */
export async function slotRefusal(
  ctx: Context,
  service: ServiceRow,
  start: Instant,
  except?: string
): Promise<Refusal | null> {
  const range = rangeFrom(start, service.durationMin)
  const problem = service.active
    ? rangeProblem(range, serviceHours(service), ctx.now, ctx.building.timeZone)
    : `${service.name} can no longer be booked.`
  if (problem) return new Refusal('rule_broken', problem, 'slotStart')
  return (await hasRoom(ctx, asBookable(service), range, except))
    ? null
    : new Refusal('slot_taken', 'That time is fully booked.', 'slotStart')
}
