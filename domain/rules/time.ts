import { tzOffset } from '@date-fns/tz/tzOffset'
import { addMonths } from 'date-fns/addMonths'
import { formatISO } from 'date-fns/formatISO'

/** ISO 8601 in UTC with milliseconds, so that `<` and `===` compare instants correctly. */
export type Instant = string
/** `YYYY-MM-DD`, with no zone. */
export type PlainDate = string
/** Includes its start and excludes its end. */
export type TimeRange = { start: Instant; end: Instant }
/** `minute` counts from midnight and `weekday` from Sunday. */
export type WallClock = { date: PlainDate; minute: number; weekday: number }

export const MINUTES_PER_DAY = 1440
const MINUTE_MS = 60_000
const DAY_MS = MINUTES_PER_DAY * MINUTE_MS

export const weekdayNames = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday'
] as const

export const toInstant = (moment: number | string): Instant => new Date(moment).toISOString()

export const addMinutes = (instant: Instant, minutes: number): Instant =>
  toInstant(Date.parse(instant) + minutes * MINUTE_MS)

export const minutesBetween = (from: Instant, to: Instant): number =>
  (Date.parse(to) - Date.parse(from)) / MINUTE_MS

export const overlaps = (a: TimeRange, b: TimeRange): boolean => a.start < b.end && b.start < a.end

export const addDays = (date: PlainDate, days: number): PlainDate =>
  toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10)

export const daysBetween = (from: PlainDate, to: PlainDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS

export const weekdayOf = (date: PlainDate): number => new Date(date).getUTCDay()

/** A day that the month lacks becomes its last day. */
export const addCalendarMonths = (date: PlainDate, months: number): PlainDate =>
  formatISO(addMonths(new Date(`${date}T12:00`), months), { representation: 'date' })

// Asking Intl for an offset is slow, and offsets change only on a quarter hour.
const QUARTER_HOUR_MS = 15 * MINUTE_MS
const MAX_KNOWN_OFFSETS = 50_000
const knownOffsets = new Map<string, number>()

function offsetMs(moment: number, zone: string): number {
  const key = zone + Math.floor(moment / QUARTER_HOUR_MS)
  let offset = knownOffsets.get(key)
  if (offset === undefined) {
    if (knownOffsets.size >= MAX_KNOWN_OFFSETS) knownOffsets.clear()
    offset = tzOffset(zone, new Date(moment)) * MINUTE_MS
    knownOffsets.set(key, offset)
  }
  return offset
}

export function wallClock(instant: Instant, zone: string): WallClock {
  const moment = Date.parse(instant)
  const shifted = new Date(moment + offsetMs(moment, zone))
  return {
    date: shifted.toISOString().slice(0, 10),
    minute: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
    weekday: shifted.getUTCDay()
  }
}

export const dateIn = (instant: Instant, zone: string): PlainDate => wallClock(instant, zone).date

/** A clock time that a change skips moves forward; a repeated one is the first. */
export function instantAt(date: PlainDate, minute: number, zone: string): Instant {
  const wall = Date.parse(date) + minute * MINUTE_MS
  const before = offsetMs(wall - DAY_MS, zone)
  const after = offsetMs(wall + DAY_MS, zone)
  const fits = (offset: number): boolean => offsetMs(wall - offset, zone) === offset
  return toInstant(wall - (before === after || fits(before) || !fits(after) ? before : after))
}

export const dayRange = (date: PlainDate, zone: string): TimeRange => ({
  start: instantAt(date, 0, zone),
  end: instantAt(date, MINUTES_PER_DAY, zone)
})
