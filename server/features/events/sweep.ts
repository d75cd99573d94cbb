import { and, eq, lte, sql } from 'drizzle-orm'

import { eventBookings, events, invites } from '@/db/schema/events'
import { transaction } from '@/server/core/context'
import type { Context } from '@/server/core/context'
import { diaryChanged, sendReminders } from '@/server/features/diary/service'
import { forgetScores } from '@/server/features/recommendations/service'

import { eventDiary } from './diary'

/** Drops what Home would otherwise go on reading for an event that is over or cancelled. */
export async function retireEvent(ctx: Context, id: string): Promise<void> {
  const lapsed = await ctx.db
    .update(invites)
    .set({ state: 'lapsed' })
    .where(and(eq(invites.eventId, id), eq(invites.state, 'sent')))
    .returning()
  for (const { toUserId } of lapsed) diaryChanged(ctx, toUserId)
  await forgetScores(ctx, id)
}

async function retireEnded(ctx: Context): Promise<void> {
  const ended = await ctx.db
    .update(events)
    .set({ current: false })
    .where(and(sql`${events.current}`, lte(events.end, ctx.now)))
    .returning({ id: events.id })
  for (const { id } of ended) await retireEvent(ctx, id)
}

export async function sweepEvents(ctx: Context): Promise<void> {
  await sendReminders(ctx, eventBookings, eventDiary)
  await transaction(ctx, retireEnded)
}
