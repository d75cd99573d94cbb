import { addMinutes } from '@/domain/rules/time'
import type { Context } from '@/server/core/context'
import { enqueue } from '@/server/jobs/outbox'
import type { Job } from '@/server/jobs/outbox'

const LATE_CHARGE_MINUTES = 60

export const refundJob: Job<{ orderId: string }> = {
  name: 'refund order',
  // About a week of tries.
  maxAttempts: 180,
  async run(ctx, { orderId }) {
    const { cardPayments } = ctx.ports
    if (!cardPayments) throw new Error(`No card processor is set up to refund order ${orderId}.`)
    await cardPayments.refund(orderId)
  }
}

/** Gives back whatever the card was, or may have been, charged. */
export async function refundCard(
  ctx: Context,
  order: { id: string; payment: string; unansweredCharges: number }
): Promise<void> {
  const payload = { orderId: order.id }
  const inDoubt = order.unansweredCharges > 0
  if (order.payment === 'paid' || inDoubt) await enqueue(ctx, refundJob, [payload])
  // A charge with no answer can still go through after the first refund has found nothing.
  if (inDoubt) await enqueue(ctx, refundJob, [payload], addMinutes(ctx.now, LATE_CHARGE_MINUTES))
}
