import { passContract } from '@/domain/contracts/passes'
import type { Pass } from '@/domain/contracts/passes'
import { visitorPath } from '@/domain/rules/grants'
import type { Feature } from '@/server/core/feature'
import { limitRate } from '@/server/core/rateLimit'
import { implement } from '@/server/http/handlers'

import { passDiary } from './diary'
import { extendPass, hostedBy, makePass, revokePass } from './hosting'
import { visitorPage } from './visitorPage'

// A party's guests may all be on the building's network.
const PAGE_VIEWS = { max: 120, perMinutes: 1 }

const linked = (pass: Pass, origin: string): Pass & { url: string } => ({
  ...pass,
  url: origin + visitorPath(pass.code)
})

export const passesFeature: Feature = {
  routes: implement(passContract, {
    'GET /passes': async (ctx, { query, origin }) => {
      const { items, next } = await passDiary.page(ctx, hostedBy(ctx), query)
      return { items: items.map((pass) => linked(pass, origin)), next }
    },
    'GET /passes/:id': async (ctx, { params, origin }) =>
      linked(await passDiary.readVisible(ctx, params.id), origin),
    'POST /passes': async (ctx, { body, origin }) => linked(await makePass(ctx, body), origin),
    'POST /passes/:id/extend': async (ctx, { params, body, origin }) =>
      linked(await extendPass(ctx, params.id, body.to), origin),
    'POST /passes/:id/revoke': async (ctx, { params, origin }) =>
      linked(await revokePass(ctx, params.id), origin),
    'GET /visit/:code': async (ctx, { params, address }) => {
      await limitRate(ctx, `visit ${address}`, PAGE_VIEWS)
      return visitorPage(ctx, params.code)
    }
  })
}
