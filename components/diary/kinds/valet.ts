import type { ValetRequest } from '@/domain/contracts/valet'
import { minutesBetween } from '@/domain/rules/time'
import type { ValetStatus } from '@/domain/rules/valet'
import { joinParts } from '@/domain/rules/wording'
import { cancelCar, confirmPickup } from '@/hooks/valet'
import { go } from '@/lib/navigation'
import { pastLabel } from '@/utils/when'

import { ranks } from '../presenter'
import type { DiaryAction, Presenter } from '../presenter'
import { timedSpotlight } from '../shared'

const statusLabels: Record<ValetStatus, string> = {
  requested: 'Requested',
  retrieving: 'On its way',
  ready: 'Ready',
  closed: 'Picked up',
  cancelled: 'Cancelled'
}

const gotIt = (item: ValetRequest): DiaryAction => ({
  label: 'Got it',
  icon: 'checkmark',
  run: () => confirmPickup(item)
})

export const valetPresenter: Presenter<ValetRequest> = {
  icon: () => 'car-outline',
  detail: (item) => item.pickupPoint,
  tag: (item) => statusLabels[item.status],
  facts: (item, view) => [
    ['Vehicle', joinParts(item.vehicleName, item.plate)],
    ['Pickup point', item.pickupPoint],
    ['Ready since', item.status === 'ready' && item.readyAt && pastLabel(item.readyAt, view)],
    ['From the front desk', !item.change && item.staffReason]
  ],
  actions(item) {
    if (!item.open) return []
    const cancel: DiaryAction = {
      label: 'Cancel request',
      icon: 'close-circle-outline',
      swipe: 'Cancel',
      danger: true,
      run: () => cancelCar(item)
    }
    return item.status === 'ready' ? [gotIt(item), cancel] : [cancel]
  },
  spotlight(item, view) {
    const { status, pickupPoint, readyAt } = item
    if (status === 'ready')
      return {
        rank: ranks.urgent,
        eyebrow: 'Now',
        title: 'Your car is ready',
        detail: joinParts(pickupPoint, readyAt && `since ${pastLabel(readyAt, view)}`),
        action: gotIt(item)
      }
    // The app's clock ticks by the minute, so it can trail a request made for "now".
    if (status === 'requested' && minutesBetween(view.now, item.at) > 1)
      return timedSpotlight(item, view, pickupPoint)
    return {
      rank: ranks.inProgress,
      eyebrow: 'Now',
      title: status === 'retrieving' ? 'Your car is on its way' : 'Waiting for the valet',
      detail: joinParts(item.vehicleName, pickupPoint)
    }
  },
  pickAnotherTime: ({ id }) => go('CallCar', { replaces: id })
}
