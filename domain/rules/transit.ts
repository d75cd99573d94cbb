import { addDays, addMinutes, dateIn, instantAt, MINUTES_PER_DAY } from './time'
import type { Instant, PlainDate } from './time'

export const NEARBY_METRES = 500
export const LOOK_AHEAD_SECONDS = 2 * 3600
const MAX_DEPARTURES = 20
const NOON = MINUTES_PER_DAY / 2

export type Position = { lat: number; lng: number }
/** `second` is now, counted from the day's `start`; it is negative for tomorrow. */
type ServiceDay = { date: PlainDate; start: Instant; second: number }

/** The service days that can have a departure soon. Each starts 12 hours before its noon, which is not midnight when the clocks change. */
export function serviceDays(
  now: Instant,
  { timeZone, lastSecond }: { timeZone: string; lastSecond: number }
): ServiceDay[] {
  const days: ServiceDay[] = []
  for (let date = addDays(dateIn(now, timeZone), 1); ; date = addDays(date, -1)) {
    const start = addMinutes(instantAt(date, NOON, timeZone), -NOON)
    const second = Math.ceil((Date.parse(now) - Date.parse(start)) / 1000)
    if (second > lastSecond) return days
    if (second > -LOOK_AHEAD_SECONDS) days.push({ date, start, second })
  }
}

type CallTimes = { arrival: number | null; departure: number | null }

/** When a trip leaves each of its stops, with blank times spread evenly; null if either end is blank. */
export function departureSeconds(calls: CallTimes[]): number[] | null {
  const seconds: number[] = []
  for (const [index, { arrival, departure }] of calls.entries()) {
    const arrives = arrival ?? departure
    if (arrives === null) continue
    const steps = index - seconds.length + 1
    const left = seconds.at(-1)
    if (left === undefined && steps > 1) return null
    for (let step = 1; left !== undefined && step < steps; step++)
      seconds.push(left + Math.floor(((arrives - left) * step) / steps))
    seconds.push(departure ?? arrives)
  }
  return seconds.length === calls.length ? seconds : null
}

/** `journey` tells one run on one service day from all others. */
type Boarding = {
  journey: string
  metres: number
  departure: Instant
  stopId: string
  tripId: string
}

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b)
const inBoardOrder = (a: Boarding, b: Boarding): number =>
  compareText(a.departure, b.departure) ||
  compareText(a.stopId, b.stopId) ||
  compareText(a.tripId, b.tripId)

/** Each journey once, at its nearest stop, soonest first. */
export function nextDepartures<Each extends Boarding>(boardings: Each[]): Each[] {
  const nearest = new Map<string, Each>()
  for (const boarding of [...boardings].sort((a, b) => a.metres - b.metres || inBoardOrder(a, b)))
    if (!nearest.has(boarding.journey)) nearest.set(boarding.journey, boarding)
  return [...nearest.values()].sort(inBoardOrder).slice(0, MAX_DEPARTURES)
}
