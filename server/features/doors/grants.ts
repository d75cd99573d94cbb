import { and, lte, ne, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { accessGrants, accessPoints } from '@/db/schema/access'
import type { Context, HouseholdContext } from '@/server/core/context'
import { enforce } from '@/server/core/refusal'
import { diaryChanged } from '@/server/features/diary/service'

import { pointOrder, pointsOf } from './points'

export type GrantRow = typeof accessGrants.$inferSelect

/** The names of a grant's doors that are still in use. */
export const doorNames = sql<
  string[]
>`array(select ${accessPoints.name} from ${accessPoints} where ${accessPoints.id} = any(${accessGrants.accessPointIds}) and ${accessPoints.active} order by ${pointOrder})`

/** Nobody grants more than they have. */
export async function enforceOwnDoors(ctx: HouseholdContext, ids: string[]): Promise<void> {
  const own = new Set((await pointsOf(ctx)).map(({ id }) => id))
  enforce(
    ids.some((id) => !own.has(id)) && 'Choose only doors that you may open yourself.',
    'accessPointIds'
  )
}

export async function revokeGrants(ctx: Context, where: SQL): Promise<void> {
  const revoked = await ctx.db
    .update(accessGrants)
    .set({ status: 'revoked' })
    .where(and(where, ne(accessGrants.status, 'revoked')))
    .returning({ hostUserId: accessGrants.hostUserId })
  for (const hostUserId of new Set(revoked.map((row) => row.hostUserId)))
    diaryChanged(ctx, hostUserId)
}

/** Only keeps the stored status true: a scan goes by the clock. */
export async function expireGrants(ctx: Context): Promise<void> {
  await ctx.db
    .update(accessGrants)
    .set({ status: 'expired' })
    .where(and(sql`${accessGrants.status} = 'active'`, lte(accessGrants.to, ctx.now)))
}
