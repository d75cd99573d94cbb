import type { DiaryItem, DiaryKind } from '@/domain/contracts/home'
import { sentenceCase } from '@/domain/rules/wording'

import type { Presenter } from '../presenter'

import { conciergePresenter } from './concierge'
import { eventPresenter, invitePresenter } from './event'
import { orderPresenter } from './order'
import { parcelPresenter } from './parcel'
import { passPresenter } from './pass'
import { requestPresenter } from './request'
import { reservationPresenter } from './reservation'
import { valetPresenter } from './valet'

const presenters: { [Kind in DiaryKind]: Presenter<Extract<DiaryItem, { kind: Kind }>> } = {
  reservation: reservationPresenter,
  request: requestPresenter,
  parcel: parcelPresenter,
  pass: passPresenter,
  valet: valetPresenter,
  order: orderPresenter,
  event: eventPresenter,
  invite: invitePresenter,
  concierge: conciergePresenter
}

/** For a kind that a newer server knows and this app does not. */
const plainPresenter: Presenter<DiaryItem> = {
  icon: () => 'ellipse-outline',
  detail: (item) => sentenceCase(item.status),
  facts: () => [],
  actions: () => []
}

export const presenterOf = (item: DiaryItem): Presenter<DiaryItem> =>
  (presenters[item.kind] as Presenter<DiaryItem> | undefined) ?? plainPresenter
