import { and, eq, not, sql } from 'drizzle-orm'
import type { SQL, SQLWrapper } from 'drizzle-orm'

import { posts } from '@/db/schema/community'
import { only } from '@/db/sql'
import type { Post, ThreadInput, ThreadSummary } from '@/domain/contracts/community'
import type { PageQuery } from '@/domain/contracts/fields'
import type { ActorContext, Context } from '@/server/core/context'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { limitRate } from '@/server/core/rateLimit'
import { found } from '@/server/core/refusal'
import { hasBlocked } from '@/server/features/messages/service'
import { notify } from '@/server/features/notifications/service'

import { communityChanged, postFields, selectPosts, summaryFields } from './posts'

const POSTS = { max: 60, perMinutes: 60 }

export const isForum = sql`${posts.kind} = 'forum'`
const isThread = sql`${isForum} and ${posts.threadId} is null`

export const linkToThread = (id: string): string => `/community/threads/${id}`

const shownTo = (readerId: string, authorId: SQLWrapper = posts.authorId): SQL =>
  not(hasBlocked(readerId, authorId))

async function findPost(
  ctx: Context,
  id: string,
  where: SQL | undefined
): Promise<Post | undefined> {
  return (await selectPosts<Post>(ctx, postFields, and(eq(posts.id, id), where)))[0]
}

export async function listThreads(
  ctx: ActorContext,
  query: PageQuery
): Promise<Page<ThreadSummary>> {
  const pages = paging(query, { by: posts.activeAt, id: posts.id, direction: 'desc' })
  const replyCount = sql`(select count(*)::int from ${posts} reply where reply.thread_id = ${posts.id} and ${shownTo(ctx.actor.id, sql`reply.author_id`)})`
  const rows = await selectPosts<ThreadSummary>(
    ctx,
    { ...summaryFields, replyCount, activeAt: posts.activeAt },
    and(isThread, shownTo(ctx.actor.id)),
    pages
  )
  return pages.page(rows, (thread) => thread.activeAt)
}

export const readThread = async (ctx: ActorContext, id: string): Promise<Post> =>
  found(await findPost(ctx, id, and(isThread, shownTo(ctx.actor.id))), 'thread')

export async function listReplies(
  ctx: ActorContext,
  threadId: string,
  query: PageQuery
): Promise<Page<Post>> {
  await readThread(ctx, threadId)
  const pages = paging(query, { by: posts.createdAt, id: posts.id, direction: 'asc' })
  const rows = await selectPosts<Post>(
    ctx,
    postFields,
    and(eq(posts.threadId, threadId), shownTo(ctx.actor.id)),
    pages
  )
  return pages.page(rows, (reply) => reply.createdAt)
}

async function addPost(
  ctx: ActorContext,
  values: Pick<typeof posts.$inferInsert, 'title' | 'body' | 'threadId' | 'createdAt'>
): Promise<Post> {
  await limitRate(ctx, `post ${ctx.actor.id}`, POSTS)
  const { id } = only(
    await ctx.db
      .insert(posts)
      .values({ ...values, kind: 'forum', authorId: ctx.actor.id, activeAt: values.createdAt })
      .returning({ id: posts.id })
  )
  communityChanged(ctx)
  return found(await findPost(ctx, id, isForum), 'post')
}

export const startThread = (ctx: ActorContext, input: ThreadInput): Promise<Post> =>
  addPost(ctx, { ...input, createdAt: ctx.now })

export async function reply(ctx: ActorContext, threadId: string, body: string): Promise<Post> {
  // Each reply is dated after the one before, so that those sent in one burst keep their order.
  const [bumped] = await ctx.db
    .update(posts)
    .set({ activeAt: sql`greatest(${ctx.now}, ${posts.activeAt} + interval '1 millisecond')` })
    .where(and(eq(posts.id, threadId), isThread, shownTo(ctx.actor.id)))
    .returning()
  const { authorId, title, activeAt } = found(bumped, 'thread')
  const post = await addPost(ctx, { body, threadId, createdAt: activeAt })
  if (authorId && authorId !== ctx.actor.id && (await findPost(ctx, post.id, shownTo(authorId))))
    await notify(
      ctx,
      { user: authorId },
      {
        topic: 'community',
        title: 'New reply to your thread',
        body: title,
        link: linkToThread(threadId)
      }
    )
  return post
}
