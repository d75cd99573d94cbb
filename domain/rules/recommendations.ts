import {
  addDays,
  MINUTES_PER_DAY,
  minutesBetween,
  wallClock,
  weekdayNames,
  weekdayOf
} from './time'
import type { Instant, PlainDate } from './time'

export const MAX_RECOMMENDATIONS = 3
/** Frequency counts this many of the latest uses. */
export const HISTORY_LENGTH = 26
const HALF_LIFE_DAYS = 30
/** A service for the household's pet or car counts as one booking made today. */
const HOUSEHOLD_SCORE = 1
/** The building's favourite counts as one booking made two months ago. */
const POPULAR_SCORE = 0.25
const HABIT_WEEKS = 8
const WEEKS_SEARCHED = 3

export type Use = { start: Instant; durationMin: number; seats: number[] }
/** When and how something is usually booked. */
export type Habit = { weekday: number; minute: number; durationMin: number; seats: number[] }
export type History = {
  frequency: number
  lastAt: Instant
  habit: Habit
  /** The dates of the uses that fell on the habit's weekday. */
  habitDates: PlainDate[]
}

export type HouseholdThing = { id: string; kind: string; name: string; species: string | null }
export type Candidate = {
  /** Set where it only makes sense for a household with such a pet or vehicle. */
  needs: { kind: string; species: string | null } | null
  /** How often the whole building chose it in the last 30 days. */
  popularity: number
}
export type Basis = 'history' | 'household' | 'popular'
export type Ranking = { score: number; basis: Basis; thing: HouseholdThing | null }

/** Ties go to the earliest in the list. */
function commonest<Value>(values: Value[]): Value | undefined {
  const counts = new Map<Value, number>()
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1)
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0]
}

/** `uses` come latest first. */
export function summarise(uses: Use[], zone: string): History | null {
  const local = uses.map((use) => ({ ...use, ...wallClock(use.start, zone) }))
  const weekday = commonest(local.map((use) => use.weekday))
  const onWeekday = local.filter((use) => use.weekday === weekday)
  const minute = commonest(onWeekday.map((use) => use.minute))
  const typical = onWeekday.find((use) => use.minute === minute)
  if (!typical || !uses[0]) return null
  return {
    frequency: uses.length,
    lastAt: uses[0].start,
    habit: {
      weekday: typical.weekday,
      minute: typical.minute,
      durationMin: typical.durationMin,
      seats: typical.seats
    },
    habitDates: onWeekday.map((use) => use.date)
  }
}

/** Frequency × recency, where recency halves every 30 days since the latest use. */
export function historyScore(
  { frequency, lastAt }: Pick<History, 'frequency' | 'lastAt'>,
  now: Instant
): number {
  const idleDays = Math.max(0, minutesBetween(lastAt, now) / MINUTES_PER_DAY)
  return frequency * 0.5 ** (idleDays / HALF_LIFE_DAYS)
}

/** The strongest ground for suggesting a candidate, or null if it does not suit the household. */
export function rank(
  candidate: Candidate,
  {
    history,
    things,
    topPopularity
  }: { history: History | null; things: HouseholdThing[]; topPopularity: number },
  now: Instant
): Ranking | null {
  const { needs } = candidate
  const thing =
    things.find(
      (each) =>
        each.kind === needs?.kind &&
        (!needs.species || each.species?.toLowerCase() === needs.species.toLowerCase())
    ) ?? null
  if (needs && !thing) return null
  const own = history ? historyScore(history, now) : 0
  const fallback = thing
    ? HOUSEHOLD_SCORE
    : (POPULAR_SCORE * candidate.popularity) / Math.max(1, topPopularity)
  if (history && own >= fallback) return { score: own, basis: 'history', thing }
  return { score: fallback, basis: thing ? 'household' : 'popular', thing }
}

/** Says no more than the history bears out. */
export function historyReason(
  history: History,
  verb: { present: string; past: string },
  today: PlainDate
): string {
  const weekdays = `${weekdayNames[history.habit.weekday]}s`
  const since = addDays(today, -HABIT_WEEKS * 7)
  const recent = new Set(history.habitDates.filter((date) => date > since && date <= today))
  if (recent.size > HABIT_WEEKS / 2) return `You ${verb.present} it most ${weekdays}`
  if (history.habitDates.length >= 3 && history.habitDates.length > history.frequency / 2)
    return `You usually ${verb.present} it for ${weekdays}`
  if (history.frequency === 1) return `You have ${verb.past} it before`
  return `You have ${verb.past} it ${history.frequency}${history.frequency < HISTORY_LENGTH ? '' : ' or more'} times`
}

/** `weeks` dates on the weekday, starting with today if it is one. */
export function comingWeekdays(weekday: number, today: PlainDate, weeks: number): PlainDate[] {
  const first = (weekday - weekdayOf(today) + 7) % 7
  return Array.from({ length: weeks }, (_, week) => addDays(today, first + 7 * week))
}

/** The dates worth offering, best first: the usual weekday, then the rest of the coming week. */
export function* datesToOffer(weekday: number | null, today: PlainDate): Generator<PlainDate> {
  if (weekday !== null) yield* comingWeekdays(weekday, today, WEEKS_SEARCHED)
  for (let ahead = 1; ahead <= 7; ahead++) {
    const date = addDays(today, ahead)
    if (weekdayOf(date) !== weekday) yield date
  }
}
