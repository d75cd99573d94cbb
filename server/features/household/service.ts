import { and, eq, isNull } from 'drizzle-orm'

import { householdEntries, households, users } from '@/db/schema/people'
import type { Context } from '@/server/core/context'
import { runHook } from '@/server/core/feature'
import { endSessions } from '@/server/features/auth/service'
import { changeUser } from '@/server/features/people/service'

import { householdChanged } from './records'

export { lockHousehold } from './records'

export async function dropEntry(ctx: Context, id: string): Promise<void> {
  await runHook(ctx, 'entryDeleted', { id })
  await ctx.db.delete(householdEntries).where(eq(householdEntries.id, id))
}

/** Call inside a transaction. The user keeps their account, signed out and pending, and can join a household again. */
export async function removeFromHousehold(
  ctx: Context,
  user: { id: string; householdId: string }
): Promise<void> {
  // Waits for the user's writes under way, so that the hooks see them; see `holdMembership`.
  await ctx.db.select({ id: users.id }).from(users).where(eq(users.id, user.id)).for('update')
  await runHook(ctx, 'userLeft', user)
  await ctx.db
    .update(householdEntries)
    .set({ userId: null, mayIssueKeycards: false })
    .where(eq(householdEntries.userId, user.id))
  await endSessions(ctx, user.id)
  await changeUser(ctx, user.id, {
    status: 'pending',
    role: 'resident',
    householdId: null,
    requestedUnit: null
  })
  householdChanged(ctx, user.householdId)
}

/** Moves a whole household out. Call inside a transaction, with the household's row locked. */
export async function endHousehold(ctx: Context, householdId: string): Promise<void> {
  const people = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.householdId, householdId))
  for (const { id } of people) await removeFromHousehold(ctx, { id, householdId })
  await runHook(ctx, 'householdEnded', { id: householdId })
  await ctx.db
    .update(households)
    .set({ endedAt: ctx.now })
    .where(and(eq(households.id, householdId), isNull(households.endedAt)))
}
