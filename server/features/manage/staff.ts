import { and, eq, sql } from 'drizzle-orm'

import { users } from '@/db/schema/people'
import { assignments } from '@/db/schema/queue'
import type { User } from '@/domain/contracts/auth'
import type { PageQuery } from '@/domain/contracts/fields'
import type { StaffInput } from '@/domain/contracts/manage'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { enforce, found, Refusal } from '@/server/core/refusal'
import { endSessions, reachableContact } from '@/server/features/auth/service'
import { changeUser, findOrAddUser, selectUsers } from '@/server/features/people/service'

const MANAGE = 'manage'

const isStaff = and(eq(users.role, 'staff'), eq(users.status, 'active'))
const permissionsFor = (canManage: boolean): string[] => (canManage ? [MANAGE] : [])

/** Changes to the staff take turns, so two managers cannot remove each other and leave none. */
async function beginChange(ctx: ActorContext): Promise<{ id: string }[]> {
  const staff = await ctx.db
    .select()
    .from(users)
    .where(isStaff)
    .orderBy(users.id)
    .for('no key update')
  if (!staff.some(({ id, permissions }) => id === ctx.actor.id && permissions.includes(MANAGE)))
    throw new Refusal('forbidden', 'You are no longer a manager.')
  publish(ctx, 'staff', { type: 'queue.changed' })
  return staff
}

async function beginChangeOf(ctx: ActorContext, id: string): Promise<void> {
  const colleague = found(
    (await beginChange(ctx)).find((each) => each.id === id),
    'staff member'
  )
  enforce(colleague.id === ctx.actor.id && 'Only another manager can change your own access.')
}

export async function listStaff(ctx: Context, query: PageQuery): Promise<Page<User>> {
  const { where, orderBy, limit, page } = paging(query, {
    by: users.name,
    id: users.id,
    direction: 'asc',
    type: 'text'
  })
  return page(
    await selectUsers(ctx, and(isStaff, where), sql`order by ${orderBy} limit ${limit}`),
    (user) => user.name
  )
}

/** Takes over an account that is waiting or was removed, but never one in use. */
export async function addStaff(
  ctx: ActorContext,
  { name, canManage, ...typed }: StaffInput
): Promise<User> {
  const contact = reachableContact(ctx, typed.contact, 'contact')
  await beginChange(ctx)
  const id = await findOrAddUser(ctx, contact)
  const [account] = await ctx.db.select().from(users).where(eq(users.id, id)).for('no key update')
  if (account?.status === 'active')
    throw new Refusal(
      'conflict',
      account.role === 'staff'
        ? `${account.name} is already on the staff.`
        : 'A resident signs in with that. Use another email or phone.',
      'contact'
    )
  return changeUser(ctx, id, {
    name,
    role: 'staff',
    status: 'active',
    permissions: permissionsFor(canManage),
    requestedUnit: null,
    inDirectory: false
  })
}

export async function setCanManage(
  ctx: ActorContext,
  id: string,
  canManage: boolean
): Promise<User> {
  await beginChangeOf(ctx, id)
  return changeUser(ctx, id, { permissions: permissionsFor(canManage) })
}

export async function removeStaff(ctx: ActorContext, id: string): Promise<void> {
  await beginChangeOf(ctx, id)
  await ctx.db.delete(assignments).where(eq(assignments.assigneeId, id))
  await endSessions(ctx, id)
  await changeUser(ctx, id, { status: 'disabled', permissions: [] })
}
