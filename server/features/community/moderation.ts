import { and, eq, inArray, sql } from 'drizzle-orm'

import { postReports, posts } from '@/db/schema/community'
import type { ReportedPost, ReportReason } from '@/domain/contracts/community'
import type { PageQuery } from '@/domain/contracts/fields'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { limitRate } from '@/server/core/rateLimit'
import { enforce, found } from '@/server/core/refusal'
import { notify, withdrawNotices } from '@/server/features/notifications/service'

import { isForum, linkToThread } from './forum'
import { communityChanged, postFields, selectPosts } from './posts'

const REPORTS = { max: 30, perMinutes: 60 }

async function lockPost(ctx: Context, id: string): Promise<typeof posts.$inferSelect> {
  const [post] = await ctx.db
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), isForum))
    .for('no key update')
  return found(post, 'post')
}

/** Staff are notified of a post's first report only. */
export async function reportPost(
  ctx: ActorContext,
  postId: string,
  reason: ReportReason
): Promise<void> {
  const { authorId } = await lockPost(ctx, postId)
  enforce(authorId === ctx.actor.id && 'This is your own post. Delete it instead.')
  await limitRate(ctx, `report ${ctx.actor.id}`, REPORTS)
  const earlier = await ctx.db.$count(postReports, eq(postReports.postId, postId))
  await ctx.db
    .insert(postReports)
    .values({ postId, userId: ctx.actor.id, reason })
    .onConflictDoUpdate({ target: [postReports.postId, postReports.userId], set: { reason } })
  if (earlier === 0)
    await notify(ctx, 'staff', {
      topic: 'community',
      title: 'A forum post was reported',
      body: 'Remove the post or dismiss the report.',
      link: '/desk/reported'
    })
  publish(ctx, 'staff', { type: 'community.changed' })
}

export async function listReported(ctx: Context, query: PageQuery): Promise<Page<ReportedPost>> {
  const pages = paging(query, { by: posts.createdAt, id: posts.id, direction: 'asc' })
  const reasons = sql`(select json_agg(${postReports.reason}) from ${postReports} where ${postReports.postId} = ${posts.id})`
  const isReported = inArray(posts.id, ctx.db.select({ id: postReports.postId }).from(postReports))
  return pages.page(
    await selectPosts<ReportedPost>(ctx, { ...postFields, reasons }, isReported, pages),
    (post) => post.createdAt
  )
}

export async function dismissReports(ctx: Context, postId: string): Promise<void> {
  await lockPost(ctx, postId)
  await ctx.db.delete(postReports).where(eq(postReports.postId, postId))
  publish(ctx, 'staff', { type: 'community.changed' })
}

/** A thread's replies go with it. */
export async function removePost(ctx: ActorContext, id: string): Promise<void> {
  const mayRemove = ctx.actor.role === 'staff' ? undefined : eq(posts.authorId, ctx.actor.id)
  const [removed] = await ctx.db
    .delete(posts)
    .where(and(eq(posts.id, id), isForum, mayRemove))
    .returning()
  const { authorId, threadId, title } = found(removed, 'post')
  communityChanged(ctx)
  if (!authorId) return
  await withdrawNotices(ctx, { user: authorId }, linkToThread(id))
  if (authorId === ctx.actor.id) return
  await notify(
    ctx,
    { user: authorId },
    {
      topic: 'account',
      title: `The front desk removed your ${threadId ? 'reply' : 'thread'}`,
      body: title || 'Message the desk if you would like to know why.',
      link: threadId ? linkToThread(threadId) : '/'
    }
  )
}

/** A thread that others have replied to stays, without its author's words. Updates lose only the name. */
export async function erasePostsOf(ctx: Context, userId: string): Promise<void> {
  const theirs = eq(posts.authorId, userId)
  const hasOthersReplies = sql`exists (select from ${posts} reply where reply.thread_id = ${posts.id} and reply.author_id <> ${userId})`
  await ctx.db.delete(postReports).where(eq(postReports.userId, userId))
  await ctx.db.delete(posts).where(and(theirs, isForum, sql`not ${hasOthersReplies}`))
  await ctx.db.update(posts).set({ title: 'Deleted post', body: '' }).where(and(theirs, isForum))
  await ctx.db.update(posts).set({ authorId: null }).where(theirs)
  communityChanged(ctx)
}
