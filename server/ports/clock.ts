import { toInstant } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'

export type Clock = { now: () => Instant }

/** The system's clock, or one that starts at `startsAt` and runs at the same pace. */
export function runningClock(startsAt?: Instant): Clock {
  const offset = startsAt ? Date.parse(startsAt) - Date.now() : 0
  return { now: () => toInstant(Date.now() + offset) }
}
