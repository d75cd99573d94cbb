import { outlined } from '@/constants/icons'
import type { Reservation } from '@/domain/contracts/reservations'
import { formatMoney, totalOf } from '@/domain/rules/money'
import { dateIn } from '@/domain/rules/time'
import { formatSeats, joinParts } from '@/domain/rules/wording'
import { cancelReservation, reserveNow } from '@/hooks/diaryCommands'
import { go } from '@/lib/navigation'

import type { Presenter } from '../presenter'
import { bookAgainAction, calendarAction, moveAction, timedSpotlight } from '../shared'

const detail = ({ seats, cateringItems, notes }: Reservation): string =>
  joinParts(formatSeats(seats), cateringItems.length > 0 && 'With catering') || notes

const move = ({ id }: Reservation): void => go('MoveReservation', { id })

export const reservationPresenter: Presenter<Reservation> = {
  icon: (item) => outlined(item.icon),
  detail,
  tag: (item) => (item.status === 'cancelled' ? 'Cancelled' : null),
  facts: (item, view) => [
    ['Seats', item.seats.join(', ')],
    ['Catering', item.cateringItems.map(({ qty, name }) => `${qty} × ${name}`).join('\n')],
    [
      'Charged to your household when it ends',
      item.status === 'confirmed' &&
        item.cateringItems.length > 0 &&
        formatMoney(totalOf(item.cateringItems), view)
    ],
    ['Your notes', item.notes],
    ['From the front desk', !item.change && item.staffReason]
  ],
  actions(item, view) {
    const again = bookAgainAction(item, view, {
      book: (slot) => reserveNow(item.amenityId, slot),
      pickAnother: () => go('Amenity', { id: item.amenityId, like: item.id })
    })
    if (item.status !== 'confirmed' || item.end <= view.now) return [again]

    return [
      moveAction(() => move(item)),
      calendarAction(item, view),
      again,
      {
        label: 'Cancel booking',
        icon: 'close-circle-outline',
        swipe: 'Cancel',
        danger: true,
        run: () => cancelReservation(item)
      }
    ]
  },
  spotlight: (item, view) => timedSpotlight(item, view, detail(item)),
  pickAnotherTime: (item, view) =>
    item.status === 'confirmed'
      ? move(item)
      : go('Amenity', {
          id: item.amenityId,
          like: item.id,
          date: dateIn(item.start, view.timeZone)
        })
}
