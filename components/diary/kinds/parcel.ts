import type { IconName } from '@/constants/icons'
import type { Parcel } from '@/domain/contracts/parcels'
import { handlingLabels } from '@/domain/contracts/vocabulary'
import type { ParcelHandling } from '@/domain/contracts/vocabulary'
import { joinParts } from '@/domain/rules/wording'
import { requestHandling, stopExpecting } from '@/hooks/diaryCommands'
import { momentLabel } from '@/utils/when'

import type { DiaryAction, Presenter } from '../presenter'

export const handlingChoices = ['hold', 'deliver', 'fridge'] as const

const handlingIcons: Record<ParcelHandling, IconName> = {
  none: 'arrow-undo-outline',
  hold: 'pause-circle-outline',
  deliver: 'walk-outline',
  fridge: 'snow-outline'
}
const handled = { hold: 'On hold', deliver: 'Left at your door', fridge: 'In the fridge' }
const statusLabels = {
  expected: null,
  at_desk: 'At the desk',
  delivered: 'Delivered',
  collected: 'Collected'
}

/** "Refrigerate: requested", and then "In the fridge". */
export function handlingLine({ handling, handlingStatus, status }: Parcel): string {
  if (handling === 'none' || status === 'collected') return ''
  if (handlingStatus === 'done') return handled[handling]
  return handlingStatus === 'requested'
    ? `${handlingLabels[handling]}: requested`
    : handlingLabels[handling]
}

export const parcelPresenter: Presenter<Parcel> = {
  icon: () => 'cube-outline',
  detail: (item) =>
    joinParts(
      item.status === 'expected' && item.carrier,
      handlingLine(item),
      item.collectedBy && `Collected by ${item.collectedBy}`
    ),
  tag: (item) => statusLabels[item.status],
  facts: (item, view) => [
    ['Carrier', item.carrier],
    ['Addressed to', item.addressee],
    ['Shelf', item.status === 'at_desk' && item.shelf],
    ['Handling', handlingLine(item)],
    ['Instructions', item.instructions],
    [
      item.collectedBy ? `Collected by ${item.collectedBy}` : 'Delivered',
      item.collectedAt && momentLabel(item.collectedAt, view)
    ]
  ],
  photo: (item) => item.photoUrl,
  actions(item) {
    if (!item.open) return []
    const ask = (handling: ParcelHandling, label = handlingLabels[handling]): DiaryAction => ({
      label,
      icon: handlingIcons[handling],
      run: () => requestHandling([item], handling)
    })
    const actions = handlingChoices
      .filter((handling) => handling !== item.handling)
      .map((handling) => ask(handling))
    if (item.handling !== 'none' && item.handlingStatus !== 'done')
      actions.push(ask('none', 'Withdraw the request'))
    if (item.status === 'expected')
      actions.push({
        label: 'No longer expected',
        icon: 'close-circle-outline',
        swipe: 'Remove',
        danger: true,
        run: () => stopExpecting(item)
      })
    return actions
  }
}
