import { and, eq } from 'drizzle-orm'

import { parcels } from '@/db/schema/parcels'
import { only } from '@/db/sql'
import type { ExpectedParcelInput, Parcel } from '@/domain/contracts/parcels'
import type { ParcelHandling } from '@/domain/contracts/vocabulary'
import { BOOKING_HORIZON_DAYS, isWithinHorizon } from '@/domain/rules/slots'
import { dateIn, dayRange } from '@/domain/rules/time'
import type { Context, HouseholdContext } from '@/server/core/context'
import { enforce, Refusal } from '@/server/core/refusal'

import { announce, changeParcel, lockParcels } from './changes'
import type { ParcelRow } from './changes'
import { parcelDiary } from './diary'

const lockOwn = (ctx: HouseholdContext, ids: string[]): Promise<ParcelRow[]> =>
  lockParcels(ctx, ids, eq(parcels.householdId, ctx.actor.householdId))

export async function expectParcel(
  ctx: HouseholdContext,
  input: ExpectedParcelInput
): Promise<Parcel> {
  const { timeZone } = ctx.building
  enforce(
    input.expectedOn < dateIn(ctx.now, timeZone) && 'That day has already passed.',
    'expectedOn'
  )
  enforce(
    !isWithinHorizon(input.expectedOn, ctx.now, timeZone) &&
      `Choose a day within ${BOOKING_HORIZON_DAYS} days.`,
    'expectedOn'
  )
  const row = only(
    await ctx.db
      .insert(parcels)
      .values({
        ...input,
        ...dayRange(input.expectedOn, timeZone),
        householdId: ctx.actor.householdId,
        status: 'expected',
        updatedAt: ctx.now
      })
      .returning()
  )
  announce(ctx, row)
  return parcelDiary.read(ctx, row.id)
}

export async function stopExpecting(ctx: HouseholdContext, id: string): Promise<void> {
  const row = only(await lockOwn(ctx, [id]))
  if (row.status !== 'expected') throw new Refusal('conflict', 'This parcel has already arrived.')
  await ctx.db.delete(parcels).where(eq(parcels.id, id))
  announce(ctx, row)
}

export async function requestHandling(
  ctx: HouseholdContext,
  ids: string[],
  handling: ParcelHandling
): Promise<Parcel[]> {
  const changed: Parcel[] = []
  for (const row of await lockOwn(ctx, ids)) {
    if (row.collectedAt)
      throw new Refusal('conflict', `The ${row.carrier} parcel has already left the desk.`)
    const isTask = row.status === 'at_desk' && handling !== 'none'
    changed.push(
      await changeParcel(
        ctx,
        row,
        row.handling === handling ? {} : { handling, handlingStatus: isTask ? 'requested' : null }
      )
    )
  }
  return changed
}

/** After a move-out parcels wait at the desk for their owner; none may go up to the next household's door. */
export async function settleParcels(ctx: Context, household: { id: string }): Promise<void> {
  const isTheirs = eq(parcels.householdId, household.id)
  await ctx.db.delete(parcels).where(and(isTheirs, eq(parcels.status, 'expected')))
  await ctx.db
    .update(parcels)
    .set({ handling: 'none', handlingStatus: null, updatedAt: ctx.now })
    .where(and(isTheirs, eq(parcels.status, 'at_desk'), eq(parcels.handling, 'deliver')))
}
