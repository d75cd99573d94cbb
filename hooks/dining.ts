import type { Order, OrderInput, PaymentOptions } from '@/domain/contracts/dining'
import type { Menu, Venue } from '@/domain/contracts/venues'
import { request } from '@/lib/api/request'
import { command, reportFailure } from '@/lib/command'
import { confirm } from '@/lib/dialog'
import { go } from '@/lib/navigation'

import { addDish, answer, refillCart } from './cart'
import { readOnce, useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'

export const useVenues = (): PagedRead<Venue> =>
  useList('GET /venues', {}, { refreshOn: ['catalog.changed'] })

export const useMenu = (id: string): Read<Menu> =>
  useRead('GET /venues/:id', { params: { id } }, { refreshOn: ['catalog.changed'] })

export const useOrders = (): PagedRead<Order> =>
  useList('GET /orders', {}, { refreshOn: ['order.status'] })

export const usePaymentOptions = (): Read<PaymentOptions> => useRead('GET /payment-options', {})

export const placeOrder = (body: OrderInput): Promise<Order> => request('POST /orders', { body })

export async function cancelOrder({ id, title, payment }: Order): Promise<void> {
  const isPaid = payment === 'paid' || payment === 'unit_charge'
  const agreed = await confirm({
    title: 'Cancel this order?',
    message: isPaid ? 'You get a full refund.' : undefined,
    label: 'Cancel the order',
    closeLabel: 'Keep it',
    danger: true
  })
  if (agreed)
    await command(
      () => request('POST /orders/:id/cancel', { params: { id } }),
      () => ({ title: `${title} cancelled` })
    )
}

export const orderAgain = (order: Order): Promise<unknown> =>
  refillCart(order).then((filled) => filled && go('OrderFood'), reportFailure)

/** Opens the wizard with the dish in the cart. */
export async function orderDish(id: string): Promise<void> {
  const dish = await readOnce('GET /dishes/:id', { params: { id } }).catch(reportFailure)
  if (!dish || !(await addDish(dish))) return
  answer()
  go('OrderFood')
}
