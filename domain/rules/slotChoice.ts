import { nthDate, seriesStarts } from './series'
import type { Repeat } from './series'
import { daySlots } from './slots'
import type { OpeningHours } from './slots'
import { addDays, dateIn, instantAt, minutesBetween, overlaps, wallClock } from './time'
import type { Instant, PlainDate, TimeRange } from './time'

type GridSlot = TimeRange & { free: boolean; takenSeats?: number[] }

/** Today, or tomorrow once today's last slot has begun. */
export function firstOpenDate(hours: OpeningHours, now: Instant, zone: string): PlainDate {
  const today = dateIn(now, zone)
  return daySlots(hours, today, zone).some(({ start }) => start >= now) ? today : addDays(today, 1)
}

export const sameTimeOn = (date: PlainDate, like: Instant, zone: string): Instant =>
  instantAt(date, wallClock(like, zone).minute, zone)

/** A booking's length in whole slots, whose own length may have changed since it was made. */
export const lengthOnGrid = ({ start, end }: TimeRange, { slotMin }: OpeningHours): number =>
  Math.ceil(minutesBetween(start, end) / slotMin) * slotMin

/** Whether the range is made of whole slots of the grid, all of them free. */
export function fitsGrid(grid: GridSlot[], range: TimeRange): boolean {
  const covered = grid.filter((slot) => overlaps(slot, range))
  return (
    covered[0]?.start === range.start &&
    covered.at(-1)?.end === range.end &&
    covered.every((slot) => slot.free)
  )
}

export const seatsTakenDuring = (grid: GridSlot[], range: TimeRange): number[] =>
  grid.filter((slot) => overlaps(slot, range)).flatMap((slot) => slot.takenSeats ?? [])

/** How a series goes on: as many dates again, from the first one after it that is still ahead. */
export function renewalOf(
  series: Repeat & { firstStart: Instant },
  now: Instant,
  zone: string
): { start: Instant; count: number } {
  const { firstStart, freq } = series
  const count = seriesStarts(firstStart, series, zone).starts.length
  for (let index = count; ; index++) {
    const start = sameTimeOn(nthDate(dateIn(firstStart, zone), freq, index), firstStart, zone)
    if (start >= now) return { start, count }
  }
}
