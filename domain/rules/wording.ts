import { memory } from './memory'
import { wallClock, weekdayNames, weekdayOf } from './time'
import type { Instant, PlainDate } from './time'

export type Place = { timeZone: string; locale: string }
export type Hours = { openHour: number; closeHour: number }

const monthNames = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December'
]

const clockFormats = memory<Intl.DateTimeFormat>()

/** "7:00 PM", for a minute counted from midnight. Its space never breaks a line. */
export function formatMinute(minute: number, locale: string): string {
  const format = clockFormats(
    locale,
    () => new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' })
  )
  return format.format(minute * 60_000).replace(/\s/g, '\u00a0')
}

export const formatHour = (hour: number, locale: string): string =>
  hour === 24 ? 'midnight' : formatMinute(hour * 60, locale)

export const formatHours = ({ openHour, closeHour }: Hours, { locale }: Place): string =>
  closeHour - openHour === 24
    ? 'all day'
    : `${formatHour(openHour, locale)} to ${formatHour(closeHour, locale)}`

export const formatTime = (instant: Instant, place: Place): string =>
  formatMinute(wallClock(instant, place.timeZone).minute, place.locale)

export const weekdayName = (date: PlainDate): string => weekdayNames[weekdayOf(date)] ?? ''
export const monthName = (date: PlainDate): string => monthNames[Number(date.slice(5, 7)) - 1] ?? ''
export const dayOfMonth = (date: PlainDate): number => Number(date.slice(8))

/** "Wednesday 6 January" */
export const formatLongDate = (date: PlainDate): string =>
  `${weekdayName(date)} ${dayOfMonth(date)} ${monthName(date)}`

/** "Wed 6 Jan" */
export const formatShortDate = (date: PlainDate): string =>
  `${weekdayName(date).slice(0, 3)} ${dayOfMonth(date)} ${monthName(date).slice(0, 3)}`

/** "Wed 6 Jan, 7:00 PM" */
export const formatMoment = (instant: Instant, place: Place): string =>
  `${formatShortDate(wallClock(instant, place.timeZone).date)}, ${formatTime(instant, place)}`

export const partOfDay = (minute: number): string =>
  minute < 12 * 60 ? 'morning' : minute < 17 * 60 ? 'afternoon' : 'evening'

export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`

/** "in_progress" becomes "In progress". */
export const sentenceCase = (code: string): string =>
  code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ')

export const formatSeats = (seats: number[]): string =>
  seats.length === 0 ? '' : `${seats.length === 1 ? 'Seat' : 'Seats'} ${seats.join(', ')}`

/** Joins the parts that are present with a middle dot. */
export const joinParts = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ')
