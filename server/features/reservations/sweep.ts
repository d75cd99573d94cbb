import { and, inArray, lte, sql } from 'drizzle-orm'

import { reservations } from '@/db/schema/reservations'
import { totalOf } from '@/domain/rules/money'
import { transaction } from '@/server/core/context'
import type { Context } from '@/server/core/context'
import { remind } from '@/server/features/diary/service'
import { chargeHousehold } from '@/server/features/people/service'

import { reservationDiary } from './diary'

async function sendReminders(ctx: Context): Promise<void> {
  const due = await ctx.db
    .update(reservations)
    .set({ remindAt: null })
    .where(lte(reservations.remindAt, ctx.now))
    .returning({ id: reservations.id })
  if (due.length === 0) return
  for (const item of await reservationDiary.select(
    ctx,
    inArray(
      reservations.id,
      due.map(({ id }) => id)
    )
  ))
    await remind(ctx, item)
}

async function chargeCatering(ctx: Context): Promise<void> {
  const ended = await ctx.db
    .update(reservations)
    .set({ cateringDue: false })
    .where(and(sql`${reservations.cateringDue}`, lte(reservations.end, ctx.now)))
    .returning()
  for (const { id, householdId, userId, cateringItems } of ended) {
    const { title } = await reservationDiary.read(ctx, id)
    await chargeHousehold(ctx, {
      householdId,
      userId,
      description: `Catering: ${title}`,
      amount: totalOf(cateringItems),
      reference: `catering ${id}`
    })
  }
}

export async function sweepReservations(ctx: Context): Promise<void> {
  await transaction(ctx, sendReminders)
  await transaction(ctx, chargeCatering)
}
