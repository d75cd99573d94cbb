import type { Order } from '@/domain/contracts/dining'
import type { Dish, Venue } from '@/domain/contracts/venues'
import { progressOf } from '@/domain/rules/orders'
import { formatMoment, joinParts } from '@/domain/rules/wording'
import { fetchOpenOrders, setDishActive, setVenueActive } from '@/hooks/venues'
import { reportFailure } from '@/lib/command'
import { confirm } from '@/lib/dialog'
import { currentAccount } from '@/lib/session'

const lineOf = (order: Order): string =>
  joinParts(formatMoment(order.forTime, currentAccount().building), order.title, progressOf(order))

/** Shows the open orders that retiring affects, and what becomes of them. */
async function agreesToRetire(
  name: string,
  affected: ReturnType<typeof fetchOpenOrders>,
  consequence: string
): Promise<boolean> {
  const open = await affected.catch(reportFailure)
  if (!open) return false
  const orders =
    open.items.length === 0
      ? ['No open order is affected.']
      : [consequence, '', ...open.items.map(lineOf), ...(open.next ? ['and more'] : [])]
  return confirm({
    title: `Retire ${name}?`,
    message: `Its history is kept. ${orders.join('\n')}`,
    label: 'Retire',
    danger: true
  })
}

export async function retireVenue({ id, name }: Venue): Promise<void> {
  if (
    await agreesToRetire(
      name,
      fetchOpenOrders(id),
      'Of these open orders, those still only placed are cancelled and refunded:'
    )
  )
    await setVenueActive(id, false)
}

export async function retireDish({ id, venueId, name }: Dish): Promise<void> {
  if (
    await agreesToRetire(
      name,
      fetchOpenOrders(venueId, id),
      'These open orders have it, and stay as they are:'
    )
  )
    await setDishActive(id, false)
}
