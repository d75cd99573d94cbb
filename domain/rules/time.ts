import { tzOffset } from '@date-fns/tz/tzOffset'
import { addMonths } from 'date-fns/addMonths'
import { formatISO } from 'date-fns/formatISO'

import { memory } from './memory'

/** ISO 8601 in UTC with milliseconds, so that `<` and `===` compare instants correctly. */
export type Instant = string
/** `YYYY-MM-DD`, with no zone. */
export type PlainDate = string
/** Includes its start and excludes its end. */
export type TimeRange = { start: Instant; end: Instant }
/** `minute` counts from midnight and `weekday` from Sunday. */
type WallClock = { date: PlainDate; minute: number; weekday: number }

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

export const daysBetween = (from: PlainDate, to: PlainDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS

export const weekdayOf = (date: PlainDate): number => new Date(date).getUTCDay()

/** A day that the month lacks becomes its last day. */
export const addCalendarMonths = (date: PlainDate, months: number): PlainDate =>
  formatISO(addMonths(new Date(`${date}T12:00`), months), { representation: 'date' })

// Asking Intl for an offset is slow, and the same few days are converted over and over.
const readings = memory<Readonly<WallClock>>()
const instants = memory<Instant>()
const dates = memory<PlainDate>()

export const addDays = (date: PlainDate, days: number): PlainDate =>
  dates(date + days, () => toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10))

const offsetMs = (moment: number, zone: string): number =>
  tzOffset(zone, new Date(moment)) * MINUTE_MS

export const wallClock = (instant: Instant, zone: string): Readonly<WallClock> =>
  readings(instant.slice(0, 16) + zone, () => {
    const moment = Date.parse(instant)
    const shifted = new Date(moment + offsetMs(moment, zone))
    return {
      date: shifted.toISOString().slice(0, 10),
      minute: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
      weekday: shifted.getUTCDay()
    }
  })

export const dateIn = (instant: Instant, zone: string): PlainDate => wallClock(instant, zone).date

/** A clock time that a change skips moves forward; a repeated one is the first. */
export const instantAt = (date: PlainDate, minute: number, zone: string): Instant =>
  instants(date + minute + zone, () => {
    const wall = Date.parse(date) + minute * MINUTE_MS
    const before = offsetMs(wall - DAY_MS, zone)
    const after = offsetMs(wall + DAY_MS, zone)
    const fits = (offset: number): boolean => offsetMs(wall - offset, zone) === offset
    return toInstant(wall - (before === after || fits(before) || !fits(after) ? before : after))
  })

export const dayRange = (date: PlainDate, zone: string): TimeRange => ({
  start: instantAt(date, 0, zone),
  end: instantAt(date, MINUTES_PER_DAY, zone)
})
