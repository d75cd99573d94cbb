import type { DiaryItem, Recommendation } from '@/domain/contracts/home'
import type { Diary } from '@/domain/rules/diary'
import type { PlainDate } from '@/domain/rules/time'
import { dayLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

import { offers } from './offers'

const LATER_ROWS = 8

/** One cell of Home's list, below the day strip. */
export type Line = { key: string } & (
  | { type: 'heading'; title: string; date?: PlainDate }
  | { type: 'item'; item: DiaryItem }
  | { type: 'freeDay'; date: PlainDate }
  | { type: 'nothing' }
  | { type: 'showAll'; count: number }
  | { type: 'recommendation'; recommendation: Recommendation }
)

/** `chosenDay` is the day last tapped in the strip, which is listed even if it is empty. */
export type Unfolded = { chosenDay: PlainDate | null; allLater: boolean }

const itemLines = (items: DiaryItem[]): Line[] =>
  items.map((item) => ({ key: item.id, type: 'item', item }))

function diaryLines(
  { days, later }: Diary<DiaryItem>,
  { chosenDay, allLater }: Unfolded,
  view: Viewpoint
): Line[] {
  const lines: Line[] = []
  for (const { date, items } of days) {
    if (items.length === 0 && date !== chosenDay) continue
    lines.push(
      { key: date, type: 'heading', title: dayLabel(date, view), date },
      ...itemLines(items)
    )
    if (items.length === 0) lines.push({ key: 'free', type: 'freeDay', date })
  }
  if (later.length > 0)
    lines.push(
      { key: 'later', type: 'heading', title: 'Later' },
      ...itemLines(allLater ? later : later.slice(0, LATER_ROWS))
    )
  if (later.length > LATER_ROWS && !allLater)
    lines.push({ key: 'all', type: 'showAll', count: later.length })
  return lines.length > 0 ? lines : [{ key: 'nothing', type: 'nothing' }]
}

function recommendationLines(all: Recommendation[], { now }: Viewpoint): Line[] {
  // A cached one may have passed, and a newer server may send a type that this app cannot book.
  const usable = all.filter(({ refType, slot }) => refType in offers && (!slot || slot.start > now))
  if (usable.length === 0) return []
  const title = usable.every(({ basis }) => basis === 'popular')
    ? 'Popular in the building'
    : 'For you'
  return [
    { key: 'suggested', type: 'heading', title },
    ...usable.map((recommendation): Line => ({
      key: recommendation.refId,
      type: 'recommendation',
      recommendation
    }))
  ]
}

export const homeLines = (
  diary: Diary<DiaryItem>,
  recommendations: Recommendation[],
  unfolded: Unfolded,
  view: Viewpoint
): Line[] => [...diaryLines(diary, unfolded, view), ...recommendationLines(recommendations, view)]
