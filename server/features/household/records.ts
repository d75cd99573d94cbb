import { and, eq, getTableColumns, gt, isNull } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { householdInvitations } from '@/db/schema/invitations'
import { householdEntries, households } from '@/db/schema/people'
import type { PageQuery } from '@/domain/contracts/fields'
import type { EntryKind, HouseholdEntry } from '@/domain/contracts/household'
import { mayManageEntries } from '@/domain/rules/household'
import type { Context, HouseholdContext } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { found, Refusal } from '@/server/core/refusal'

/** Recommendations depend on pets and vehicles, so the household's lists follow the same event as Home. */
export const householdChanged = (ctx: Context, householdId: string): void =>
  publish(ctx, { household: householdId }, { type: 'diary.changed' })

/**
 * Makes changes to who and what is in a household take turns, with each other and with a move-out.
 * "update" also holds back every new row that would belong to it, such as a parcel.
 */
export async function lockHousehold(
  ctx: Context,
  id: string,
  strength: 'no key update' | 'update' = 'no key update'
): Promise<void> {
  const [household] = await ctx.db
    .select({ id: households.id })
    .from(households)
    .where(and(eq(households.id, id), isNull(households.endedAt)))
    .for(strength)
  found(household, 'household')
}

async function pageWhere(
  ctx: HouseholdContext,
  filter: SQL | undefined,
  query: PageQuery
): Promise<Page<HouseholdEntry>> {
  const { where, orderBy, limit, page } = paging(query, {
    by: householdEntries.createdAt,
    id: householdEntries.id,
    direction: 'asc'
  })
  const rows = await ctx.db
    .select({ ...getTableColumns(householdEntries), invited: householdInvitations.target })
    .from(householdEntries)
    .leftJoin(
      householdInvitations,
      and(
        eq(householdInvitations.entryId, householdEntries.id),
        gt(householdInvitations.expiresAt, ctx.now)
      )
    )
    .where(and(eq(householdEntries.householdId, ctx.actor.householdId), filter, where))
    .orderBy(orderBy)
    .limit(limit)
  return page(rows, (row) => row.createdAt)
}

export const listEntries = (
  ctx: HouseholdContext,
  query: PageQuery & { kind?: EntryKind }
): Promise<Page<HouseholdEntry>> =>
  pageWhere(ctx, query.kind && eq(householdEntries.kind, query.kind), query)

export const readEntry = async (ctx: HouseholdContext, id: string): Promise<HouseholdEntry> =>
  found((await pageWhere(ctx, eq(householdEntries.id, id), { limit: 1 })).items[0], 'entry')

export function checkMayManage({ actor }: HouseholdContext, kind: EntryKind): void {
  if (!mayManageEntries(actor.role, kind))
    throw new Refusal('forbidden', "Only a resident or tenant can change the household's people.")
}

/** The entry, for a caller who may change it. Its household is told once the change commits. */
export async function entryToChange(ctx: HouseholdContext, id: string): Promise<HouseholdEntry> {
  await lockHousehold(ctx, ctx.actor.householdId)
  const entry = await readEntry(ctx, id)
  checkMayManage(ctx, entry.kind)
  householdChanged(ctx, ctx.actor.householdId)
  return entry
}
