import { and, eq, isNull, sql } from 'drizzle-orm'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import type { z } from 'zod'

import { units } from '@/db/schema/building'
import { charges, householdEntries, households, users } from '@/db/schema/people'
import { only, selectList } from '@/db/sql'
import type { onboardingInput, User } from '@/domain/contracts/auth'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { enforce, found } from '@/server/core/refusal'
import type { Contact } from '@/server/ports/codeSender'

export const usersWithUnits = sql`${users}
  left join ${households} on ${households.id} = ${users.householdId} and ${households.endedAt} is null
  left join ${units} on ${units.id} = ${households.unitId}`

export const userFields: Record<keyof User, SQLWrapper> = {
  id: users.id,
  authSubject: users.authSubject,
  role: users.role,
  name: users.name,
  email: users.email,
  phone: users.phone,
  status: users.status,
  unitId: units.id,
  unitNumber: units.number,
  requestedUnit: users.requestedUnit,
  householdId: households.id,
  livesHere: sql`coalesce(not ${households.livesElsewhere}, false)`,
  dietaryTags: users.dietaryTags,
  permissions: users.permissions,
  mutedTopics: users.mutedTopics,
  inDirectory: users.inDirectory,
  createdAt: users.createdAt
}

/** `rest` follows the `where`, for ordering and limits. */
export const selectUsers = async (
  ctx: Context,
  where: SQL | undefined,
  rest = sql``
): Promise<User[]> =>
  (
    await ctx.db.execute<User>(
      sql`select ${selectList(userFields)} from ${usersWithUnits} where ${where} ${rest}`
    )
  ).rows

export const readUser = async (ctx: Context, id: string): Promise<User> =>
  found((await selectUsers(ctx, eq(users.id, id)))[0], 'person')

export async function findOrAddUser(ctx: Context, { channel, target }: Contact): Promise<string> {
  const [known] = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users[channel], target))
  if (known) return known.id
  return only(
    await ctx.db
      .insert(users)
      .values({ [channel]: target, role: 'resident', status: 'pending', createdAt: ctx.now })
      .returning()
  ).id
}

/** Every change to a user goes through here, so that their sockets and screens follow it. */
export async function changeUser(
  ctx: Context,
  id: string,
  values: Partial<typeof users.$inferInsert>
): Promise<User> {
  await ctx.db.update(users).set(values).where(eq(users.id, id))
  publish(ctx, { user: id }, { type: 'account.changed' })
  return readUser(ctx, id)
}

export function askToJoin(
  ctx: ActorContext,
  { name, unitNumber, role }: z.infer<typeof onboardingInput>
): Promise<User> {
  enforce(
    ctx.actor.status !== 'pending' &&
      'Your account is already linked. Ask the front desk to change it.'
  )
  publish(ctx, 'staff', { type: 'queue.changed' })
  return changeUser(ctx, ctx.actor.id, { name, role, requestedUnit: unitNumber })
}

/** The household that lives in the unit now, if any. */
export async function occupantsOf(
  ctx: Context,
  unitId: string
): Promise<{ id: string } | undefined> {
  const [household] = await ctx.db
    .select({ id: households.id })
    .from(households)
    .where(
      and(
        eq(households.unitId, unitId),
        eq(households.livesElsewhere, false),
        isNull(households.endedAt)
      )
    )
  return household
}

export const entriesOf = (
  ctx: Context,
  householdId: string,
  kind: (typeof householdEntries.$inferSelect)['kind']
): Promise<(typeof householdEntries.$inferSelect)[]> =>
  ctx.db
    .select()
    .from(householdEntries)
    .where(and(eq(householdEntries.householdId, householdId), eq(householdEntries.kind, kind)))
    .orderBy(householdEntries.createdAt)

/** A second charge with the same `reference` changes nothing. A negative amount is a credit. */
export async function chargeHousehold(
  ctx: Context,
  charge: Omit<typeof charges.$inferInsert, 'id' | 'createdAt'>
): Promise<void> {
  if (charge.amount === 0) return
  await ctx.db
    .insert(charges)
    .values({ ...charge, createdAt: ctx.now })
    .onConflictDoNothing()
}
