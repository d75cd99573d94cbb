import { messageContract } from '@/domain/contracts/messages'
import type { Feature } from '@/server/core/feature'
import { implement, ok } from '@/server/http/handlers'

import { eraseBlocks, listBlocked, listDirectory, setBlocked } from './directory'

export const messagesFeature: Feature = {
  routes: implement(messageContract, {
    'GET /directory': (ctx, { query }) => listDirectory(ctx, query),
    'GET /blocks': (ctx, { query }) => listBlocked(ctx, query),
    'PUT /blocks/:userId': async (ctx, { params, body }) => {
      await setBlocked(ctx, params.userId, body.blocked)
      return ok
    }
  }),
  userErased: (ctx, user) => eraseBlocks(ctx, user.id)
}
