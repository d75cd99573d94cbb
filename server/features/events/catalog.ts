import { and, eq, gt, getTableColumns, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { eventBookings, events } from '@/db/schema/events'
import type { ListedEvent } from '@/domain/contracts/eventBookings'
import type { PageQuery } from '@/domain/contracts/fields'
import { closedProblem } from '@/domain/rules/events'
import type { EventKind } from '@/domain/rules/events'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { enforce, found } from '@/server/core/refusal'

export type EventRow = typeof events.$inferSelect

export const isConfirmed = eq(eventBookings.status, 'confirmed')

const selectEvents = (
  ctx: ActorContext,
  where: SQL | undefined,
  limit: number,
  orderBy = sql`1`
): Promise<ListedEvent[]> =>
  ctx.db
    .select({
      ...getTableColumns(events),
      mySpots: sql<number>`coalesce(${eventBookings.spots}, 0)`
    })
    .from(events)
    .leftJoin(
      eventBookings,
      and(eq(eventBookings.eventId, events.id), eq(eventBookings.userId, ctx.actor.id), isConfirmed)
    )
    .where(where)
    .orderBy(orderBy)
    .limit(limit)

export const readEvent = async (ctx: ActorContext, id: string): Promise<ListedEvent> =>
  found((await selectEvents(ctx, eq(events.id, id), 1))[0], 'event')

export async function listEvents(
  ctx: ActorContext,
  query: PageQuery & { kind?: EventKind }
): Promise<Page<ListedEvent>> {
  const pages = paging(query, { by: events.start, id: events.id, direction: 'asc' })
  const where = and(
    sql`${events.current}`,
    gt(events.end, ctx.now),
    query.kind && eq(events.kind, query.kind),
    pages.where
  )
  return pages.page(
    await selectEvents(ctx, where, pages.limit, pages.orderBy),
    (event) => event.start
  )
}

/** Every write starts here, so that those to one event take turns and its readers follow. */
export async function lockEvent(ctx: Context, id: string): Promise<EventRow> {
  const [event] = await ctx.db
    .update(events)
    .set({ version: sql`${events.version} + 1` })
    .where(eq(events.id, id))
    .returning()
  publish(ctx, 'everyone', { type: 'community.changed' })
  return found(event, 'event')
}

export async function lockOpenEvent(ctx: Context, id: string): Promise<EventRow> {
  const event = await lockEvent(ctx, id)
  enforce(closedProblem(event, ctx.now))
  return event
}
