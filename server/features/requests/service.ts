import { and, eq, inArray } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { sendAhead } from '@/db/pipeline'
import { series, serviceRequests } from '@/db/schema/requests'
import { only } from '@/db/sql'
import type { ServiceRequest } from '@/domain/contracts/requests'
import { isUnstarted, nextRequestStatuses } from '@/domain/rules/requestStatus'
import type { RequestStatus } from '@/domain/rules/requestStatus'
import { scopeCovers } from '@/domain/rules/series'
import type { CancelScope } from '@/domain/rules/series'
import { rangeFrom } from '@/domain/rules/slots'
import type { Instant } from '@/domain/rules/time'
import { formatMoment, sentenceCase } from '@/domain/rules/wording'
import type { ActorContext, Context, HouseholdContext } from '@/server/core/context'
import { enforce, Refusal } from '@/server/core/refusal'
import {
  diaryChanged,
  linkTo,
  recordChange,
  reminderTime,
  staffReason
} from '@/server/features/diary/service'
import { notify } from '@/server/features/notifications/service'
import { chargeHousehold } from '@/server/features/people/service'
import { rescore } from '@/server/features/recommendations/service'

import { lockService, slotRefusal } from './catalog'
import type { ServiceRow } from './catalog'
import { isOpenRequest, requestDiary } from './diary'
import { serviceSuggestions } from './suggestions'

type Row = typeof serviceRequests.$inferSelect
type Locked = { service: ServiceRow; row: Row }

async function lockRequest(
  ctx: Context,
  { id, serviceId }: Pick<Row, 'id' | 'serviceId'>
): Promise<Locked> {
  const service = await lockService(ctx, serviceId)
  return {
    service,
    row: only(await ctx.db.select().from(serviceRequests).where(eq(serviceRequests.id, id)))
  }
}

const lockVisible = async (ctx: ActorContext, id: string): Promise<Locked> =>
  lockRequest(ctx, await requestDiary.readVisible(ctx, id))

async function change(ctx: Context, row: Row, values: Partial<Row>): Promise<void> {
  const update = ctx.db.update(serviceRequests).set(values).where(eq(serviceRequests.id, row.id))
  await sendAhead(ctx.db, update.execute())
  await rescore(ctx, serviceSuggestions, row.userId, row.serviceId)
  diaryChanged(ctx, row.userId)
}

const readAll = (ctx: Context, ids: string[]): Promise<ServiceRequest[]> =>
  requestDiary.select(ctx, inArray(serviceRequests.id, ids))

const tooLate = (row: Row): string =>
  `This request is already ${sentenceCase(row.status).toLowerCase()}.`

export async function moveRequest(
  ctx: ActorContext,
  id: string,
  move: { slotStart: Instant; reason?: string }
): Promise<ServiceRequest> {
  const { service, row } = await lockVisible(ctx, id)
  const reason = staffReason(ctx, move.reason)
  enforce(!isUnstarted(row.status) && tooLate(row))
  const start = move.slotStart
  const refusal = await slotRefusal(ctx, service, start, id)
  if (refusal) throw refusal
  // Staff have yet to agree to a time that the resident picked.
  await change(ctx, row, {
    ...rangeFrom(start, service.durationMin),
    status: reason ? 'confirmed' : 'requested',
    staffReason: reason,
    remindAt: reminderTime(ctx, start)
  })
  await recordChange(
    ctx,
    { ...row, kind: 'request', title: service.name, start },
    { type: 'moved', previousStart: row.start, reason }
  )
  return requestDiary.read(ctx, id)
}

async function cancel(
  ctx: Context,
  { service, row }: Locked,
  { reason, restorable }: { reason: string | null; restorable: boolean }
): Promise<void> {
  await change(ctx, row, {
    status: 'cancelled',
    staffReason: reason,
    restoresTo: restorable ? row.status : null,
    remindAt: null
  })
  await recordChange(
    ctx,
    { ...row, kind: 'request', title: service.name },
    { type: 'cancelled', previousStart: row.start, reason }
  )
}

/** Names the request's date among its series' skipped ones; with no reason, takes it off again. */
async function markSkipped(
  ctx: Context,
  { seriesId, start }: Row,
  reason: string | null
): Promise<void> {
  if (!seriesId) return
  const isItsSeries = eq(series.id, seriesId)
  const skipped = only(await ctx.db.select().from(series).where(isItsSeries)).skipped.filter(
    ({ slotStart }) => slotStart !== start
  )
  if (reason) skipped.push({ slotStart: start, reason })
  skipped.sort((a, b) => a.slotStart.localeCompare(b.slotStart))
  await ctx.db.update(series).set({ skipped }).where(isItsSeries)
}

export async function cancelRequest(
  ctx: ActorContext,
  id: string,
  { scope, ...given }: { scope: CancelScope; reason?: string }
): Promise<ServiceRequest[]> {
  const { service, row: chosen } = await lockVisible(ctx, id)
  const reason = staffReason(ctx, given.reason)
  const canCancel = (row: Row): boolean =>
    isUnstarted(row.status) || (reason !== null && row.status === 'in_progress')
  const siblings = chosen.seriesId
    ? await ctx.db
        .select()
        .from(serviceRequests)
        .where(eq(serviceRequests.seriesId, chosen.seriesId))
    : [chosen]
  const rows = siblings.filter(
    (row) =>
      canCancel(row) &&
      (scope === 'one' || !row.seriesId
        ? row.id === id
        : scopeCovers(scope, chosen.start, row.start, ctx.now))
  )
  enforce(
    rows.length === 0 &&
      chosen.status !== 'cancelled' &&
      (scope === 'one' ? tooLate(chosen) : 'This series has no upcoming dates.')
  )
  for (const row of rows) await cancel(ctx, { service, row }, { reason, restorable: !reason })
  if (scope === 'one' && rows.length > 0)
    await markSkipped(ctx, chosen, reason ?? 'You skipped it.')
  return readAll(
    ctx,
    rows.map((row) => row.id)
  )
}

export async function restoreRequests(
  ctx: HouseholdContext,
  ids: string[]
): Promise<ServiceRequest[]> {
  for (const id of ids) {
    const { service, row } = await lockVisible(ctx, id)
    if (row.status !== 'cancelled') continue
    if (!row.restoresTo || row.householdId !== ctx.actor.householdId)
      throw new Refusal(
        'rule_broken',
        'This request cannot be brought back. Book it again instead.'
      )
    const refusal = await slotRefusal(ctx, service, row.start)
    if (refusal)
      throw new Refusal(
        refusal.code,
        `${formatMoment(row.start, ctx.building)}: ${refusal.message}`
      )
    await markSkipped(ctx, row, null)
    await change(ctx, row, {
      status: row.restoresTo,
      restoresTo: null,
      remindAt: reminderTime(ctx, row.start)
    })
  }
  return readAll(ctx, ids)
}

export async function advanceRequest(
  ctx: ActorContext,
  id: string,
  status: RequestStatus
): Promise<void> {
  const { service, row } = await lockVisible(ctx, id)
  if (!nextRequestStatuses[row.status].includes(status)) throw new Refusal('conflict', tooLate(row))
  await change(ctx, row, { status, remindAt: isUnstarted(status) ? undefined : null })
  const { userId, householdId } = row
  if (status === 'done')
    await chargeHousehold(ctx, {
      householdId,
      userId,
      description: service.name,
      amount: row.price,
      reference: `request ${id}`
    })
  await notify(
    ctx,
    { user: userId },
    {
      topic: 'bookings',
      title: `${service.name}: ${sentenceCase(status).toLowerCase()}`,
      body: formatMoment(row.start, ctx.building),
      link: linkTo({ kind: 'request', id })
    }
  )
}

/** Cancels the matching requests that nobody has started. With a reason, their residents are told. */
export async function cancelUnstartedRequests(
  ctx: Context,
  where: SQL,
  reason: string | null
): Promise<void> {
  for (const each of await ctx.db
    .select()
    .from(serviceRequests)
    .where(and(where, isOpenRequest))
    .orderBy(serviceRequests.serviceId)) {
    const locked = await lockRequest(ctx, each)
    if (isUnstarted(locked.row.status)) await cancel(ctx, locked, { reason, restorable: false })
  }
}
