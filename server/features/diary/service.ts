import { sql } from 'drizzle-orm'

import { sendAhead } from '@/db/pipeline'
import { diaryChanges } from '@/db/schema/home'
import { prepared } from '@/db/sql'
import type { DiaryKind } from '@/domain/contracts/home'
import { addMinutes } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'
import { formatMoment, formatTime } from '@/domain/rules/wording'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { enforce } from '@/server/core/refusal'
import { notify } from '@/server/features/notifications/service'

export { changeFields, diarySource, viewer } from './source'

const REMINDER_MINUTES = 60

type Subject = { kind: DiaryKind; id: string; userId: string; title: string; start: Instant }

export const linkTo = ({ kind, id }: { kind: DiaryKind; id: string }): string =>
  `/diary/${kind}/${id}`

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

/** When to remind of a booking; never, if it is made closer to its start than that. */
export function reminderTime(ctx: Context, start: Instant): Instant | null {
  const remindAt = addMinutes(start, -REMINDER_MINUTES)
  return remindAt > ctx.now ? remindAt : null
}

/** Clear the item's reminder time in the same transaction, so that it is sent once. */
export async function remind(ctx: Context, item: Subject): Promise<void> {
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
