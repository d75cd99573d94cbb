import { and, eq, isNull } from 'drizzle-orm'
import type { z } from 'zod'

import { units } from '@/db/schema/building'
import { households, users } from '@/db/schema/people'
import type { User } from '@/domain/contracts/auth'
import type { approvalInput } from '@/domain/contracts/people'
import type { Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { enforce, found, Refusal } from '@/server/core/refusal'
import { notify } from '@/server/features/notifications/service'

import { changeUser } from './service'

type Approval = z.infer<typeof approvalInput>

async function takeFromList(ctx: Context, id: string): Promise<void> {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, id)).for('no key update')
  const { status, requestedUnit } = found(user, 'person')
  if (status !== 'pending' || !requestedUnit)
    throw new Refusal('conflict', 'This person is no longer waiting.')
  publish(ctx, 'staff', { type: 'queue.changed' })
}

async function householdFor(
  ctx: Context,
  { unitId, householdId, livesElsewhere, role }: Approval
): Promise<string> {
  const [unit] = await ctx.db
    .select()
    .from(units)
    .where(and(eq(units.id, unitId), eq(units.active, true)))
    .for('share')
  const { number } = found(unit, 'unit')
  const [household] = householdId
    ? await ctx.db
        .select()
        .from(households)
        .where(
          and(
            eq(households.id, householdId),
            eq(households.unitId, unitId),
            isNull(households.endedAt)
          )
        )
        .for('share')
    : await ctx.db
        .insert(households)
        .values({ unitId, livesElsewhere, startedAt: ctx.now })
        .onConflictDoNothing()
        .returning()
  if (!household && !householdId)
    throw new Refusal(
      'conflict',
      `Unit ${number} already has such a household. Join it, or move it out first.`
    )
  const chosen = found(household, 'household')
  enforce(chosen.livesElsewhere && role === 'tenant' && 'Only an owner can live elsewhere.', 'role')
  return chosen.id
}

export async function approve(ctx: Context, id: string, approval: Approval): Promise<User> {
  await takeFromList(ctx, id)
  const householdId = await householdFor(ctx, approval)
  const user = await changeUser(ctx, id, {
    status: 'active',
    role: approval.role,
    householdId,
    requestedUnit: null
  })
  await notify(
    ctx,
    { user: id },
    {
      topic: 'account',
      title: 'Welcome home',
      body: `Your account is linked to unit ${user.unitNumber}.`,
      link: '/'
    }
  )
  return user
}

/** The person keeps their account and name, and can ask again with another unit. */
export async function reject(ctx: Context, id: string): Promise<User> {
  await takeFromList(ctx, id)
  return changeUser(ctx, id, { requestedUnit: null })
}
