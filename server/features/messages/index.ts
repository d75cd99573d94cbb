import { eq, or } from 'drizzle-orm'

import { conversations } from '@/db/schema/messages'
import { messageContract } from '@/domain/contracts/messages'
import type { ActorContext } from '@/server/core/context'
import type { Feature } from '@/server/core/feature'
import { withdrawNotices } from '@/server/features/notifications/service'
import { implement, ok } from '@/server/http/handlers'

import { eraseBlocks, listBlocked, listDirectory, setBlocked } from './directory'
import { countUnread, listConversations, listMessages, markRead } from './reading'
import { messageNotice, sendMessage } from './sending'
import { linkOf, readCorrespondent, threadOf } from './threads'
import type { Thread } from './threads'

async function visibleThread(ctx: ActorContext, peerId: string): Promise<Thread> {
  await readCorrespondent(ctx, ctx.actor, peerId)
  return threadOf(ctx.actor, peerId)
}

export const messagesFeature: Feature = {
  routes: implement(messageContract, {
    'GET /conversations': (ctx, { query }) => listConversations(ctx, query),
    'GET /conversations/:peerId': (ctx, { params }) =>
      readCorrespondent(ctx, ctx.actor, params.peerId),
    'GET /conversations/:peerId/messages': async (ctx, { params, query }) =>
      listMessages(ctx, await visibleThread(ctx, params.peerId), query),
    'POST /conversations/:peerId/messages': (ctx, { params, body }) =>
      sendMessage(ctx, ctx.actor, params.peerId, body),
    'POST /conversations/:peerId/read': async (ctx, { params, body }) => {
      await markRead(ctx, await visibleThread(ctx, params.peerId), body.upTo)
      return ok
    },
    'GET /messages/unread': async (ctx) => ({ count: await countUnread(ctx) }),
    'GET /directory': (ctx, { query }) => listDirectory(ctx, query),
    'GET /blocks': (ctx, { query }) => listBlocked(ctx, query),
    'PUT /blocks/:userId': async (ctx, { params, body }) => {
      await setBlocked(ctx, params.userId, body.blocked)
      return ok
    }
  }),
  jobs: [messageNotice],
  async userErased(ctx, { id }) {
    await eraseBlocks(ctx, id)
    await ctx.db
      .delete(conversations)
      .where(or(eq(conversations.userId, id), eq(conversations.otherId, id)))
    await withdrawNotices(ctx, 'everyone', linkOf({ userId: id, otherId: null, side: 'other' }))
  }
}
