import { eq, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { posts } from '@/db/schema/community'
import { users } from '@/db/schema/people'
import { selectList } from '@/db/sql'
import type { Fields } from '@/db/sql'
import type { Context } from '@/server/core/context'
import { publish } from '@/server/core/events'

export const summaryFields = {
  id: posts.id,
  title: posts.title,
  authorId: posts.authorId,
  authorName: users.name,
  createdAt: posts.createdAt
}
export const postFields = { ...summaryFields, body: posts.body, threadId: posts.threadId }

/** `order` is the page to read; without it there must be at most one row. */
export async function selectPosts<Row>(
  ctx: Context,
  fields: Record<keyof Row, Fields[string]>,
  where: SQL | undefined,
  order?: { where: SQL; orderBy: SQL; limit: number }
): Promise<Row[]> {
  const page = order
    ? sql`and ${order.where} order by ${order.orderBy} limit ${order.limit}`
    : sql``
  const { rows } = await ctx.db.execute(
    sql`select ${selectList(fields)} from ${posts} left join ${users} on ${eq(users.id, posts.authorId)} where (${where}) ${page}`
  )
  return rows as Row[]
}

export const communityChanged = (ctx: Context): void =>
  publish(ctx, 'everyone', { type: 'community.changed' })
