import { addDays, dateIn } from './time'
import type { Instant, PlainDate } from './time'

const WEEK_DAYS = 7

/** What placing an item needs to know, whatever its kind. */
type Placeable = {
  id: string
  status: string
  start: Instant
  end: Instant | null
  timing: 'timed' | 'allDay' | 'waiting'
  /** Still needs someone to act, so it carries forward past its own time. */
  open: boolean
  change: object | null
}

type Phase = 'upcoming' | 'now' | 'overdue' | 'past'
type Section = 'waiting' | 'later' | 'gone' | PlainDate
export type Diary<Item> = {
  waiting: Item[]
  days: { date: PlainDate; items: Item[] }[]
  later: Item[]
}

export function phaseOf(item: Placeable, now: Instant): Phase {
  if (item.status === 'done') return 'past'
  if (now < item.start) return 'upcoming'
  if (item.end === null ? item.open : now < item.end) return 'now'
  return item.open ? 'overdue' : 'past'
}

/** The one place where an item is listed. What began before today is under today while it lasts. */
export function sectionOf(item: Placeable, now: Instant, zone: string): Section {
  if (item.timing === 'waiting') return 'waiting'
  const today = dateIn(now, zone)
  const date = dateIn(item.start, zone)
  if (date >= addDays(today, WEEK_DAYS)) return 'later'
  if (date >= today) return date
  const lastDate = item.end && dateIn(new Date(Date.parse(item.end) - 1).toISOString(), zone)
  const reachesToday = lastDate !== null && lastDate >= today
  return item.open || item.change || reachesToday ? today : 'gone'
}

export const byStart = (a: Placeable, b: Placeable): number =>
  a.start === b.start ? (a.id < b.id ? -1 : 1) : a.start < b.start ? -1 : 1

export function arrangeDiary<Item extends Placeable>(
  items: Item[],
  now: Instant,
  zone: string
): Diary<Item> {
  const today = dateIn(now, zone)
  const placed = items
    .map((item) => ({ item, section: sectionOf(item, now, zone) }))
    .sort((a, b) => byStart(a.item, b.item))
  const under = (section: Section): Item[] =>
    placed.filter((each) => each.section === section).map((each) => each.item)
  const dates = Array.from({ length: WEEK_DAYS }, (_, index) => addDays(today, index))
  return {
    waiting: under('waiting'),
    days: dates.map((date) => ({ date, items: under(date) })),
    later: under('later')
  }
}

/** Names an item's calendar entry. An invite and the booking that it becomes share their event's. */
export const calendarKey = ({
  kind,
  id,
  refId
}: {
  kind: string
  id: string
  refId: string | null
}): string => ((kind === 'event' || kind === 'invite') && refId ? refId : id)

export const calendarPlace = (
  item: { kind: string; place?: string },
  building: { name: string }
): string => item.place || building.name
