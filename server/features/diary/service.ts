import { and, eq, ne, sql } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'

import { sendAhead } from '@/db/pipeline'
import { diaryChanges } from '@/db/schema/home'
import { prepared } from '@/db/sql'
import type { Instant } from '@/domain/rules/time'
import { formatMoment } from '@/domain/rules/wording'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { enforce } from '@/server/core/refusal'
import { notify } from '@/server/features/notifications/service'

import { linkTo } from './subject'
import type { Subject } from './subject'

export { reminderTime, sendReminders } from './reminders'
export { changeFields, diarySource, readForViewer, viewer } from './source'
export { linkTo }

/** Refreshes the user's Home on every device, and the staff queue. */
export function diaryChanged(ctx: Context, userId: string): void {
  publish(ctx, { user: userId }, { type: 'diary.changed' })
  publish(ctx, 'staff', { type: 'queue.changed' })
}

/** The reason that staff must give for a change; null when residents change their own. */
export function staffReason({ actor }: ActorContext, reason: string | undefined): string | null {
  if (actor.role !== 'staff') return null
  enforce(!reason && 'Give the resident a reason.', 'reason')
  return reason ?? null
}

/**
 * Call after every move or cancellation, with the item as it now is. One with a staff reason is
 * shown and announced to the resident; their own settles any that was waiting.
 */
export async function recordChange(
  ctx: Context,
  item: Subject,
  {
    type,
    previousStart,
    reason
  }: { type: 'moved' | 'cancelled'; previousStart: Instant; reason: string | null }
): Promise<void> {
  if (reason === null) return acknowledgeChange(ctx, item.userId, item.id)
  // After two unseen moves, the time that the resident knows is still the first.
  await ctx.db
    .insert(diaryChanges)
    .values({ itemId: item.id, kind: item.kind, userId: item.userId, type, previousStart, reason })
    .onConflictDoUpdate({ target: diaryChanges.itemId, set: { type, reason } })
  const when = formatMoment(item.start, ctx.building)
  await notify(
    ctx,
    { user: item.userId },
    {
      topic: 'bookings',
      title: `${item.title} ${type}`,
      body: `${type === 'moved' ? 'Now' : 'It was'} ${when}. ${reason}`,
      link: linkTo(item)
    }
  )
  diaryChanged(ctx, item.userId)
}

const forgetChange = prepared(
  sql`delete from ${diaryChanges} where item_id = ${sql.placeholder('itemId')} and user_id = ${sql.placeholder('userId')}`
)

export async function acknowledgeChange(
  ctx: Context,
  userId: string,
  itemId: string
): Promise<void> {
  await sendAhead(ctx.db, forgetChange(ctx.db, { itemId, userId }))
  diaryChanged(ctx, userId)
}

type Noted = PgTable & Record<'userId' | 'notes', PgColumn>

/** Blanks what an erased account typed on its bookings, which the building keeps. */
export async function eraseNotes(ctx: Context, table: Noted, userId: string): Promise<void> {
  await ctx.db
    .update(table)
    .set({ notes: '' })
    .where(and(eq(table.userId, userId), ne(table.notes, '')))
}
