import { sql } from 'drizzle-orm'

import {
  transitCalendar as calendar,
  transitDepartures as hours,
  transitExceptions as exceptions,
  transitFeed,
  transitRuns as runs,
  transitStops as stops
} from '@/db/schema/transit'
import { iso, prepared, selectList } from '@/db/sql'
import type { Departure, DepartureBoard } from '@/domain/contracts/transit'
import { dateIn } from '@/domain/rules/time'
import {
  LOOK_AHEAD_SECONDS,
  NEARBY_METRES,
  nextDepartures,
  serviceDays
} from '@/domain/rules/transit'
import type { Position } from '@/domain/rules/transit'
import type { Context } from '@/server/core/context'

const EARTH_RADIUS_METRES = 6_371_000
const NEARBY_DEGREES = (NEARBY_METRES / EARTH_RADIUS_METRES) * (180 / Math.PI)

const lat = sql`${sql.placeholder('lat')}::float8`
const lng = sql`${sql.placeholder('lng')}::float8`
const haversine = sql`sind((${stops.lat} - ${lat}) / 2) ^ 2 + cosd(${lat}) * cosd(${stops.lat}) * sind((${stops.lng} - ${lng}) / 2) ^ 2`
const metres = sql`${2 * EARTH_RADIUS_METRES}::float8 * asin(least(1, sqrt(${haversine})))`

const isRunning = sql`coalesce(
  (select ${exceptions.isRunning} from ${exceptions} where ${exceptions.serviceId} = ${runs.serviceId} and ${exceptions.date} = day.date),
  (select day.date between ${calendar.firstDate} and ${calendar.lastDate} and extract(dow from day.date) = any(${calendar.weekdays})
    from ${calendar} where ${calendar.serviceId} = ${runs.serviceId}))`

const boardings = prepared<Departure & { journey: string; metres: number }>(sql`
  select ${selectList({
    departure: iso(sql`(day.start + call.second * interval '1 second')`),
    stopId: stops.id,
    stopName: stops.name,
    tripId: runs.tripId,
    route: runs.route,
    headsign: sql`coalesce(nullif(call.headsign, ''), ${runs.headsign})`,
    journey: sql`concat_ws(' ', day.date, ${runs.id})`,
    metres
  })}
  from json_to_recordset(${sql.placeholder('days')}::text::json) day(date date, start timestamptz, second integer)
  cross join ${stops}
  join ${hours} on ${hours.stopId} = ${stops.id} and ${hours.hour} between day.second / 3600 and (day.second + ${LOOK_AHEAD_SECONDS}) / 3600
  cross join unnest(${hours.seconds}, ${hours.runIds}, ${hours.headsigns}) call(second, run_id, headsign)
  join ${runs} on ${runs.id} = call.run_id
  where ${stops.lat} between ${lat} - ${NEARBY_DEGREES} and ${lat} + ${NEARBY_DEGREES} and ${metres} <= ${NEARBY_METRES}
    and call.second >= day.second and call.second < day.second + ${LOOK_AHEAD_SECONDS}
    and ${isRunning}`)

export async function departuresNear(
  ctx: Context,
  position: Position
): Promise<Pick<DepartureBoard, 'timetable' | 'items'>> {
  const [feed] = await ctx.db.select().from(transitFeed)
  if (!feed) return { timetable: 'missing', items: [] }
  const days = JSON.stringify(serviceDays(ctx.now, feed))
  const items = nextDepartures(
    await boardings(ctx.db, { lat: position.lat, lng: position.lng, days })
  )
  // The last day's night service, and the first day's early one, still count.
  if (items.length > 0) return { timetable: 'current', items }
  const today = dateIn(ctx.now, feed.timeZone)
  return {
    timetable:
      today > feed.lastDate ? 'expired' : today < feed.firstDate ? 'not_started' : 'current',
    items
  }
}
