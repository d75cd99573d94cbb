import { minutesBetween } from './time'
import type { Instant } from './time'

/** Work that is asked for "now" is due at once, and is not late the moment that it appears. */
const GRACE_MINUTES = 15
const notWaitingForStaff = ['in_progress', 'ready']

/** An amenity booking needs no work, so it is never overdue. */
export const isOverdue = (
  { kind, status, due }: { kind: string; status: string; due: Instant },
  now: Instant
): boolean =>
  kind !== 'reservation' &&
  !notWaitingForStaff.includes(status) &&
  minutesBetween(due, now) >= GRACE_MINUTES
