import { dateIn, daysBetween, minutesBetween, wallClock } from '@/domain/rules/time'
import type { Instant, PlainDate, TimeRange } from '@/domain/rules/time'
import {
  countOf,
  dayOfMonth,
  formatShortDate,
  formatTime,
  weekdayName
} from '@/domain/rules/wording'
import type { Place } from '@/domain/rules/wording'

/** The building's zone, locale and currency at one moment: all that wording a record needs. */
export type Viewpoint = Place & { currency: string; now: Instant; today: PlainDate }

const nearDays: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }

/** "Today", "Friday 8", or further off "Thu 14 Jan", with the year if it is not this one. */
export function dayLabel(date: PlainDate, { today }: Viewpoint): string {
  const ahead = daysBetween(today, date)
  if (ahead > 1 && ahead < 7) return `${weekdayName(date)} ${dayOfMonth(date)}`
  return (
    nearDays[ahead] ??
    formatShortDate(date) + (date.slice(0, 4) === today.slice(0, 4) ? '' : ` ${date.slice(0, 4)}`)
  )
}

export const dayOf = (instant: Instant, view: Viewpoint): string =>
  dayLabel(dateIn(instant, view.timeZone), view)

/** "Tomorrow, 9:00 AM" */
export const momentLabel = (instant: Instant, view: Viewpoint): string =>
  `${dayOf(instant, view)}, ${formatTime(instant, view)}`

/** "Tomorrow, 9:00 AM to 10:00 AM", naming the end's day only if it is another. */
export function rangeLabel({ start, end }: TimeRange, view: Viewpoint): string {
  const ends = wallClock(end, view.timeZone)
  const days = daysBetween(dateIn(start, view.timeZone), ends.date)
  const isSameDay = days === 0 || (days === 1 && ends.minute === 0)
  return `${momentLabel(start, view)} to ${isSameDay ? formatTime(end, view) : momentLabel(end, view)}`
}

/** "2:10 PM" today, "yesterday", "Monday" within the week, else the date. */
export function pastLabel(instant: Instant, view: Viewpoint): string {
  const date = dateIn(instant, view.timeZone)
  const ago = daysBetween(date, view.today)
  if (ago <= 0) return formatTime(instant, view)
  return ago === 1 ? 'yesterday' : ago < 7 ? weekdayName(date) : dayLabel(date, view)
}

/** "Sat 4:00 PM" within the week, else "Sat 16 Jan 4:00 PM". */
export function slotLabel(instant: Instant, view: Viewpoint): string {
  const date = dateIn(instant, view.timeZone)
  const ahead = daysBetween(view.today, date)
  return `${ahead === 0 ? 'today' : ahead < 7 ? weekdayName(date).slice(0, 3) : formatShortDate(date)} ${formatTime(instant, view)}`
}

/** "in 25 min", "in 2 h 5 min", "tomorrow", "in 3 days" */
export function countdown(instant: Instant, view: Viewpoint): string {
  const minutes = Math.ceil(minutesBetween(view.now, instant))
  const days = daysBetween(view.today, dateIn(instant, view.timeZone))
  if (minutes < 60) return `in ${minutes} min`
  if (days > 0 && minutes >= 6 * 60) return days === 1 ? 'tomorrow' : `in ${countOf(days, 'day')}`
  return `in ${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`
}

/** Whether the phone's own clock reads differently from the building's. */
export function isAway({ now, timeZone }: Viewpoint): boolean {
  const onPhone = new Date(now)
  const { minute, weekday } = wallClock(now, timeZone)
  return minute !== onPhone.getHours() * 60 + onPhone.getMinutes() || weekday !== onPhone.getDay()
}
