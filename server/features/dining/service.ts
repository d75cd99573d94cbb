import { eq } from 'drizzle-orm'

import { orders, venues } from '@/db/schema/dining'
import { only } from '@/db/sql'
import type { Order, OrderInput, OrderLine } from '@/domain/contracts/dining'
import type { Menu } from '@/domain/contracts/venues'
import { dietWarning } from '@/domain/rules/menu'
import { formatMoney, totalOf } from '@/domain/rules/money'
import {
  awaitsPayment,
  feeFor,
  mainDishOf,
  nextOrderStatuses,
  orderTimeProblem,
  orderTitle,
  PAY_WITHIN_MINUTES,
  progressOf,
  soonestTime
} from '@/domain/rules/orders'
import type { OrderStatus } from '@/domain/rules/orders'
import { addMinutes } from '@/domain/rules/time'
import type { ActorContext, HouseholdContext } from '@/server/core/context'
import { enforce, found, Refusal } from '@/server/core/refusal'
import { staffReason } from '@/server/features/diary/service'
import { rescore } from '@/server/features/recommendations/service'

import { announce, billHousehold, cancelAndRecord, changeOrder, lockVisible, tell } from './changes'
import type { OrderRow } from './changes'
import { orderDiary } from './diary'
import { cardProcessor, enforceMayChargeUnit } from './payment'
import { dishSuggestions } from './suggestions'
import { readMenu } from './venues'

function priceLine(
  ctx: HouseholdContext,
  menu: Menu,
  { itemId, qty, despiteDiet }: OrderInput['lines'][number]
): OrderLine {
  const dish = found(
    menu.dishes.find(({ id }) => id === itemId),
    'dish'
  )
  if (!dish.available) throw new Refusal('sold_out', `${dish.name} is sold out.`, 'lines')
  const warning = !despiteDiet && dietWarning(dish, ctx.actor.dietaryTags)
  if (warning) throw new Refusal('diet_clash', warning, 'lines')
  return { itemId, name: dish.name, price: dish.price, qty }
}

function paymentAtFirst(
  ctx: HouseholdContext,
  payWith: OrderInput['payWith'],
  total: number
): Pick<OrderRow, 'payment' | 'payBy'> {
  if (payWith === 'unit') {
    enforceMayChargeUnit(ctx)
    return { payment: 'unit_charge', payBy: null }
  }
  cardProcessor(ctx)
  return total === 0
    ? { payment: 'paid', payBy: null }
    : { payment: 'card_pending', payBy: addMinutes(ctx.now, PAY_WITHIN_MINUTES) }
}

export async function placeOrder(ctx: HouseholdContext, input: OrderInput): Promise<Order> {
  const { venueId, mode, notes, expectedTotal } = input
  // Keeps the venue from being retired, or its menu changed, under this order.
  await ctx.db.select({ id: venues.id }).from(venues).where(eq(venues.id, venueId)).for('share')
  const menu = await readMenu(ctx, venueId)
  enforce(!menu.active && `${menu.name} no longer takes orders.`, 'venueId')
  const lines = input.lines.map((line) => priceLine(ctx, menu, line))
  const deliveryFee = feeFor(mode, menu)
  const total = totalOf(lines, deliveryFee)
  const payment = paymentAtFirst(ctx, input.payWith, total)
  enforce(orderTimeProblem(menu, input.forTime, ctx.now, ctx.building), 'forTime')
  if (expectedTotal !== undefined && expectedTotal !== total)
    throw new Refusal(
      'conflict',
      `The prices have changed: the total is now ${formatMoney(total, ctx.building)}.`,
      'expectedTotal'
    )

  const forTime = input.forTime ?? soonestTime(ctx.now)
  const row = only(
    await ctx.db
      .insert(orders)
      .values({
        ...payment,
        venueId,
        mode,
        notes,
        forTime,
        lines,
        deliveryFee,
        total,
        userId: ctx.actor.id,
        householdId: ctx.actor.householdId,
        venueName: menu.name,
        title: orderTitle(mode, forTime, ctx.building.timeZone),
        mainItemId: mainDishOf(lines).itemId,
        status: 'placed'
      })
      .returning()
  )
  if (row.payment === 'unit_charge') await billHousehold(ctx, row, 'charge')
  await rescore(ctx, dishSuggestions, row.userId, row.mainItemId)
  announce(ctx, row)
  return orderDiary.read(ctx, row.id)
}

const standing = (row: OrderRow): string => `This order is ${progressOf(row)}`

export async function advanceOrder(
  ctx: ActorContext,
  id: string,
  status: OrderStatus
): Promise<Order> {
  const row = await lockVisible(ctx, id)
  if (awaitsPayment(row)) throw new Refusal('conflict', 'This order has not been paid.')
  if (!nextOrderStatuses[row.status].includes(status))
    throw new Refusal('conflict', `${standing(row)}.`)
  const changed = await changeOrder(ctx, row, { status })
  // Someone who has just been handed their food needs no notice of it.
  if (status !== 'delivered' || row.mode === 'delivery')
    await tell(ctx, changed, `Your order is ${progressOf(changed)}`, row.venueName)
  return orderDiary.read(ctx, id)
}

/** Residents can cancel until the kitchen starts; staff, with a reason, until it is handed over. */
export async function cancelOrder(
  ctx: ActorContext,
  id: string,
  givenReason?: string
): Promise<Order> {
  const row = await lockVisible(ctx, id)
  const reason = staffReason(ctx, givenReason)
  if (row.status !== 'cancelled') {
    const isTooLate = reason === null ? row.status !== 'placed' : row.status === 'delivered'
    if (isTooLate) throw new Refusal('conflict', `${standing(row)}, so it cannot be cancelled.`)
    await cancelAndRecord(ctx, row, reason)
  }
  return orderDiary.read(ctx, id)
}
