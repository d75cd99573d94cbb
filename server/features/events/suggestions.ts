import { and, between, lt, sql } from 'drizzle-orm'

import { eventBookings, events } from '@/db/schema/events'
import { eventIcons } from '@/domain/rules/events'
import { addMinutes, MINUTES_PER_DAY } from '@/domain/rules/time'
import type { Context } from '@/server/core/context'
import { viewer } from '@/server/features/diary/service'
import { rescore } from '@/server/features/recommendations/service'
import type { SuggestionSource } from '@/server/features/recommendations/service'

const AHEAD_DAYS = 14

const sameTitle = sql`lower(${events.title})`

export const eventSuggestions: SuggestionSource = {
  refType: 'event',
  verb: { present: 'book', past: 'booked' },
  // An event happens once, so its history is that of every event with its title. Its own bookings
  // are dated by when they were made, which lets them count as recent before it has happened.
  uses: sql`select booking.user_id, offered.id as ref_id, used.start, used.start + (attended."end" - attended.start) as "end", '{}'::int[] as seats
    from ${eventBookings} booking
    join ${events} attended on attended.id = booking.event_id
    join ${events} offered on lower(offered.title) = lower(attended.title) and offered.current
    cross join lateral (select case when offered.id = attended.id then booking.created_at else attended.start end as start) used
    where booking.status = 'confirmed'`,
  stamp: sql`select sum(${events.version}) from ${events} where ${events.end} > ${viewer.dayStart}`,
  async catalog(ctx) {
    const soonestOfEach = await ctx.db
      .selectDistinctOn([sameTitle])
      .from(events)
      .where(
        and(
          sql`${events.current}`,
          lt(events.booked, events.capacity),
          between(events.start, ctx.now, addMinutes(ctx.now, AHEAD_DAYS * MINUTES_PER_DAY))
        )
      )
      .orderBy(sameTitle, events.start)
    return soonestOfEach.map(({ id, title, kind, start, end }) => ({
      refId: id,
      title,
      icon: eventIcons[kind],
      price: 0,
      needs: null,
      contains: [],
      offer: async (_ctx, { suits }) =>
        suits({ start, end }) ? { slot: { start, end, seats: [] } } : null
    }))
  }
}

/** Rescores the current events with these titles, for `userId` or for everyone who ever booked one. */
export async function rescoreEvents(
  ctx: Context,
  titles: string[],
  userId?: string
): Promise<void> {
  const named = sql`${sameTitle} in ${titles.map((title) => sql`lower(${title})`)}`
  const people = userId
    ? sql`select ${userId}::uuid as user_id`
    : sql`select distinct user_id from ${eventBookings} where event_id in (select id from ${events} where ${named})`
  const { rows } = await ctx.db.execute<{ user_id: string; id: string }>(
    sql`select user_id, id from (${people}) people, ${events} where ${events.current} and ${named} order by user_id, id`
  )
  for (const row of rows) await rescore(ctx, eventSuggestions, row.user_id, row.id)
}
