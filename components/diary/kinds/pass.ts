import { endedTag, isLive } from '@/components/doors/wording'
import type { Pass } from '@/domain/contracts/passes'
import { laterEnds, stateOf } from '@/domain/rules/grants'
import { minutesBetween } from '@/domain/rules/time'
import { formatTime, joinParts } from '@/domain/rules/wording'
import { extendPass, revokePass } from '@/hooks/passes'
import { choose, confirm } from '@/lib/dialog'
import { go } from '@/lib/navigation'
import { momentLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

import { ranks } from '../presenter'
import type { DiaryAction, Presenter } from '../presenter'
import { timedSpotlight } from '../shared'

const ARRIVAL_NEWS_MINUTES = 30

const doorsOf = ({ doorNames }: Pass): string => doorNames.join(', ')

async function offerExtension(pass: Pass, view: Viewpoint): Promise<void> {
  const to = await choose({
    title: 'Extend until',
    message: 'The code and the link stay the same.',
    choices: laterEnds(pass, view.now).map((end) => ({ label: momentLabel(end, view), value: end }))
  })
  if (to) await extendPass(pass, to)
}

async function offerRevoking(pass: Pass): Promise<void> {
  if (
    await confirm({
      title: `Revoke the pass for ${pass.guestName}?`,
      message: 'Its code stops working at once.',
      label: 'Revoke',
      danger: true
    })
  )
    await revokePass(pass)
}

export const passPresenter: Presenter<Pass> = {
  icon: () => 'person-outline',
  detail: doorsOf,
  tag(item, view) {
    const state = stateOf(item, view.now)
    return item.arrivedAt && state === 'active' ? 'Arrived' : (endedTag(state) ?? null)
  },
  facts: (item, view) => [
    ['Arrived', item.arrivedAt && momentLabel(item.arrivedAt, view)],
    ['Doors', doorsOf(item)],
    ['Entries', item.singleEntry ? 'One' : 'Any number'],
    ['Phone', item.guestPhone]
  ],
  actions(item, view) {
    const state = stateOf(item, view.now)
    const actions: DiaryAction[] = []
    if ((isLive(state) || state === 'expired') && laterEnds(item, view.now).length > 0)
      actions.push({
        label: 'Extend',
        icon: 'time-outline',
        swipe: 'Extend',
        run: () => offerExtension(item, view)
      })
    if (isLive(state))
      actions.push({
        label: 'Revoke pass',
        icon: 'close-circle-outline',
        swipe: 'Revoke',
        danger: true,
        run: () => offerRevoking(item)
      })
    return actions
  },
  spotlight(item, view) {
    const { arrivedAt } = item
    if (arrivedAt && minutesBetween(arrivedAt, view.now) < ARRIVAL_NEWS_MINUTES)
      return {
        rank: ranks.urgent,
        eyebrow: 'Now',
        title: `${item.guestName} has arrived`,
        detail: joinParts('Your guest', `since ${formatTime(arrivedAt, view)}`)
      }
    // One that is merely valid, perhaps for a week, would crowd out everything else.
    return stateOf(item, view.now) === 'early' ? timedSpotlight(item, view, '') : null
  },
  open: ({ id }) => go('Pass', { id })
}
