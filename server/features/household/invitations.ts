import { and, eq, gt, inArray, lte, or } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { units } from '@/db/schema/building'
import { householdInvitations as invitations } from '@/db/schema/invitations'
import { householdEntries, households, users } from '@/db/schema/people'
import type { User } from '@/domain/contracts/auth'
import type { HouseholdEntry, Invitation } from '@/domain/contracts/household'
import { canBeMember, INVITATION_DAYS } from '@/domain/rules/household'
import { addMinutes, MINUTES_PER_DAY } from '@/domain/rules/time'
import type { ActorContext, Context, HouseholdContext } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { limitRate } from '@/server/core/rateLimit'
import { enforce, found, Refusal } from '@/server/core/refusal'
import { reachableContact } from '@/server/features/auth/service'
import { notify } from '@/server/features/notifications/service'
import { changeUser, readUser } from '@/server/features/people/service'

import { entryToChange, householdChanged, lockHousehold, readEntry } from './records'

const PER_HOUSEHOLD = { max: 30, perMinutes: MINUTES_PER_DAY }
const MAX_SHOWN = 20

type OpenInvitation = Invitation & { entryId: string; householdId: string }

const addressedTo = ({ email, phone }: User): SQL =>
  inArray(
    invitations.target,
    [email, phone].filter((each) => each !== null)
  )

const waitingAt = (ctx: Context, target: string): Promise<{ id: string }[]> =>
  ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.status, 'pending'), or(eq(users.email, target), eq(users.phone, target))))

async function withdrawWhere(ctx: Context, where: SQL): Promise<void> {
  for (const { target } of await ctx.db.delete(invitations).where(where).returning())
    for (const { id } of await waitingAt(ctx, target))
      publish(ctx, { user: id }, { type: 'account.changed' })
}

export const withdrawForEntry = (ctx: Context, entry: { id: string }): Promise<void> =>
  withdrawWhere(ctx, eq(invitations.entryId, entry.id))

export const forgetInvitee = async (ctx: Context, user: { id: string }): Promise<void> =>
  withdrawWhere(ctx, addressedTo(await readUser(ctx, user.id)))

export async function forgetExpired(ctx: Context): Promise<void> {
  await ctx.db.delete(invitations).where(lte(invitations.expiresAt, ctx.now))
}

/** Answers alike whether the contact has no account, a waiting one, or a household of their own. */
export async function invite(
  ctx: HouseholdContext,
  id: string,
  typed: string
): Promise<HouseholdEntry> {
  const { actor } = ctx
  const entry = await entryToChange(ctx, id)
  enforce(!canBeMember(entry.kind) && 'Only family and kids can be members.')
  if (entry.userId) throw new Refusal('conflict', `${entry.name} is already a member.`)
  const { target } = reachableContact(ctx, typed, 'target')
  enforce(
    [actor.email, actor.phone].includes(target) && 'That is your own. Enter theirs.',
    'target'
  )
  await limitRate(ctx, `invitations ${actor.householdId}`, PER_HOUSEHOLD)
  await withdrawForEntry(ctx, entry)
  await ctx.db.insert(invitations).values({
    entryId: id,
    target,
    invitedBy: actor.id,
    expiresAt: addMinutes(ctx.now, INVITATION_DAYS * MINUTES_PER_DAY)
  })
  for (const invitee of await waitingAt(ctx, target)) {
    publish(ctx, { user: invitee.id }, { type: 'account.changed' })
    await notify(
      ctx,
      { user: invitee.id },
      {
        topic: 'account',
        title: 'You are invited',
        body: `Unit ${actor.unitNumber} invites you to join its household.`,
        link: '/'
      }
    )
  }
  return readEntry(ctx, id)
}

export async function withdraw(ctx: HouseholdContext, id: string): Promise<HouseholdEntry> {
  await withdrawForEntry(ctx, await entryToChange(ctx, id))
  return readEntry(ctx, id)
}

export const invitationsOf = (ctx: ActorContext, filter?: SQL): Promise<OpenInvitation[]> =>
  ctx.db
    .select({
      id: invitations.id,
      entryId: invitations.entryId,
      householdId: households.id,
      name: householdEntries.name,
      unitNumber: units.number,
      invitedBy: users.name
    })
    .from(invitations)
    .innerJoin(householdEntries, eq(householdEntries.id, invitations.entryId))
    .innerJoin(households, eq(households.id, householdEntries.householdId))
    .innerJoin(units, eq(units.id, households.unitId))
    .innerJoin(users, eq(users.id, invitations.invitedBy))
    .where(and(addressedTo(ctx.actor), gt(invitations.expiresAt, ctx.now), filter))
    .orderBy(invitations.expiresAt)
    .limit(MAX_SHOWN)

/** Closes the caller's invitation, unless it was withdrawn while this waited for the household. */
async function answer(ctx: ActorContext, id: string): Promise<OpenInvitation> {
  const invitation = found((await invitationsOf(ctx, eq(invitations.id, id)))[0], 'invitation')
  await lockHousehold(ctx, invitation.householdId)
  found(
    (await ctx.db.delete(invitations).where(eq(invitations.id, id)).returning())[0],
    'invitation'
  )
  householdChanged(ctx, invitation.householdId)
  return invitation
}

export async function decline(ctx: ActorContext, id: string): Promise<void> {
  await answer(ctx, id)
}

export async function accept(ctx: ActorContext, id: string): Promise<User> {
  const [user] = await ctx.db
    .select()
    .from(users)
    .where(eq(users.id, ctx.actor.id))
    .for('no key update')
  if (user?.status !== 'pending')
    throw new Refusal(
      'conflict',
      'Your account is already linked. Ask the front desk to change it.'
    )
  const { entryId, householdId, name } = await answer(ctx, id)
  await ctx.db
    .update(householdEntries)
    .set({ userId: user.id })
    .where(eq(householdEntries.id, entryId))
  publish(ctx, 'staff', { type: 'queue.changed' })
  return changeUser(ctx, user.id, {
    status: 'active',
    role: 'member',
    householdId,
    requestedUnit: null,
    name: user.name || name
  })
}

/** An invitation stands only while its sender belongs to the household. */
export const withdrawSentBy = (ctx: Context, user: { id: string }): Promise<void> =>
  withdrawWhere(ctx, eq(invitations.invitedBy, user.id))
