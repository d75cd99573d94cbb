import { randomUUID } from 'node:crypto'

import { and, arrayContains, eq, inArray } from 'drizzle-orm'

import { signInCodes } from '@/db/schema/auth'
import { charges, householdEntries, users } from '@/db/schema/people'
import { idempotencyKeys } from '@/db/schema/plumbing'
import { only } from '@/db/sql'
import { headsHousehold } from '@/domain/rules/household'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { runHook } from '@/server/core/feature'
import { Refusal } from '@/server/core/refusal'
import { endSessions } from '@/server/features/auth/service'
import {
  dropEntry,
  endHousehold,
  lockHousehold,
  removeFromHousehold
} from '@/server/features/household/service'
import { changeUser } from '@/server/features/people/service'

/** The rows are locked so that two managers cannot both leave at once. */
async function keepOneManager({ db, actor }: ActorContext): Promise<void> {
  const managers = await db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.role, 'staff'),
        eq(users.status, 'active'),
        arrayContains(users.permissions, ['manage'])
      )
    )
    .orderBy(users.id)
    .for('no key update')
  if (managers.length === 1 && only(managers).id === actor.id)
    throw new Refusal('conflict', 'You are the only manager. Make someone else a manager first.')
}

/** A household that is left with no resident or tenant ends, as in a move-out, and its entries are erased. */
async function leaveHousehold(
  ctx: Context,
  user: { id: string; householdId: string }
): Promise<void> {
  const { id, householdId } = user
  const people = await ctx.db.select().from(users).where(eq(users.householdId, householdId))
  const goesOn = people.some((each) => each.id !== id && headsHousehold(each.role))
  const entries = await ctx.db
    .select({ id: householdEntries.id })
    .from(householdEntries)
    .where(goesOn ? eq(householdEntries.userId, id) : eq(householdEntries.householdId, householdId))
  await (goesOn ? removeFromHousehold(ctx, user) : endHousehold(ctx, householdId))
  for (const entry of entries) await dropEntry(ctx, entry.id)
}

/** The user's row stays, with nothing personal in it, so that votes and past bookings still add up. */
export async function deleteAccount(ctx: ActorContext): Promise<void> {
  const { id } = ctx.actor
  if (ctx.actor.role === 'staff') await keepOneManager(ctx)
  if (ctx.actor.householdId) await lockHousehold(ctx, ctx.actor.householdId)
  const { householdId, email, phone } = only(
    await ctx.db.select().from(users).where(eq(users.id, id)).for('no key update')
  )
  if (householdId) await leaveHousehold(ctx, { id, householdId })
  await runHook(ctx, 'userErased', { id })

  await ctx.db.update(charges).set({ userId: null }).where(eq(charges.userId, id))
  await ctx.db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, id))
  await ctx.db.delete(signInCodes).where(
    inArray(
      signInCodes.target,
      [email, phone].filter((each) => each !== null)
    )
  )
  await endSessions(ctx, id)
  await changeUser(ctx, id, {
    status: 'disabled',
    authSubject: randomUUID(),
    name: '',
    email: null,
    phone: null,
    requestedUnit: null,
    dietaryTags: [],
    permissions: [],
    mutedTopics: [],
    inDirectory: false
  })
  publish(ctx, 'staff', { type: 'queue.changed' })
}
