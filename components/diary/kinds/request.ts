import { outlined } from '@/constants/icons'
import type { ServiceRequest } from '@/domain/contracts/requests'
import { sectionOf } from '@/domain/rules/diary'
import { formatMoney } from '@/domain/rules/money'
import { isUnstarted } from '@/domain/rules/requestStatus'
import type { CancelScope } from '@/domain/rules/series'
import { dateIn } from '@/domain/rules/time'
import { formatShortDate, joinParts, sentenceCase } from '@/domain/rules/wording'
import { cancelRequest, currentPrice, requestNow } from '@/hooks/diaryCommands'
import { choose } from '@/lib/dialog'
import { go } from '@/lib/navigation'
import type { Viewpoint } from '@/utils/when'

import { ranks } from '../presenter'
import type { DiaryAction, Presenter } from '../presenter'
import { bookAgainAction, calendarAction, moveAction, timedSpotlight } from '../shared'

const shortDate = (instant: string, view: Viewpoint): string =>
  formatShortDate(dateIn(instant, view.timeZone))

function detail({ series, status, entryName, notes }: ServiceRequest, view: Viewpoint): string {
  if (!series) return entryName ?? notes
  const skipped = series.skipped.map(({ slotStart }) => shortDate(slotStart, view)).join(', ')
  return joinParts(
    sentenceCase(series.freq),
    status !== 'cancelled' && `${series.position} of ${series.count}`,
    skipped && `${skipped} skipped`
  )
}

const move = ({ id }: ServiceRequest): void => go('MoveRequest', { id })

async function cancelSeries(item: ServiceRequest): Promise<void> {
  const scope = await choose<CancelScope>({
    title: `Cancel ${item.title}`,
    message: 'Which dates? Those that are over stay as they are.',
    closeLabel: 'Keep them',
    choices: [
      { label: 'This one', value: 'one' },
      { label: 'This and later', value: 'later' },
      { label: 'All upcoming', value: 'all' }
    ]
  })
  if (scope) await cancelRequest(item, scope)
}

function seriesActions(
  { id, serviceId, series, status }: ServiceRequest,
  view: Viewpoint
): DiaryAction[] {
  if (!series || status === 'cancelled') return []
  const fills = series.skipped
    .filter(({ slotStart }) => dateIn(slotStart, view.timeZone) >= view.today)
    .map(({ slotStart }): DiaryAction => ({
      label: `Book ${shortDate(slotStart, view)}`,
      icon: 'add-circle-outline',
      run: () => go('Service', { id: serviceId, like: id, fills: slotStart })
    }))
  const renew: DiaryAction = {
    label: 'Renew',
    icon: 'refresh-outline',
    inline: 'secondary',
    run: () => go('Service', { id: serviceId, like: id, renew: 'yes' })
  }
  return series.position === series.count && !series.renewed ? [...fills, renew] : fills
}

function cancelActions(item: ServiceRequest): DiaryAction[] {
  const cancelOne = { danger: true, run: () => cancelRequest(item, 'one') }
  if (!item.series)
    return [
      { ...cancelOne, label: 'Cancel request', icon: 'close-circle-outline', swipe: 'Cancel' }
    ]
  return [
    { ...cancelOne, label: 'Skip this date', icon: 'play-skip-forward-outline', swipe: 'Skip' },
    {
      label: 'Cancel dates…',
      icon: 'close-circle-outline',
      danger: true,
      run: () => cancelSeries(item)
    }
  ]
}

export const requestPresenter: Presenter<ServiceRequest> = {
  icon: (item) => outlined(item.icon),
  detail,
  // A series that is only asked for would otherwise repeat the word down the whole of Later.
  tag: (item, view) =>
    item.series &&
    item.status === 'requested' &&
    sectionOf(item, view.now, view.timeZone) === 'later'
      ? null
      : sentenceCase(item.status),
  facts: (item, view) => [
    ['For', item.entryName],
    [
      'Repeats',
      item.series &&
        `${sentenceCase(item.series.freq)} until ${formatShortDate(item.series.until)} · ${item.series.count} booked`
    ],
    [
      'Skipped',
      item.series?.skipped
        .map(({ slotStart, reason }) => `${shortDate(slotStart, view)}: ${reason}`)
        .join('\n')
    ],
    [
      item.status === 'done' ? 'Charged to your household' : 'Charged to your household when done',
      item.price > 0 && item.status !== 'cancelled' && formatMoney(item.price, view)
    ],
    ['Your notes', item.notes],
    ['From the front desk', !item.change && item.staffReason]
  ],
  actions(item, view) {
    const { serviceId, notes, entryId } = item
    const again = bookAgainAction(item, view, {
      price: () => currentPrice(serviceId),
      book: ({ start }) =>
        requestNow({ serviceId, slotStart: start, notes, entryId: entryId ?? undefined }),
      pickAnother: () => go('Service', { id: serviceId, like: item.id })
    })
    if (!isUnstarted(item.status)) return [again, ...seriesActions(item, view)]

    return [
      moveAction(() => move(item)),
      calendarAction(item, view),
      ...(item.series ? seriesActions(item, view) : [again]),
      ...cancelActions(item)
    ]
  },
  spotlight: (item, view) =>
    item.status === 'in_progress'
      ? {
          rank: ranks.inProgress,
          eyebrow: 'Now',
          title: item.title,
          detail: joinParts('In progress', item.entryName)
        }
      : timedSpotlight(item, view, detail(item, view)),
  pickAnotherTime: (item, view) =>
    isUnstarted(item.status)
      ? move(item)
      : go('Service', {
          id: item.serviceId,
          like: item.id,
          fills: item.series ? item.start : undefined,
          date: dateIn(item.start, view.timeZone)
        })
}
