import { and, eq } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { valetRequests } from '@/db/schema/valet'
import type { ValetInput, ValetRequest } from '@/domain/contracts/valet'
import { nextValetStatuses, valetTimeProblem } from '@/domain/rules/valet'
import type { ValetStatus } from '@/domain/rules/valet'
import { joinParts } from '@/domain/rules/wording'
import type { ActorContext, Context, HouseholdContext } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { enforce, found, Refusal } from '@/server/core/refusal'
import { diaryChanged, linkTo, recordChange, staffReason } from '@/server/features/diary/service'
import { notify } from '@/server/features/notifications/service'
import { entriesOf } from '@/server/features/people/service'

import { isOpenValetRequest, valetDiary } from './diary'

type Row = typeof valetRequests.$inferSelect

const noticeTitles: Partial<Record<ValetStatus, string>> = {
  retrieving: 'Your car is on its way',
  ready: 'Your car is ready'
}

const lockRequests = (ctx: Context, where: SQL | undefined): Promise<Row[]> =>
  ctx.db.select().from(valetRequests).where(where).orderBy(valetRequests.id).for('update')

async function lockVisible(ctx: ActorContext, id: string): Promise<Row> {
  await valetDiary.readVisible(ctx, id)
  return found((await lockRequests(ctx, eq(valetRequests.id, id)))[0], 'valet request')
}

/** The whole household hears, since it shares the vehicle. */
function announce(ctx: Context, { id, status, userId, householdId }: Row): Promise<ValetRequest> {
  publish(ctx, { household: householdId }, { type: 'valet.status', id, status })
  diaryChanged(ctx, userId)
  return valetDiary.read(ctx, id)
}

async function change(ctx: Context, row: Row, values: Partial<Row>): Promise<ValetRequest> {
  await ctx.db.update(valetRequests).set(values).where(eq(valetRequests.id, row.id))
  return announce(ctx, { ...row, ...values })
}

export async function callCar(
  ctx: HouseholdContext,
  { vehicleEntryId, pickupPoint, at = ctx.now }: ValetInput
): Promise<ValetRequest> {
  const { id: userId, householdId } = ctx.actor
  const vehicle = found(
    (await entriesOf(ctx, householdId, 'vehicle')).find(({ id }) => id === vehicleEntryId),
    'vehicle'
  )
  enforce(valetTimeProblem(at, ctx.now), 'at')
  const [row] = await ctx.db
    .insert(valetRequests)
    .values({
      userId,
      householdId,
      vehicleEntryId,
      pickupPoint,
      at,
      vehicleName: vehicle.name,
      plate: vehicle.details.plate,
      status: 'requested'
    })
    .onConflictDoNothing()
    .returning()
  if (!row)
    throw new Refusal('conflict', `${vehicle.name} has already been called.`, 'vehicleEntryId')
  return announce(ctx, row)
}

export async function advanceValetRequest(
  ctx: ActorContext,
  id: string,
  status: ValetStatus
): Promise<ValetRequest> {
  const row = await lockVisible(ctx, id)
  // The valet and the resident may both close it.
  if (row.status === status) return valetDiary.read(ctx, id)
  if (!nextValetStatuses[row.status].includes(status))
    throw new Refusal('conflict', `This request cannot go from ${row.status} to ${status}.`)
  const request = await change(ctx, row, {
    status,
    readyAt: status === 'ready' ? ctx.now : row.readyAt
  })
  const title = noticeTitles[status]
  if (title)
    await notify(
      ctx,
      { user: row.userId },
      {
        topic: 'valet',
        title,
        body: joinParts(row.vehicleName, row.pickupPoint),
        link: linkTo(request)
      }
    )
  return request
}

async function cancel(ctx: Context, row: Row, reason: string | null): Promise<void> {
  const request = await change(ctx, row, { status: 'cancelled', staffReason: reason })
  await recordChange(ctx, request, { type: 'cancelled', previousStart: row.at, reason })
  // The job leaves the queue, but someone is already out with the car.
  if (reason === null && row.status !== 'requested')
    await notify(ctx, 'staff', {
      topic: 'valet',
      title: `${row.vehicleName} is no longer needed`,
      body: joinParts(row.plate, row.pickupPoint),
      link: '/'
    })
}

export async function cancelValetRequest(
  ctx: ActorContext,
  id: string,
  givenReason?: string
): Promise<ValetRequest> {
  const row = await lockVisible(ctx, id)
  const reason = staffReason(ctx, givenReason)
  if (row.status === 'closed') throw new Refusal('conflict', 'This car has already been picked up.')
  if (row.status !== 'cancelled') await cancel(ctx, row, reason)
  return valetDiary.read(ctx, id)
}

export async function cancelOpenValetRequests(ctx: Context, where: SQL): Promise<void> {
  for (const row of await lockRequests(ctx, and(where, isOpenValetRequest)))
    await cancel(ctx, row, null)
}
