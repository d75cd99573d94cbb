import { and, eq, gt, or } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { conciergeRequests } from '@/db/schema/concierge'
import { only } from '@/db/sql'
import type { ConciergeInput, ConciergeRequest } from '@/domain/contracts/concierge'
import { DESK } from '@/domain/rules/messages'
import { BOOKING_HORIZON_DAYS, isWithinHorizon } from '@/domain/rules/slots'
import { dateIn, instantAt } from '@/domain/rules/time'
import { formatMoment } from '@/domain/rules/wording'
import type { ActorContext, Context, HouseholdContext } from '@/server/core/context'
import { limitRate } from '@/server/core/rateLimit'
import { enforce, Refusal } from '@/server/core/refusal'
import { diaryChanged, linkTo, recordChange, staffReason } from '@/server/features/diary/service'
import { sendMessage } from '@/server/features/messages/service'
import { notify } from '@/server/features/notifications/service'

import { conciergeDiary, isConfirmed, isRequested } from './diary'

type Row = typeof conciergeRequests.$inferSelect

const ASKING_RATE = { max: 60, perMinutes: 60 }

const summaryOf = (ctx: Context, { title, start }: Row): string =>
  `${title}, ${formatMoment(start, ctx.building)}`

const isAhead = (ctx: Context): SQL | undefined =>
  or(isRequested, and(isConfirmed, gt(conciergeRequests.start, ctx.now)))

const change = (ctx: Context, where: SQL | undefined, values: Partial<Row>): Promise<Row[]> =>
  ctx.db.update(conciergeRequests).set(values).where(where).returning()

export async function askToBook(
  ctx: HouseholdContext,
  { title, date, time, notes }: ConciergeInput
): Promise<ConciergeRequest> {
  const { actor, now } = ctx
  const { timeZone } = ctx.building
  const start = instantAt(date, Number(time.slice(0, 2)) * 60 + Number(time.slice(3)), timeZone)
  enforce(date < dateIn(now, timeZone) && 'That day has already passed.', 'date')
  enforce(start < now && 'That time has already passed.', 'time')
  enforce(
    !isWithinHorizon(date, now, timeZone) && `Choose a day within ${BOOKING_HORIZON_DAYS} days.`,
    'date'
  )
  await limitRate(ctx, `concierge ${actor.id}`, ASKING_RATE)
  const row = only(
    await ctx.db
      .insert(conciergeRequests)
      .values({
        userId: actor.id,
        householdId: actor.householdId,
        title,
        notes,
        start,
        status: 'requested'
      })
      .returning()
  )
  await sendMessage(ctx, actor, DESK, {
    body: `Please book: ${summaryOf(ctx, row)}\n${row.notes}`.trim()
  })
  diaryChanged(ctx, actor.id)
  return conciergeDiary.read(ctx, row.id)
}

export async function confirmAsk(ctx: Context, id: string): Promise<void> {
  const [row] = await change(ctx, and(eq(conciergeRequests.id, id), isRequested), {
    status: 'confirmed'
  })
  if (!row) throw new Refusal('conflict', 'This request has already been answered or cancelled.')
  await notify(
    ctx,
    { user: row.userId },
    {
      topic: 'bookings',
      title: 'The concierge has booked it',
      body: summaryOf(ctx, row),
      link: linkTo({ kind: 'concierge', id })
    }
  )
  diaryChanged(ctx, row.userId)
}

export async function cancelAsk(
  ctx: ActorContext,
  id: string,
  given?: string
): Promise<ConciergeRequest> {
  await conciergeDiary.readVisible(ctx, id)
  const reason = staffReason(ctx, given)
  const [row] = await change(ctx, and(eq(conciergeRequests.id, id), isAhead(ctx)), {
    status: 'cancelled',
    staffReason: reason
  })
  if (row) {
    await recordChange(
      ctx,
      { ...row, kind: 'concierge' },
      { type: 'cancelled', previousStart: row.start, reason }
    )
    // The desk may have a booking with someone else to undo.
    if (reason === null)
      await sendMessage(ctx, ctx.actor, DESK, { body: `Please cancel: ${summaryOf(ctx, row)}` })
  }
  const item = await conciergeDiary.read(ctx, id)
  if (item.status !== 'cancelled')
    throw new Refusal('conflict', 'This booking has already started.')
  return item
}

export async function cancelAsksOf(ctx: Context, userId: string): Promise<void> {
  await change(ctx, and(eq(conciergeRequests.userId, userId), isAhead(ctx)), {
    status: 'cancelled'
  })
  diaryChanged(ctx, userId)
}

export async function eraseAsksOf(ctx: Context, userId: string): Promise<void> {
  await change(ctx, eq(conciergeRequests.userId, userId), {
    title: 'Erased',
    notes: '',
    staffReason: null
  })
}
