import { and, eq, isNull, lte, or } from 'drizzle-orm'

import { orders } from '@/db/schema/dining'
import { only } from '@/db/sql'
import type { Order, PaymentOptions, PaymentPage } from '@/domain/contracts/dining'
import { awaitsPayment, mayChargeUnit, PAY_WITHIN_MINUTES } from '@/domain/rules/orders'
import { addMinutes } from '@/domain/rules/time'
import { transaction } from '@/server/core/context'
import type { Context, HouseholdContext } from '@/server/core/context'
import { limitRate } from '@/server/core/rateLimit'
import { Refusal } from '@/server/core/refusal'
import type { CardPayments } from '@/server/ports/cardPayments'

import {
  billHousehold,
  cancelAndRefund,
  changeOrder,
  lockOrders,
  lockVisible,
  tell
} from './changes'
import type { OrderRow } from './changes'
import { orderDiary } from './diary'
import { refundCard } from './refunds'

/** Longer than the processor is ever waited for. */
const CHARGE_LEASE_MINUTES = 1
const CARD_TRIES = { max: 20, perMinutes: 10 }
const UNPAID = `It was not paid within ${PAY_WITHIN_MINUTES} minutes.`
/** Matches no screen: on a phone the browser session hands the token back, not the navigator. */
const PHONE_RETURN_URL = 'concierge://card-return'

type Outcome = 'paid' | 'failed' | 'unanswered'
type Once = <Result>(work: (ctx: HouseholdContext) => Promise<Result>) => Promise<Result>

export const paymentOptions = ({
  ports: { cardPayments },
  actor
}: HouseholdContext): PaymentOptions => ({
  card: !cardPayments ? 'none' : cardPayments.paymentPage ? 'page' : 'test',
  unit: mayChargeUnit(actor.role)
})

export function cardProcessor({ ports: { cardPayments } }: Context): CardPayments {
  if (!cardPayments)
    throw new Refusal('rule_broken', 'This building does not take cards.', 'payWith')
  return cardPayments
}

export function enforceMayChargeUnit({ actor }: HouseholdContext): void {
  if (!mayChargeUnit(actor.role))
    throw new Refusal('forbidden', 'Only a resident or a tenant can charge to the unit.', 'payWith')
}

/** False if it has been paid already. */
function needsPayment(
  ctx: Context,
  order: Pick<OrderRow, 'status' | 'payment' | 'payBy'>
): boolean {
  if (order.status === 'cancelled') throw new Refusal('conflict', 'This order has been cancelled.')
  if (order.payBy && order.payBy <= ctx.now)
    throw new Refusal('conflict', `${UNPAID} Order it again.`)
  return awaitsPayment(order)
}

function enforceNotCharging(ctx: Context, { chargingUntil }: OrderRow): void {
  if (chargingUntil && chargingUntil > ctx.now)
    throw new Refusal('conflict', 'A payment for this order is under way. Wait a moment.')
}

export async function paymentPageFor(
  ctx: HouseholdContext,
  id: string,
  returnTo: 'phone' | 'web',
  origin: string
): Promise<PaymentPage> {
  const order = await orderDiary.readVisible(ctx, id)
  const { paymentPage } = cardProcessor(ctx)
  if (!paymentPage) throw new Refusal('rule_broken', 'The demo takes only its test cards.')
  if (!needsPayment(ctx, order)) throw new Refusal('conflict', 'This order is already paid.')
  const returnUrl = returnTo === 'phone' ? PHONE_RETURN_URL : `${origin}/app/dining/pay/${id}`
  return { url: paymentPage({ orderId: id, amount: order.total, returnUrl }), returnUrl }
}

/** Counts the charge as unanswered before it is sent, so that a crash cannot hide it from a refund. */
async function startCharge(ctx: HouseholdContext, id: string): Promise<OrderRow | null> {
  const row = await lockVisible(ctx, id)
  if (!needsPayment(ctx, row)) return null
  enforceNotCharging(ctx, row)
  await limitRate(ctx, `card ${ctx.actor.id}`, CARD_TRIES)
  return changeOrder(ctx, row, {
    payment: 'card_pending',
    chargingUntil: addMinutes(ctx.now, CHARGE_LEASE_MINUTES),
    unansweredCharges: row.unansweredCharges + 1
  })
}

async function finishCharge(ctx: Context, started: OrderRow, outcome: Outcome): Promise<void> {
  const row = only(await lockOrders(ctx, eq(orders.id, started.id)))
  const values: Partial<OrderRow> = {
    // A later charge holds the lease if this one outlasted its own.
    chargingUntil: row.chargingUntil === started.chargingUntil ? null : row.chargingUntil,
    unansweredCharges: row.unansweredCharges - (outcome === 'unanswered' ? 0 : 1)
  }
  if (awaitsPayment(row) && outcome !== 'unanswered') values.payment = outcome
  if (values.payment === 'paid') values.payBy = null
  const changed = await changeOrder(ctx, row, values)
  const isUnwanted = row.status === 'cancelled' || row.payment === 'unit_charge'
  if (isUnwanted && outcome === 'paid') await refundCard(ctx, { ...changed, payment: 'paid' })
}

/** Call outside a transaction: none stays open while the processor is asked. */
export async function payByCard(
  ctx: HouseholdContext,
  id: string,
  token: string,
  once: Once
): Promise<Order> {
  const processor = cardProcessor(ctx)
  // Not `once`'s result, which a repeated request would get too and so charge again.
  const charges: OrderRow[] = []
  await once(async (ctx) => {
    const started = await startCharge(ctx, id)
    if (started) charges.push(started)
  })
  const [started] = charges
  if (started) {
    const outcome = await processor.charge(id, started.total, token).catch((error): Outcome => {
      ctx.runtime.log.warn({ err: error, orderId: id }, 'A card charge had no answer')
      return 'unanswered'
    })
    await transaction(ctx, (ctx) => finishCharge(ctx, started, outcome))
  }
  return orderDiary.read(ctx, id)
}

export async function chargeToUnit(ctx: HouseholdContext, id: string): Promise<Order> {
  const row = await lockVisible(ctx, id)
  enforceMayChargeUnit(ctx)
  if (needsPayment(ctx, row)) {
    enforceNotCharging(ctx, row)
    await changeOrder(ctx, row, { payment: 'unit_charge', payBy: null })
    await billHousehold(ctx, row, 'charge')
    await refundCard(ctx, row)
  }
  return orderDiary.read(ctx, id)
}

/** A charge that began in time is waited for. */
export async function cancelUnpaidOrders(ctx: Context): Promise<void> {
  const isIdle = or(isNull(orders.chargingUntil), lte(orders.chargingUntil, ctx.now))
  for (const row of await lockOrders(ctx, and(lte(orders.payBy, ctx.now), isIdle))) {
    await cancelAndRefund(ctx, row, UNPAID)
    await tell(ctx, row, `${row.title} cancelled`, UNPAID)
  }
}
