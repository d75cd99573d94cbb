import { outlined } from '@/constants/icons'
import type { EventBooking, Invite } from '@/domain/contracts/eventBookings'
import { closedProblem, eventIcons } from '@/domain/rules/events'
import { countOf, joinParts } from '@/domain/rules/wording'
import { acceptInvite, changeSpots, declineInvite } from '@/hooks/events'
import { go } from '@/lib/navigation'

import type { DiaryAction, Presenter } from '../presenter'
import { calendarAction, timedSpotlight } from '../shared'

const aboutAction = ({ eventId }: EventBooking | Invite): DiaryAction => ({
  label: 'About the event',
  icon: 'information-circle-outline',
  run: () => go('Event', { id: eventId })
})

const detail = ({ place, spots }: EventBooking): string =>
  joinParts(place, spots > 1 && countOf(spots, 'spot'))

export const eventPresenter: Presenter<EventBooking> = {
  icon: (item) => outlined(eventIcons[item.eventKind]),
  detail,
  tag: (item) => (item.status === 'cancelled' ? 'Cancelled' : null),
  facts: (item) => [
    ['Where', item.place],
    ['Spots', String(item.spots)],
    ['From the front desk', !item.change && item.cancelReason]
  ],
  actions(item, view) {
    if (item.status === 'cancelled' || closedProblem(item, view.now)) return [aboutAction(item)]
    return [
      {
        label: 'Invite neighbours',
        icon: 'person-add-outline',
        swipe: 'Invite',
        run: () => go('InviteToEvent', { id: item.eventId })
      },
      calendarAction(item, view),
      aboutAction(item),
      {
        label: 'Cancel booking',
        icon: 'close-circle-outline',
        swipe: 'Cancel',
        danger: true,
        run: () => changeSpots(item.eventId, { from: item.spots, to: 0 })
      }
    ]
  },
  spotlight: (item, view) => timedSpotlight(item, view, detail(item))
}

const inviteTags = {
  sent: 'Invited',
  accepted: 'Accepted',
  declined: 'Declined',
  lapsed: 'Unanswered'
}

export const invitePresenter: Presenter<Invite> = {
  icon: () => 'mail-outline',
  detail: (item) => `From ${item.fromName}`,
  tag: (item) => (item.cancelReason === null ? inviteTags[item.status] : 'Cancelled'),
  facts: (item) => [
    ['Invited by', item.fromName],
    ['Where', item.place],
    ['From the front desk', item.cancelReason]
  ],
  actions(item, view) {
    if (closedProblem(item, view.now)) return [aboutAction(item)]
    const accept: DiaryAction = {
      label: 'Accept',
      icon: 'checkmark',
      inline: 'primary',
      run: () => acceptInvite(item)
    }
    const decline: DiaryAction = {
      label: 'Decline',
      icon: 'close',
      inline: 'secondary',
      run: () => declineInvite(item)
    }
    const calendar = calendarAction(item, view)
    const byStatus = {
      sent: [accept, decline, calendar],
      accepted: [calendar],
      declined: [accept],
      lapsed: []
    }
    return [...byStatus[item.status], aboutAction(item)]
  }
}
