import {
  addMinutes,
  dateIn,
  daysBetween,
  instantAt,
  minutesBetween,
  overlaps,
  toInstant
} from './time'
import type { Instant, PlainDate, TimeRange } from './time'

export const HOLD_MINUTES = 5
export const BOOKING_HORIZON_DAYS = 400

export type OpeningHours = { openHour: number; closeHour: number; slotMin: number }
/** A booking that takes up room. `holdUntil` is set while it is only held. */
export type Occupant = TimeRange & { seats: number[]; holdUntil: Instant | null }
/** A cinema is shared by the seat, a service by the job, and a room has one place. */
export type Capacity = { seated: boolean; places: number }

export const amenityCapacity = (amenity: { type: string; capacity: number }): Capacity =>
  amenity.type === 'cinema'
    ? { seated: true, places: amenity.capacity }
    : { seated: false, places: 1 }

export const serviceCapacity = (service: { jobsPerSlot: number }): Capacity => ({
  seated: false,
  places: service.jobsPerSlot
})

export const serviceHours = (service: {
  openHour: number
  closeHour: number
  durationMin: number
}): OpeningHours => ({
  openHour: service.openHour,
  closeHour: service.closeHour,
  slotMin: service.durationMin
})

const openRange = (hours: OpeningHours, date: PlainDate, zone: string): TimeRange => ({
  start: instantAt(date, hours.openHour * 60, zone),
  end: instantAt(date, hours.closeHour * 60, zone)
})

export function daySlots(hours: OpeningHours, date: PlainDate, zone: string): TimeRange[] {
  const open = openRange(hours, date, zone)
  const slots: TimeRange[] = []
  const step = hours.slotMin * 60_000
  const closes = Date.parse(open.end)
  for (let ends = Date.parse(open.start) + step; ends <= closes; ends += step) {
    slots.push({ start: slots.at(-1)?.end ?? open.start, end: toInstant(ends) })
  }
  return slots
}

export const rangeFrom = (start: Instant, minutes: number): TimeRange => ({
  start,
  end: addMinutes(start, minutes)
})

export const isWithinHorizon = (date: PlainDate, now: Instant, zone: string): boolean =>
  daysBetween(dateIn(now, zone), date) <= BOOKING_HORIZON_DAYS

/** Why the range cannot be booked even on an empty day, or null if it can. */
export function rangeProblem(
  range: TimeRange,
  hours: OpeningHours,
  now: Instant,
  zone: string
): string | null {
  if (range.end <= range.start) return 'The end must be after the start.'
  if (range.start < now) return 'That time has already passed.'
  const date = dateIn(range.start, zone)
  if (!isWithinHorizon(date, now, zone))
    return `Bookings can start at most ${BOOKING_HORIZON_DAYS} days ahead.`
  const open = openRange(hours, date, zone)
  if (range.start < open.start || range.end > open.end) {
    return `That is outside the opening hours, ${hours.openHour}:00 to ${hours.closeHour}:00.`
  }
  const onGrid = (edge: Instant): boolean => minutesBetween(open.start, edge) % hours.slotMin === 0
  if (!onGrid(range.start) || !onGrid(range.end))
    return `Bookings run in ${hours.slotMin}-minute slots from opening time.`
  return null
}

export function seatsProblem(seats: number[], capacity: Capacity): string | null {
  if (!capacity.seated) return seats.length > 0 ? 'This amenity has no seats to choose.' : null
  if (seats.length === 0) return 'Choose at least one seat.'
  if (new Set(seats).size < seats.length) return 'A seat is listed twice.'
  if (seats.some((seat) => seat < 1 || seat > capacity.places))
    return `Seats are numbered from 1 to ${capacity.places}.`
  return null
}

const present = (occupants: Occupant[], range: TimeRange, now: Instant): Occupant[] =>
  occupants.filter(
    (each) => overlaps(each, range) && (each.holdUntil === null || each.holdUntil > now)
  )

export const takenSeats = (occupants: Occupant[], range: TimeRange, now: Instant): number[] => [
  ...new Set(present(occupants, range, now).flatMap((each) => each.seats))
]

export function placesLeft(
  capacity: Capacity,
  occupants: Occupant[],
  range: TimeRange,
  now: Instant
): number {
  const taken = capacity.seated ? takenSeats(occupants, range, now) : present(occupants, range, now)
  return Math.max(0, capacity.places - taken.length)
}

/** The wanted seats if they are free, else as many side by side, else none. */
export function pickSeats(wanted: number[], taken: number[], places: number): number[] | null {
  const isFree = (seat: number): boolean => seat <= places && !taken.includes(seat)
  if (wanted.length > 0 && wanted.every(isFree)) return wanted
  const count = Math.max(1, wanted.length)
  for (let first = 1; first <= places; first++) {
    const row = Array.from({ length: count }, (_, index) => first + index)
    if (row.every(isFree)) return row
  }
  return null
}
