import { addCalendarMonths, addDays, instantAt, wallClock } from './time'
import type { Instant, PlainDate } from './time'

export const MAX_SERIES_DATES = 12
export const frequencies = ['weekly', 'monthly'] as const
export type Frequency = (typeof frequencies)[number]
export type Repeat = { freq: Frequency; until: PlainDate }

export const cancelScopes = ['one', 'later', 'all'] as const
export type CancelScope = (typeof cancelScopes)[number]

/** Counted from the first date, so that 31 January gives 28 February and then 31 March. */
export const nthDate = (first: PlainDate, freq: Frequency, index: number): PlainDate =>
  freq === 'weekly' ? addDays(first, 7 * index) : addCalendarMonths(first, index)

/** The "until" that gives `count` dates: 4 weeks end 27 days after the first date. */
export const untilForCount = (first: PlainDate, freq: Frequency, count: number): PlainDate =>
  addDays(nthDate(first, freq, count), -1)

export function seriesStarts(
  first: Instant,
  repeat: Repeat,
  zone: string
): { starts: Instant[]; capped: boolean } {
  const { date, minute } = wallClock(first, zone)
  const dates = Array.from({ length: MAX_SERIES_DATES + 1 }, (_, index) =>
    nthDate(date, repeat.freq, index)
  ).filter((each) => each <= repeat.until)
  return {
    starts: dates
      .slice(0, MAX_SERIES_DATES)
      .map((each, index) => (index === 0 ? first : instantAt(each, minute, zone))),
    capped: dates.length > MAX_SERIES_DATES
  }
}

/** Whether cancelling `chosen` with this scope also takes another date of its series. */
export const scopeCovers = (
  scope: CancelScope,
  chosen: Instant,
  other: Instant,
  now: Instant
): boolean => other >= now && (scope === 'all' || (scope === 'later' && other >= chosen))
