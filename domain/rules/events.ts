import { BOOKING_HORIZON_DAYS, isWithinHorizon } from './slots'
import { dateIn, MINUTES_PER_DAY, minutesBetween } from './time'
import type { Instant, TimeRange } from './time'

export const eventKinds = ['inhouse', 'promo', 'nearby'] as const
export type EventKind = (typeof eventKinds)[number]

export const eventKindLabels: Record<EventKind, string> = {
  inhouse: 'In-house',
  promo: 'Promotions',
  nearby: 'Nearby'
}

/** Ionicons names, without "-outline". */
export const eventIcons: Record<EventKind, string> = {
  inhouse: 'people',
  promo: 'pricetag',
  nearby: 'location'
}

export const MAX_SPOTS = 10
const MAX_EVENT_DAYS = 14

/** Why an event can no longer be booked or changed, or null while it can. */
export function closedProblem(
  event: { end: Instant; cancelReason: string | null },
  now: Instant
): string | null {
  if (event.cancelReason !== null) return 'This event was cancelled.'
  return event.end <= now ? 'This event is over.' : null
}

export function startProblem(start: Instant, now: Instant, zone: string): string | null {
  if (start < now) return 'That time has already passed.'
  return isWithinHorizon(dateIn(start, zone), now, zone)
    ? null
    : `An event can start at most ${BOOKING_HORIZON_DAYS} days ahead.`
}

export function endProblem({ start, end }: TimeRange, now: Instant): string | null {
  if (end <= start) return 'The end must be after the start.'
  if (end <= now) return 'That time has already passed.'
  return minutesBetween(start, end) > MAX_EVENT_DAYS * MINUTES_PER_DAY
    ? `An event lasts at most ${MAX_EVENT_DAYS} days.`
    : null
}

/** The most that someone who holds `mySpots` could hold. */
export const mostSpots = ({
  capacity,
  booked,
  mySpots
}: {
  capacity: number
  booked: number
  mySpots: number
}): number => Math.min(MAX_SPOTS, capacity - booked + mySpots)
