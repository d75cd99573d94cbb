import type { transitDepartures, transitRuns } from '@/db/schema/transit'
import { departureSeconds } from '@/domain/rules/transit'

import { IntegerRows } from './integerRows'
import { MAX_RUNS, MAX_STOP_TIMES, NONE } from './network'
import type { Network, Stop, Trip } from './network'

type StopHour = typeof transitDepartures.$inferSelect
type ServedStop = Stop & {
  departures: IntegerRows<[second: number, runId: number, headsign: number]>
}

export type Timetable = {
  stops: ServedStop[]
  runs: (typeof transitRuns.$inferSelect)[]
  headsigns: string[]
  departureCount: number
  lastSecond: number
}

/** How much later than its stop times each run of a trip is. */
function* runDelays({ intervals }: Trip, firstSecond: number): Generator<number> {
  if (intervals.length === 0) yield 0
  for (const { start, end, headway } of intervals)
    for (let second = start; second < end; second += headway) yield second - firstSecond
}

const orNull = (time: number): number | null => (time === NONE ? null : time)

/** Turns the feed's stop times, which are by trip, into departures by stop. */
export function buildTimetable({ stops, trips, headsigns }: Network): Timetable {
  const served = stops.map((stop): ServedStop => ({ ...stop, departures: new IntegerRows() }))
  const runs: Timetable['runs'] = []
  let departureCount = 0
  let lastSecond = 0

  for (const trip of trips) {
    const calls = trip.calls.takeSorted().map(([, stop, arrival, departure, headsign]) => ({
      stop: served[stop],
      arrival: orNull(arrival),
      departure: orNull(departure),
      headsign
    }))
    if (calls.length < 2) continue
    const seconds = departureSeconds(calls)
    if (!seconds)
      throw new Error(
        `stop_times.txt: trip "${trip.id}" has no time at its first or its last stop.`
      )
    const terminus = calls.pop()?.stop?.name ?? ''

    for (const delay of runDelays(trip, seconds[0] ?? 0)) {
      const id = runs.length
      runs.push({
        id,
        tripId: trip.id,
        serviceId: trip.serviceId,
        route: trip.route,
        headsign: trip.headsign || terminus
      })
      for (const [index, { stop, headsign }] of calls.entries()) {
        if (!stop?.isBoardable || headsign === NONE) continue
        const second = (seconds[index] ?? 0) + delay
        stop.departures.add([second, id, headsign])
        lastSecond = Math.max(lastSecond, second)
        departureCount++
      }
      if (runs.length > MAX_RUNS || departureCount > MAX_STOP_TIMES)
        throw new Error(
          `frequencies.txt repeats trips more often than a timetable can hold, at trip "${trip.id}".`
        )
    }
  }
  if (departureCount === 0) throw new Error('stop_times.txt has no departure.')
  return {
    stops: served.filter((stop) => stop.isBoardable),
    runs,
    headsigns,
    departureCount,
    lastSecond
  }
}

export function* stopHours(
  { id: stopId, departures }: ServedStop,
  headsigns: string[]
): Generator<StopHour> {
  let current: StopHour | undefined
  for (const [second, runId, headsign] of departures.takeSorted()) {
    const hour = Math.floor(second / 3600)
    if (current?.hour !== hour) {
      if (current) yield current
      current = { stopId, hour, seconds: [], runIds: [], headsigns: [] }
    }
    current.seconds.push(second)
    current.runIds.push(runId)
    current.headsigns.push(headsigns[headsign] ?? '')
  }
  if (current) yield current
}
