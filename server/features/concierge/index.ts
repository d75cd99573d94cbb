import { conciergeContract } from '@/domain/contracts/concierge'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

import { askToBook, cancelAsk, cancelAsksOf, eraseAsksOf } from './service'

export const conciergeFeature: Feature = {
  routes: implement(conciergeContract, {
    'POST /concierge-requests': (ctx, { body }) => askToBook(ctx, body),
    'POST /concierge-requests/:id/cancel': (ctx, { params, body }) =>
      cancelAsk(ctx, params.id, body.reason)
  }),
  userLeft: (ctx, user) => cancelAsksOf(ctx, user.id),
  userErased: (ctx, user) => eraseAsksOf(ctx, user.id)
}
