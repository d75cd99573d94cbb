import type { IconName } from '@/constants/icons'
import type { DiaryItem } from '@/domain/contracts/home'
import { byStart, phaseOf, sectionOf } from '@/domain/rules/diary'
import { dateIn, daysBetween, MINUTES_PER_DAY, minutesBetween } from '@/domain/rules/time'
import {
  dayOfMonth,
  formatShortDate,
  formatTime,
  joinParts,
  sentenceCase,
  weekdayName
} from '@/domain/rules/wording'
import { acknowledgeChange } from '@/hooks/home'
import { go } from '@/lib/navigation'
import { dayOf, momentLabel, rangeLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

import { presenterOf } from './kinds'
import { ranks } from './presenter'
import type { DiaryAction, Spotlight } from './presenter'
import { moveAction } from './shared'

/** An item as it reads at one moment. */
export type Description = {
  icon: IconName
  /** The two lines of the time column. */
  margin: [string, string?]
  when: string
  detail: string
  /** The time before staff moved it. */
  formerTime: string | null
  tag: { label: string; warning: boolean } | null
  dimmed: boolean
  actions: DiaryAction[]
  /** The whole row, for a screen reader. */
  sentence: string
}

const NEAR_DAYS = 28

export function openItem(item: DiaryItem): void {
  const { open } = presenterOf(item)
  if (open) open(item)
  else go('DiaryItem', { kind: item.kind, id: item.id })
}

function whenOf({ timing, start, end }: DiaryItem, view: Viewpoint): string {
  if (timing === 'allDay') return `${dayOf(start, view)}, all day`
  return end ? rangeLabel({ start, end }, view) : momentLabel(start, view)
}

/** Under its own day's heading an item shows its times; anywhere else, its date first. */
function marginOf(item: DiaryItem, view: Viewpoint): Description['margin'] {
  const date = dateIn(item.start, view.timeZone)
  const time = item.timing === 'allDay' ? 'All day' : formatTime(item.start, view)
  if (sectionOf(item, view.now, view.timeZone) !== date) {
    const isNear = Math.abs(daysBetween(view.today, date)) < NEAR_DAYS
    return [
      isNear
        ? `${weekdayName(date).slice(0, 3)} ${dayOfMonth(date)}`
        : formatShortDate(date).slice(4),
      time
    ]
  }
  if (item.timing === 'allDay' || !item.end) return [time]
  // An end early next morning reads as such; a later one would pass for the same day's.
  const lastsADay = minutesBetween(item.start, item.end) >= MINUTES_PER_DAY
  return [
    time,
    lastsADay
      ? `to ${formatShortDate(dateIn(item.end, view.timeZone)).slice(4)}`
      : formatTime(item.end, view)
  ]
}

function formerTimeOf({ change, start }: DiaryItem, view: Viewpoint): string | null {
  if (change?.type !== 'moved') return null
  const isSameDay = dateIn(change.previousStart, view.timeZone) === dateIn(start, view.timeZone)
  return (isSameDay ? formatTime : momentLabel)(change.previousStart, view)
}

function tagOf(item: DiaryItem, view: Viewpoint): Description['tag'] {
  if (item.change) return { label: sentenceCase(item.change.type), warning: true }
  const phase = phaseOf(item, view.now)
  if (phase === 'overdue' && item.status !== 'in_progress')
    return { label: 'Overdue', warning: true }
  const isUnderWay = phase === 'now' && item.timing === 'timed' && item.end !== null
  const label = presenterOf(item).tag?.(item, view) ?? (isUnderWay ? 'Now' : null)
  return label ? { label, warning: false } : null
}

function actionsOf(item: DiaryItem, view: Viewpoint): DiaryAction[] {
  const { actions, pickAnotherTime } = presenterOf(item)
  const own = actions(item, view)
  if (!item.change) return own
  const ok: DiaryAction = {
    label: 'OK',
    icon: 'checkmark',
    inline: 'primary',
    run: () => acknowledgeChange(item)
  }
  if (!pickAnotherTime) return [ok, ...own]
  const another: DiaryAction = {
    ...moveAction(() => pickAnotherTime(item, view)),
    label: 'Pick another time',
    inline: 'secondary'
  }
  return [ok, another, ...own.filter(({ swipe }) => swipe !== another.swipe)]
}

export function describe(item: DiaryItem, view: Viewpoint): Description {
  const presenter = presenterOf(item)
  const when = whenOf(item, view)
  const detail = item.change?.reason ?? presenter.detail(item, view)
  const formerTime = formerTimeOf(item, view)
  const tag = tagOf(item, view)
  const status = formerTime ? `moved from ${formerTime}` : tag?.label
  return {
    icon: presenter.icon(item),
    margin: marginOf(item, view),
    when,
    detail,
    formerTime,
    tag,
    dimmed: !item.change && phaseOf(item, view.now) === 'past',
    actions: actionsOf(item, view),
    sentence: [item.title, when, status, detail.replaceAll(' · ', ', ')].filter(Boolean).join(', ')
  }
}

function changeSpotlight(item: DiaryItem, view: Viewpoint): Spotlight | null {
  if (!item.change) return null
  const { type, reason } = item.change
  return {
    rank: ranks.changed,
    eyebrow: `${sentenceCase(type)} by the desk`,
    title: item.title,
    detail: joinParts(momentLabel(item.start, view), reason),
    action: { label: 'Got it', run: () => acknowledgeChange(item) }
  }
}

/** The one thing that matters most now. */
export function pickSpotlight(
  items: DiaryItem[],
  view: Viewpoint
): (Spotlight & { item: DiaryItem }) | null {
  let best: (Spotlight & { item: DiaryItem }) | null = null
  for (const item of [...items].sort(byStart)) {
    const own = item.status === 'cancelled' ? null : presenterOf(item).spotlight?.(item, view)
    for (const claim of [own, changeSpotlight(item, view)]) {
      if (claim && claim.rank > (best?.rank ?? 0)) best = { ...claim, item }
    }
  }
  return best
}
