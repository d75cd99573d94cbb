import { and, count, eq, inArray, sql } from 'drizzle-orm'

import { polls, votes } from '@/db/schema/community'
import { users } from '@/db/schema/people'
import { only } from '@/db/sql'
import type { Poll, PollInput } from '@/domain/contracts/community'
import type { PageQuery } from '@/domain/contracts/fields'
import { ballotOf, closingProblem, showsResults } from '@/domain/rules/polls'
import type { Standing } from '@/domain/rules/polls'
import type { ActorContext, Context, HouseholdContext } from '@/server/core/context'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { enforce, found, Refusal } from '@/server/core/refusal'
import { notify, withdrawNotices } from '@/server/features/notifications/service'
import { selectUsers } from '@/server/features/people/service'

import { communityChanged } from './posts'

type PollRow = typeof polls.$inferSelect

const linkTo = (id: string): string => `/community/polls/${id}`

/** A member votes as an owner if their household has one. */
async function standingOf(ctx: ActorContext): Promise<Standing> {
  const { role, householdId } = ctx.actor
  if (!householdId) return 'staff'
  if (role !== 'member') return role === 'resident' ? 'owner' : 'tenant'
  const owners = await selectUsers(
    ctx,
    and(eq(users.householdId, householdId), eq(users.role, 'resident'), eq(users.status, 'active'))
  )
  return owners.length > 0 ? 'owner' : 'tenant'
}

async function asSeenByCaller(ctx: ActorContext, rows: PollRow[]): Promise<Poll[]> {
  const standing = await standingOf(ctx)
  const tallies = await ctx.db
    .select({
      pollId: votes.pollId,
      optionIndex: votes.optionIndex,
      total: count(),
      hasOurs: sql<boolean | null>`bool_or(${votes.unitId} = ${ctx.actor.unitId})`
    })
    .from(votes)
    .where(
      inArray(
        votes.pollId,
        rows.map(({ id }) => id)
      )
    )
    .groupBy(votes.pollId, votes.optionIndex)
  return rows.map((poll) => {
    const tally = tallies.filter(({ pollId }) => pollId === poll.id)
    const ballot = ballotOf(
      { ...poll, unitHasVoted: tally.some(({ hasOurs }) => hasOurs) },
      standing,
      ctx.now
    )
    const counts = poll.options.map(
      (_, index) => tally.find(({ optionIndex }) => optionIndex === index)?.total ?? 0
    )
    return { ...poll, ballot, counts: showsResults(ballot) ? counts : null }
  })
}

export async function listPolls(ctx: ActorContext, query: PageQuery): Promise<Page<Poll>> {
  const pages = paging(query, { by: polls.closesAt, id: polls.id, direction: 'desc' })
  const rows = await ctx.db
    .select()
    .from(polls)
    .where(pages.where)
    .orderBy(pages.orderBy)
    .limit(pages.limit)
  return pages.page(await asSeenByCaller(ctx, rows), (poll) => poll.closesAt)
}

export async function readPoll(ctx: ActorContext, id: string): Promise<Poll> {
  const [poll] = await asSeenByCaller(
    ctx,
    await ctx.db.select().from(polls).where(eq(polls.id, id))
  )
  return found(poll, 'poll')
}

export async function openPoll(ctx: ActorContext, input: PollInput): Promise<Poll> {
  enforce(closingProblem(input.closesAt, ctx.now), 'closesAt')
  const { id } = only(await ctx.db.insert(polls).values(input).returning())
  await notify(ctx, 'everyone', {
    topic: 'community',
    title: input.tenantsMayVote ? 'New poll' : 'New poll for owners',
    body: input.question,
    link: linkTo(id)
  })
  communityChanged(ctx)
  return readPoll(ctx, id)
}

export async function withdrawPoll(ctx: Context, id: string): Promise<void> {
  const [poll] = await ctx.db.delete(polls).where(eq(polls.id, id)).returning()
  enforce(found(poll, 'poll').closesAt <= ctx.now && 'A poll that has closed stays on record.')
  await withdrawNotices(ctx, 'everyone', linkTo(id))
  communityChanged(ctx)
}

export async function vote(ctx: HouseholdContext, id: string, optionIndex: number): Promise<Poll> {
  // Holds off a withdrawal until the vote is in.
  await ctx.db.select({ id: polls.id }).from(polls).where(eq(polls.id, id)).for('key share')
  const { ballot, options } = await readPoll(ctx, id)
  enforce(ballot === 'closed' && 'This poll has closed.')
  if (ballot === 'owners_only') throw new Refusal('forbidden', 'Only owners can vote in this poll.')
  enforce(optionIndex >= options.length && 'Choose one of the options.', 'optionIndex')
  const cast = await ctx.db
    .insert(votes)
    .values({ pollId: id, unitId: ctx.actor.unitId, optionIndex })
    .onConflictDoNothing()
    .returning()
  if (cast.length === 0) throw new Refusal('already_voted', 'Your unit has voted')
  communityChanged(ctx)
  return readPoll(ctx, id)
}
