import { addMinutes, MINUTES_PER_DAY } from './time'
import type { Instant } from './time'

export const valetStatuses = ['requested', 'retrieving', 'ready', 'closed', 'cancelled'] as const
export type ValetStatus = (typeof valetStatuses)[number]

export const VALET_DAYS_AHEAD = 30
const standardPickupPoints = ['Front entrance', 'Garage exit']
const MAX_PICKUP_POINTS = 5

/** The steps that the valet may take next. Cancelling is apart, since it needs a reason. */
export const nextValetStatuses: Record<ValetStatus, ValetStatus[]> = {
  requested: ['retrieving', 'ready'],
  retrieving: ['ready'],
  ready: ['closed'],
  closed: [],
  cancelled: []
}

export function valetTimeProblem(at: Instant, now: Instant): string | null {
  // A time picked to the minute is still "now" until that minute is over.
  if (at <= addMinutes(now, -1)) return 'That time has already passed.'
  return at > addMinutes(now, VALET_DAYS_AHEAD * MINUTES_PER_DAY)
    ? `Choose a time within ${VALET_DAYS_AHEAD} days.`
    : null
}

/** Most used first. `used` comes latest first, which settles ties; then the order of `values`. */
export function byHabit<Value>(values: Value[], used: Value[]): Value[] {
  const count = (value: Value): number => used.filter((each) => each === value).length
  return [...new Set(values)].sort(
    (a, b) => count(b) - count(a) || used.indexOf(a) - used.indexOf(b)
  )
}

export const pickupPointsFor = (used: string[]): string[] =>
  byHabit([...used, ...standardPickupPoints], used).slice(0, MAX_PICKUP_POINTS)
