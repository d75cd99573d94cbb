import { and, lte, sql } from 'drizzle-orm'

import { reservations } from '@/db/schema/reservations'
import { totalOf } from '@/domain/rules/money'
import { transaction } from '@/server/core/context'
import type { Context } from '@/server/core/context'
import { sendReminders } from '@/server/features/diary/service'
import { chargeHousehold } from '@/server/features/people/service'

import { reservationDiary } from './diary'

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
  await sendReminders(ctx, reservations, reservationDiary)
  await transaction(ctx, chargeCatering)
}
