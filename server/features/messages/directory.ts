import { and, eq, ne, not, or, sql } from 'drizzle-orm'
import type { SQL, SQLWrapper } from 'drizzle-orm'

import { units } from '@/db/schema/building'
import { blocks } from '@/db/schema/messages'
import { households, users } from '@/db/schema/people'
import type { PageQuery } from '@/domain/contracts/fields'
import type { Neighbour, Person } from '@/domain/contracts/messages'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { enforce } from '@/server/core/refusal'
import { readUser, selectUsers } from '@/server/features/people/service'

type UserId = string | SQLWrapper

const byName = { by: users.name, id: users.id, direction: 'asc', type: 'text' } as const

/** True where the reader has blocked the author. Each is an id, or a column that holds one. */
export const hasBlocked = (reader: UserId, author: UserId): SQL =>
  sql`exists (select from ${blocks} where ${blocks.userId} = ${reader} and ${blocks.blockedId} = ${author})`

const isListedFor = (readerId: string): SQL | undefined =>
  and(
    eq(users.inDirectory, true),
    eq(users.status, 'active'),
    eq(households.livesElsewhere, false),
    ne(users.id, readerId),
    not(hasBlocked(readerId, users.id)),
    not(hasBlocked(users.id, readerId))
  )

/** Whether one person may approach another: they are in the directory, and neither has blocked the other. */
export const canReach = async (
  ctx: Context,
  fromUserId: string,
  toUserId: string
): Promise<boolean> =>
  (await selectUsers(ctx, and(eq(users.id, toUserId), isListedFor(fromUserId)))).length > 0

export async function listDirectory(
  ctx: ActorContext,
  query: PageQuery & { search?: string }
): Promise<Page<Neighbour>> {
  const { where, orderBy, limit, page } = paging(query, byName)
  const matches = (column: SQLWrapper): SQL =>
    sql`strpos(lower(${column}), lower(${query.search ?? ''})) > 0`
  const rows = await selectUsers(
    ctx,
    and(isListedFor(ctx.actor.id), or(matches(users.name), matches(units.number)), where),
    sql`order by ${orderBy} limit ${limit}`
  )
  return page(
    rows.map(({ id, name, unitNumber }) => ({ id, name, unitNumber: unitNumber ?? '' })),
    ({ name }) => name
  )
}

export async function listBlocked(ctx: ActorContext, query: PageQuery): Promise<Page<Person>> {
  const { where, orderBy, limit, page } = paging(query, byName)
  const rows = await ctx.db
    .select({ id: users.id, name: users.name })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.userId, ctx.actor.id), where))
    .orderBy(orderBy)
    .limit(limit)
  return page(rows, ({ name }) => name)
}

export async function setBlocked(
  ctx: ActorContext,
  blockedId: string,
  blocked: boolean
): Promise<void> {
  const userId = ctx.actor.id
  if (blocked) {
    const { id, role } = await readUser(ctx, blockedId)
    enforce(id === userId && 'You cannot block yourself.')
    enforce((role === 'staff' || role === 'gate') && 'The front desk cannot be blocked.')
    await ctx.db.insert(blocks).values({ userId, blockedId }).onConflictDoNothing()
  } else {
    await ctx.db
      .delete(blocks)
      .where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)))
  }
  publish(ctx, { user: userId }, { type: 'community.changed' })
}

export async function eraseBlocks(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(blocks).where(or(eq(blocks.userId, userId), eq(blocks.blockedId, userId)))
}
