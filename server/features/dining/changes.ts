import { and, eq } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { orders } from '@/db/schema/dining'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { found } from '@/server/core/refusal'
import { diaryChanged, linkTo, recordChange } from '@/server/features/diary/service'
import { notify } from '@/server/features/notifications/service'
import { chargeHousehold } from '@/server/features/people/service'
import { rescore } from '@/server/features/recommendations/service'

import { refundCard } from './refunds'
import { dishSuggestions } from './suggestions'

export type OrderRow = typeof orders.$inferSelect

export const lockOrders = (ctx: Context, where: SQL | undefined): Promise<OrderRow[]> =>
  ctx.db.select().from(orders).where(where).orderBy(orders.id).for('update')

/** The caller's own order; for staff, anyone's. */
export async function lockVisible(ctx: ActorContext, id: string): Promise<OrderRow> {
  const own = ctx.actor.role === 'staff' ? undefined : eq(orders.userId, ctx.actor.id)
  return found((await lockOrders(ctx, and(eq(orders.id, id), own)))[0], 'order')
}

export function announce(ctx: Context, { id, status, userId }: OrderRow): void {
  publish(ctx, { user: userId }, { type: 'order.status', id, status })
  diaryChanged(ctx, userId)
}

export async function changeOrder(
  ctx: Context,
  row: OrderRow,
  values: Partial<OrderRow>
): Promise<OrderRow> {
  await ctx.db.update(orders).set(values).where(eq(orders.id, row.id))
  const changed = { ...row, ...values }
  announce(ctx, changed)
  return changed
}

export const tell = (ctx: Context, row: OrderRow, title: string, body: string): Promise<void> =>
  notify(
    ctx,
    { user: row.userId },
    { topic: 'orders', title, body, link: linkTo({ kind: 'order', id: row.id }) }
  )

export const billHousehold = (
  ctx: Context,
  { id, householdId, userId, venueName, total }: OrderRow,
  entry: 'charge' | 'refund'
): Promise<void> =>
  chargeHousehold(ctx, {
    householdId,
    userId,
    ...(entry === 'charge'
      ? { description: venueName, amount: total, reference: `order ${id}` }
      : { description: `Refund: ${venueName}`, amount: -total, reference: `order refund ${id}` })
  })

export async function cancelAndRefund(
  ctx: Context,
  row: OrderRow,
  cancelReason: string | null
): Promise<void> {
  await changeOrder(ctx, row, { status: 'cancelled', payBy: null, cancelReason })
  if (row.payment === 'unit_charge') await billHousehold(ctx, row, 'refund')
  else if (row.total > 0) await refundCard(ctx, row)
  await rescore(ctx, dishSuggestions, row.userId, row.mainItemId)
}

/** With a reason, the resident is told and the order stays on Home until they have seen it. */
export async function cancelAndRecord(
  ctx: Context,
  row: OrderRow,
  reason: string | null
): Promise<void> {
  await cancelAndRefund(ctx, row, reason)
  await recordChange(
    ctx,
    { ...row, kind: 'order', start: row.forTime },
    { type: 'cancelled', previousStart: row.forTime, reason }
  )
}

export async function cancelUnstartedOrders(
  ctx: Context,
  where: SQL,
  reason: string | null
): Promise<void> {
  for (const row of await lockOrders(ctx, and(where, eq(orders.status, 'placed'))))
    await cancelAndRecord(ctx, row, reason)
}
