import type { ConciergeRequest } from '@/domain/contracts/concierge'
import { DESK } from '@/domain/rules/messages'
import { sentenceCase } from '@/domain/rules/wording'
import { cancelConciergeRequest } from '@/hooks/concierge'
import { go } from '@/lib/navigation'

import type { DiaryAction, Presenter } from '../presenter'
import { calendarAction, timedSpotlight } from '../shared'

const details = {
  requested: 'Asked of the concierge',
  confirmed: 'Booked by the concierge',
  cancelled: ''
}

const writeToDesk: DiaryAction = {
  label: 'Message the desk',
  icon: 'chatbubble-outline',
  run: () => go('Conversation', { peerId: DESK })
}

export const conciergePresenter: Presenter<ConciergeRequest> = {
  icon: () => 'ticket-outline',
  detail: (item) => details[item.status],
  tag: (item) => sentenceCase(item.status),
  facts: (item) => [
    ['Your notes', item.notes],
    ['From the front desk', !item.change && item.staffReason]
  ],
  actions(item, view) {
    const isBookedAhead = item.status === 'confirmed' && item.start > view.now
    if (!item.open && !isBookedAhead) return [writeToDesk]
    return [
      writeToDesk,
      ...(isBookedAhead ? [calendarAction(item, view)] : []),
      {
        label: 'Cancel request',
        icon: 'close-circle-outline',
        swipe: 'Cancel',
        danger: true,
        run: () => cancelConciergeRequest(item)
      }
    ]
  },
  spotlight: (item, view) =>
    item.status === 'confirmed' ? timedSpotlight(item, view, details.confirmed) : null,
  pickAnotherTime: ({ id, title }) => go('AskConcierge', { title, replaces: id })
}
