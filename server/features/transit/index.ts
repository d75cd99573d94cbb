import { transitContract } from '@/domain/contracts/transit'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

import { departuresNear } from './departures'

export const transitFeature: Feature = {
  routes: implement(transitContract, {
    'GET /transit/departures': async (ctx, { query: { lat, lng } }) => {
      const position = lat === undefined || lng === undefined ? null : { lat, lng }
      return {
        asOf: ctx.now,
        near: position ? ('you' as const) : ('building' as const),
        ...(await departuresNear(ctx, position ?? ctx.building))
      }
    }
  })
}
