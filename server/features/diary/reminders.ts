import { inArray, lte } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'

import type { DiaryItemBase } from '@/domain/contracts/diaryItem'
import { addMinutes } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'
import { formatTime } from '@/domain/rules/wording'
import { transaction } from '@/server/core/context'
import type { Context } from '@/server/core/context'
import { notify } from '@/server/features/notifications/service'

import type { DiarySource } from './source'
import { linkTo } from './subject'
import type { Subject } from './subject'

const REMINDER_MINUTES = 60

/** When to remind of a booking; never, if it is made closer to its start than that. */
export function reminderTime(ctx: Context, start: Instant): Instant | null {
  const remindAt = addMinutes(start, -REMINDER_MINUTES)
  return remindAt > ctx.now ? remindAt : null
}

async function remind(ctx: Context, item: Subject): Promise<void> {
  if (item.start <= ctx.now) return
  await notify(
    ctx,
    { user: item.userId },
    {
      topic: 'reminders',
      title: `${item.title} at ${formatTime(item.start, ctx.building)}`,
      body: 'It starts within the hour.',
      link: linkTo(item)
    }
  )
}

/** Sends those that are due. Their times are cleared in the same transaction, so each goes once. */
export const sendReminders = (
  ctx: Context,
  table: PgTable & Record<'id' | 'remindAt', PgColumn>,
  diary: DiarySource<DiaryItemBase & Subject>
): Promise<void> =>
  transaction(ctx, async (ctx) => {
    const due = await ctx.db
      .update(table)
      .set({ remindAt: null })
      .where(lte(table.remindAt, ctx.now))
      .returning({ id: table.id })
    const ids = due.map(({ id }) => id)
    if (ids.length === 0) return
    for (const item of await diary.select(ctx, inArray(table.id, ids))) await remind(ctx, item)
  })
