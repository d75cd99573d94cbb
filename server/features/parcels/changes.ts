import { and, eq, inArray } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { parcels } from '@/db/schema/parcels'
import type { Parcel } from '@/domain/contracts/parcels'
import type { Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { found } from '@/server/core/refusal'

import { parcelDiary } from './diary'

export type ParcelRow = typeof parcels.$inferSelect

export function announce(
  ctx: Context,
  { id, status, householdId }: Pick<ParcelRow, 'id' | 'status' | 'householdId'>
): void {
  publish(ctx, { household: householdId }, { type: 'parcel.updated', id, status })
  publish(ctx, { household: householdId }, { type: 'diary.changed' })
  publish(ctx, 'staff', { type: 'queue.changed' })
}

/** Refuses unless every id names a parcel that matches `where`. */
export async function lockParcels(ctx: Context, ids: string[], where?: SQL): Promise<ParcelRow[]> {
  const rows = await ctx.db
    .select()
    .from(parcels)
    .where(and(inArray(parcels.id, ids), where))
    .orderBy(parcels.id)
    .for('update')
  return found(rows.length === new Set(ids).size ? rows : null, 'parcel')
}

export async function changeParcel(
  ctx: Context,
  row: ParcelRow,
  values: Partial<ParcelRow>
): Promise<Parcel> {
  await ctx.db
    .update(parcels)
    .set({ ...values, updatedAt: ctx.now })
    .where(eq(parcels.id, row.id))
  announce(ctx, { ...row, ...values })
  return parcelDiary.read(ctx, row.id)
}
