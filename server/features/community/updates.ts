import { and, eq, sql } from 'drizzle-orm'

import { posts } from '@/db/schema/community'
import { only } from '@/db/sql'
import type { Update, UpdateInput, UpdateSummary } from '@/domain/contracts/community'
import type { PageQuery } from '@/domain/contracts/fields'
import type { ActorContext, Context } from '@/server/core/context'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { found } from '@/server/core/refusal'
import { notify, withdrawNotices } from '@/server/features/notifications/service'

import { communityChanged, selectPosts, summaryFields } from './posts'

const isUpdate = sql`${posts.kind} = 'update' and ${posts.threadId} is null`
const fields = { ...summaryFields, topic: posts.topic }
const headlines = { notice: 'New notice', minutes: 'New minutes', policy: 'Policy update' }

const linkTo = (id: string): string => `/community/updates/${id}`

export async function listUpdates(ctx: Context, query: PageQuery): Promise<Page<UpdateSummary>> {
  const pages = paging(query, { by: posts.activeAt, id: posts.id, direction: 'desc' })
  return pages.page(
    await selectPosts<UpdateSummary>(ctx, fields, isUpdate, pages),
    (update) => update.createdAt
  )
}

export async function readUpdate(ctx: Context, id: string): Promise<Update> {
  const [update] = await selectPosts<Update>(
    ctx,
    { ...fields, body: posts.body },
    and(isUpdate, eq(posts.id, id))
  )
  return found(update, 'update')
}

export async function publishUpdate(ctx: ActorContext, input: UpdateInput): Promise<Update> {
  const { id } = only(
    await ctx.db
      .insert(posts)
      .values({
        ...input,
        kind: 'update',
        authorId: ctx.actor.id,
        createdAt: ctx.now,
        activeAt: ctx.now
      })
      .returning({ id: posts.id })
  )
  await notify(ctx, 'everyone', {
    topic: 'community',
    title: headlines[input.topic],
    body: input.title,
    link: linkTo(id)
  })
  communityChanged(ctx)
  return readUpdate(ctx, id)
}

export async function withdrawUpdate(ctx: Context, id: string): Promise<void> {
  const [update] = await ctx.db
    .delete(posts)
    .where(and(isUpdate, eq(posts.id, id)))
    .returning({ id: posts.id })
  await withdrawNotices(ctx, 'everyone', linkTo(found(update, 'update').id))
  communityChanged(ctx)
}
