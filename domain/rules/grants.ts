import {
  addCalendarMonths,
  addDays,
  addMinutes,
  dateIn,
  MINUTES_PER_DAY,
  minutesBetween,
  toInstant,
  wallClock,
  weekdayNames
} from './time'
import type { Instant, PlainDate } from './time'
import { formatMinute } from './wording'

const MAX_PASS_DAYS = 7
export const CODE_LENGTH = 10
/** Crockford's base 32, which has no two characters that look alike. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
const USUAL_VISIT_MINUTES = 4 * 60

export const grantStatuses = ['active', 'used', 'expired', 'revoked'] as const
export const scanRefusals = [
  'early',
  'expired',
  'revoked',
  'used',
  'wrong_door',
  'outside_hours',
  'unknown'
] as const
export type ScanRefusal = (typeof scanRefusals)[number]

type Validity = { from: Instant; to: Instant }
/** Times are `HH:mm`. An end that is not after the start is on the next day. */
export type Schedule = { weekdays: number[]; startTime: string; endTime: string }
type Timed = Validity & { status: (typeof grantStatuses)[number] }
export type GrantState = Timed['status'] | 'early'

export const minuteOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3))

export const timeOf = (minute: number): string => toInstant(minute * 60_000).slice(11, 16)

/** Whether someone who lives on `homeFloor` may open it. */
export const mayOpen = (
  point: { active: boolean; common: boolean; floor: number | null },
  homeFloor: number
): boolean => point.active && (point.common || point.floor === homeFloor)

export const floorsFrom = (lowest: number, highest: number): number[] =>
  Array.from({ length: highest - lowest + 1 }, (_, index) => lowest + index)

export function stateOf({ status, from, to }: Timed, now: Instant): GrantState {
  if (status === 'revoked' || status === 'used') return status
  return now < from ? 'early' : now < to ? 'active' : 'expired'
}

/** Hours that cross midnight belong to the weekday on which they start. */
export function isWithinHours(
  { weekdays, startTime, endTime }: Schedule,
  now: Instant,
  zone: string
): boolean {
  const { minute, weekday } = wallClock(now, zone)
  const [start, end] = [minuteOf(startTime), minuteOf(endTime)]
  if (minute >= start) return weekdays.includes(weekday) && (end <= start || minute < end)
  return end <= start && minute < end && weekdays.includes((weekday + 6) % 7)
}

export function scanRefusal(
  grant: Timed & { accessPointIds: string[]; schedule: Schedule | null },
  accessPointId: string,
  now: Instant,
  zone: string
): ScanRefusal | null {
  const state = stateOf(grant, now)
  if (state !== 'active') return state
  if (!grant.accessPointIds.includes(accessPointId)) return 'wrong_door'
  return grant.schedule && !isWithinHours(grant.schedule, now, zone) ? 'outside_hours' : null
}

const latestPassEnd = (from: Instant): Instant => addMinutes(from, MAX_PASS_DAYS * MINUTES_PER_DAY)

export function passEndProblem({ from, to }: Validity, now: Instant): string | null {
  if (to <= from) return 'The pass must end after it starts.'
  if (to <= now) return 'That time has already passed.'
  return to > latestPassEnd(from)
    ? `A pass lasts at most ${MAX_PASS_DAYS} days from its start.`
    : null
}

/** The ends to offer when extending: an hour, three hours and a day more, and the limit. */
export function laterEnds({ from, to }: Validity, now: Instant): Instant[] {
  const base = to > now ? to : now
  const limit = latestPassEnd(from)
  if (limit <= base) return []
  const steps = [60, 180, MINUTES_PER_DAY].filter(
    (minutes) => minutes < minutesBetween(base, limit)
  )
  return [...steps.map((minutes) => addMinutes(base, minutes)), limit]
}

/** From the last quarter hour, for at least four hours from now. */
export function usualVisit(now: Instant): Validity {
  const quarterMs = 15 * 60_000
  const from = toInstant(Math.floor(Date.parse(now) / quarterMs) * quarterMs)
  return { from, to: addMinutes(from, USUAL_VISIT_MINUTES + 15) }
}

/** Of the host's own doors: those that guests use, and the host's floor. */
export function usualDoors(
  points: { id: string; common: boolean; forGuests: boolean }[]
): string[] {
  const usual = points.filter((point) => point.forGuests || !point.common)
  return (usual.length > 0 ? usual : points).map(({ id }) => id)
}

/** A keycard works through its last day, so this is the day before its anniversary. */
export const lastKeycardDay = (today: PlainDate): PlainDate =>
  addDays(addCalendarMonths(today, 12), -1)

/** A keycard ends at midnight, which belongs to the day after its last. */
export const lastDayOf = ({ to }: Validity, zone: string): PlainDate =>
  dateIn(addMinutes(to, -1), zone)

export function expiryProblem(expiresOn: PlainDate, today: PlainDate): string | null {
  if (expiresOn < today) return 'That day has already passed.'
  return expiresOn > lastKeycardDay(today) ? 'A keycard lasts at most a year.' : null
}

/** A card number or a code, without its case and separators. */
export const compact = (typed: string): string => typed.toUpperCase().replace(/[\s:-]/g, '')

export const readCode = (typed: string): string =>
  compact(typed).replaceAll('O', '0').replace(/[IL]/g, '1')

export const formatCode = (code: string): string =>
  `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`

export const visitorPath = (code: string): string => `/visit/${code}`

export const shortWeekdays = weekdayNames.map((name) => name.slice(0, 3))

/** "Mon, Fri, 10:00 PM to 6:00 AM the next day" */
export function formatSchedule({ weekdays, startTime, endTime }: Schedule, locale: string): string {
  const days =
    weekdays.length === 7 ? 'Every day' : weekdays.map((day) => shortWeekdays[day]).join(', ')
  const [start, end] = [minuteOf(startTime), minuteOf(endTime)]
  if (start === 0 && end === 0) return `${days}, all day`
  return `${days}, ${formatMinute(start, locale)} to ${formatMinute(end, locale)}${end <= start && end > 0 ? ' the next day' : ''}`
}
