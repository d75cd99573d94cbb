import { and, eq } from 'drizzle-orm'

import { householdEntries } from '@/db/schema/people'
import { only } from '@/db/sql'
import type { EntryInput, HouseholdEntry } from '@/domain/contracts/household'
import { canBeMember, detailOf } from '@/domain/rules/household'
import { dateIn } from '@/domain/rules/time'
import type { HouseholdContext } from '@/server/core/context'
import { enforce, found } from '@/server/core/refusal'
import { readUser } from '@/server/features/people/service'

import {
  checkMayManage,
  entryToChange,
  householdChanged,
  lockHousehold,
  readEntry
} from './records'
import { dropEntry, removeFromHousehold } from './service'

/** One page of a list, so that a picker of pets or vehicles always has them all. */
const MAX_OF_A_KIND = 50

function valuesOf(
  ctx: HouseholdContext,
  { kind, name, details, birthYear }: EntryInput
): Pick<HouseholdEntry, 'name' | 'details' | 'birthYear'> {
  const thisYear = Number(dateIn(ctx.now, ctx.building.timeZone).slice(0, 4))
  enforce((birthYear ?? 0) > thisYear && 'That year has not come yet.', 'birthYear')
  const detail = detailOf[kind]
  return {
    name,
    details: detail && details[detail] ? { [detail]: details[detail] } : {},
    birthYear: canBeMember(kind) ? (birthYear ?? null) : null
  }
}

export async function addEntry(ctx: HouseholdContext, input: EntryInput): Promise<HouseholdEntry> {
  const { householdId } = ctx.actor
  const { kind } = input
  checkMayManage(ctx, kind)
  await lockHousehold(ctx, householdId)
  const count = await ctx.db.$count(
    householdEntries,
    and(eq(householdEntries.householdId, householdId), eq(householdEntries.kind, kind))
  )
  enforce(
    count >= MAX_OF_A_KIND &&
      `A household lists at most ${MAX_OF_A_KIND} of these. Delete one first.`
  )
  const row = only(
    await ctx.db
      .insert(householdEntries)
      .values({ ...valuesOf(ctx, input), kind, householdId, createdAt: ctx.now })
      .returning()
  )
  householdChanged(ctx, householdId)
  return { ...row, invited: null }
}

export async function editEntry(
  ctx: HouseholdContext,
  id: string,
  input: EntryInput
): Promise<HouseholdEntry> {
  const entry = await entryToChange(ctx, id)
  enforce(entry.kind !== input.kind && 'An entry cannot change its kind. Add a new one.', 'kind')
  await ctx.db.update(householdEntries).set(valuesOf(ctx, input)).where(eq(householdEntries.id, id))
  return readEntry(ctx, id)
}

/** Staff may have made a member a resident since, and residents do not remove each other. */
async function endMembership(ctx: HouseholdContext, userId: string): Promise<void> {
  enforce(
    (await readUser(ctx, userId)).role !== 'member' &&
      'Ask the front desk to remove a resident or tenant.'
  )
  await removeFromHousehold(ctx, { id: userId, householdId: ctx.actor.householdId })
}

export async function deleteEntry(ctx: HouseholdContext, id: string): Promise<void> {
  const { userId } = await entryToChange(ctx, id)
  if (userId) await endMembership(ctx, userId)
  await dropEntry(ctx, id)
}

export async function removeMember(ctx: HouseholdContext, id: string): Promise<HouseholdEntry> {
  await endMembership(ctx, found((await entryToChange(ctx, id)).userId, 'member'))
  return readEntry(ctx, id)
}

export async function allowKeycards(
  ctx: HouseholdContext,
  id: string,
  mayIssueKeycards: boolean
): Promise<HouseholdEntry> {
  found((await entryToChange(ctx, id)).userId, 'member')
  await ctx.db.update(householdEntries).set({ mayIssueKeycards }).where(eq(householdEntries.id, id))
  return readEntry(ctx, id)
}
