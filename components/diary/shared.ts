import type { DiaryItemBase } from '@/domain/contracts/diaryItem'
import type { DiaryItem } from '@/domain/contracts/home'
import type { ServiceRequest } from '@/domain/contracts/requests'
import type { Reservation } from '@/domain/contracts/reservations'
import type { OfferedSlot } from '@/domain/contracts/slots'
import { phaseOf } from '@/domain/rules/diary'
import { formatMoney } from '@/domain/rules/money'
import { minutesBetween } from '@/domain/rules/time'
import { formatSeats, formatTime, joinParts } from '@/domain/rules/wording'
import { nextSlotLike, retireCancelled } from '@/hooks/diaryCommands'
import { hasCode } from '@/lib/api/errors'
import { reportFailure } from '@/lib/command'
import { addToCalendar } from '@/lib/device/calendar'
import { systemSettings } from '@/lib/device/settings'
import { choose, confirm } from '@/lib/dialog'
import { toast } from '@/lib/toast'
import { countdown, momentLabel, rangeLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

import { ranks } from './presenter'
import type { DiaryAction, Spotlight } from './presenter'

const IMMINENT_MINUTES = 60

/** "Now, until 11:00" while it lasts, and a countdown before. */
export function timedSpotlight(
  item: DiaryItemBase,
  view: Viewpoint,
  detail: string
): Spotlight | null {
  const phase = phaseOf(item, view.now)
  const { title } = item
  if (phase === 'now')
    return {
      rank: ranks.inProgress,
      eyebrow: item.end ? `Now, until ${formatTime(item.end, view)}` : 'Now',
      title,
      detail
    }
  if (phase !== 'upcoming') return null
  const rank =
    minutesBetween(view.now, item.start) <= IMMINENT_MINUTES ? ranks.imminent : ranks.next
  return {
    rank,
    eyebrow: joinParts('Next', countdown(item.start, view)),
    title,
    detail: joinParts(formatTime(item.start, view), detail)
  }
}

async function exportItem(item: DiaryItem, view: Viewpoint): Promise<void> {
  const outcome = await addToCalendar(item)
  if (outcome === 'added') toast({ title: 'Added to your calendar' })
  if (outcome !== 'denied') return
  const { open, directions } = systemSettings
  const message = `To add it yourself: ${item.title}, ${momentLabel(item.start, view)}. ${directions}`
  if (await confirm({ title: 'Calendar access is off', message, label: 'Open Settings' })) open?.()
}

export const calendarAction = (item: DiaryItem, view: Viewpoint): DiaryAction => ({
  label: 'Add to calendar',
  icon: 'calendar-outline',
  run: () => exportItem(item, view).catch(reportFailure)
})

export const moveAction = (run: () => void): DiaryAction => ({
  label: 'Move',
  icon: 'time-outline',
  swipe: 'Move',
  run
})

type Again = {
  /** What it costs now, which may not be what it cost then. */
  price?: () => Promise<number | undefined>
  /** Resolves with undefined if it failed. */
  book: (slot: OfferedSlot) => Promise<unknown>
  pickAnother: () => void
}

/** Offers the next free slot on the same weekday and time, with one Confirm. */
export function bookAgainAction(
  item: Reservation | ServiceRequest,
  view: Viewpoint,
  { price, book, pickAnother }: Again
): DiaryAction {
  async function offer(): Promise<void> {
    const [slot, amount] = await Promise.all([nextSlotLike(item), price?.()])
    const choice = await choose({
      title: `Book ${item.title} again`,
      message: joinParts(
        rangeLabel(slot, view),
        formatSeats(slot.seats),
        amount ? formatMoney(amount, view) : null
      ),
      choices: [
        { label: 'Pick another time', value: 'other', icon: 'time-outline' },
        { label: 'Confirm', value: 'book', tone: 'primary' }
      ]
    })
    if (choice === 'other') pickAnother()
    const made = choice === 'book' && (await book(slot))
    if (made && item.change?.type === 'cancelled') await retireCancelled(item)
  }
  return {
    label: 'Book again',
    icon: 'repeat-outline',
    swipe: phaseOf(item, view.now) === 'past' ? 'Again' : undefined,
    run: () =>
      offer().catch((error) =>
        hasCode(error, 'slot_taken') ? pickAnother() : reportFailure(error)
      )
  }
}
