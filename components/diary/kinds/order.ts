import type { Fact } from '@/components/common/Facts'
import type { Order } from '@/domain/contracts/dining'
import { formatMoney, totalOf } from '@/domain/rules/money'
import { awaitsPayment, progressOf } from '@/domain/rules/orders'
import { formatTime, joinParts, sentenceCase } from '@/domain/rules/wording'
import { cancelOrder, orderAgain } from '@/hooks/dining'
import { go } from '@/lib/navigation'
import type { Viewpoint } from '@/utils/when'

import { ranks } from '../presenter'
import type { DiaryAction, Presenter } from '../presenter'
import { timedSpotlight } from '../shared'

const detail = (order: Order, view: Viewpoint): string =>
  joinParts(order.venueName, formatMoney(order.total, view))

function statusOf(order: Order): string {
  if (!awaitsPayment(order)) return sentenceCase(progressOf(order))
  return order.payment === 'failed' ? 'Payment failed' : 'Payment needed'
}

function paymentOf({ status, payment, payBy, cardInDoubt }: Order, view: Viewpoint): string {
  const isCancelled = status === 'cancelled'
  if (payment === 'paid') return isCancelled ? 'Refunded to your card' : 'Paid by card'
  if (payment === 'unit_charge')
    return isCancelled ? 'Refunded to your unit' : 'Charged to your unit'
  if (payBy) return `Not paid yet. Pay by ${formatTime(payBy, view)}, or it is cancelled.`
  return cardInDoubt ? 'Anything taken from your card is refunded' : 'Not paid'
}

export const receiptOf = (order: Order, view: Viewpoint): Fact[] => [
  ['From', order.venueName],
  [
    'Items',
    order.lines
      .map((line) => joinParts(`${line.qty} × ${line.name}`, formatMoney(totalOf([line]), view)))
      .join('\n')
  ],
  ['Delivery fee', order.deliveryFee > 0 && formatMoney(order.deliveryFee, view)],
  ['Total', formatMoney(order.total, view)]
]

const pay = ({ id }: Order): DiaryAction => ({
  label: 'Pay',
  icon: 'card-outline',
  inline: 'primary',
  run: () => go('PayOrder', { id })
})

export const orderPresenter: Presenter<Order> = {
  icon: () => 'restaurant-outline',
  detail,
  tag: statusOf,
  facts: (order, view) => [
    ...receiptOf(order, view),
    ['Payment', paymentOf(order, view)],
    ['Your notes', order.notes],
    ['Why it was cancelled', !order.change && order.cancelReason]
  ],
  actions(order) {
    const again: DiaryAction = {
      label: 'Order again',
      icon: 'repeat-outline',
      swipe: order.open ? undefined : 'Again',
      run: () => orderAgain(order)
    }
    if (order.status !== 'placed') return [again]
    return [
      awaitsPayment(order) ? pay(order) : again,
      {
        label: 'Cancel order',
        icon: 'close-circle-outline',
        swipe: 'Cancel',
        danger: true,
        run: () => cancelOrder(order)
      }
    ]
  },
  spotlight(order, view) {
    if (order.payBy)
      return {
        rank: ranks.urgent,
        eyebrow: `Pay by ${formatTime(order.payBy, view)}`,
        title: statusOf(order),
        detail: detail(order, view),
        action: pay(order)
      }
    if (order.status === 'placed') return timedSpotlight(order, view, order.venueName)
    if (!order.open) return null
    return {
      // A car waiting at the kerb still comes first.
      rank: order.status === 'ready' ? ranks.urgent - 1 : ranks.inProgress,
      eyebrow: 'Now',
      title: `Your order is ${progressOf(order)}`,
      detail: joinParts(order.venueName, `for ${formatTime(order.forTime, view)}`)
    }
  }
}
