import { and, between, lt, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { eventBookings, events } from '@/db/schema/events'
import { eventIcons } from '@/domain/rules/events'
import { addMinutes, MINUTES_PER_DAY } from '@/domain/rules/time'
import type { Context } from '@/server/core/context'
import { rescoreMany } from '@/server/features/recommendations/service'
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
  // Not a sum of versions, which one event's end and another's booking could leave unchanged.
  stamp: sql`select md5(string_agg(${events.id} || ':' || ${events.version}, ',')) from ${events} where ${events.current}`,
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

const isTitled = (titles: string[]): SQL =>
  sql`${sameTitle} in ${titles.map((title) => sql`lower(${title})`)}`

/** Scores an event that is new to its title, for everyone who has booked any of `titles`. */
export const scoreEvent = (ctx: Context, id: string, titles: string[]): Promise<void> =>
  rescoreMany(
    ctx,
    eventSuggestions,
    sql`select distinct user_id, ${id}::uuid as ref_id from ${eventBookings} where event_id in (select id from ${events} where ${isTitled(titles)})`
  )

/** Rescores the current events with these titles, for the guests whose `bookings` changed. */
export const rescoreGuests = (ctx: Context, bookings: SQL, titles: string[]): Promise<void> =>
  rescoreMany(
    ctx,
    eventSuggestions,
    sql`select user_id, ${events.id} as ref_id from ${eventBookings}, ${events} where ${bookings} and ${events.current} and ${isTitled(titles)}`
  )
