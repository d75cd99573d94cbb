import { eq } from 'drizzle-orm'

import { valetRequests } from '@/db/schema/valet'
import { valetContract } from '@/domain/contracts/valet'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

import { valetDiary } from './diary'
import { valetOptions } from './options'
import {
  advanceValetRequest,
  callCar,
  cancelOpenValetRequests,
  cancelValetRequest
} from './service'

export const valetFeature: Feature = {
  routes: implement(valetContract, {
    'GET /valet': valetOptions,
    'POST /valet-requests': (ctx, { body }) => callCar(ctx, body),
    'GET /valet-requests/:id': (ctx, { params }) => valetDiary.readVisible(ctx, params.id),
    'POST /valet-requests/:id/cancel': (ctx, { params }) => cancelValetRequest(ctx, params.id),
    'POST /valet-requests/:id/close': (ctx, { params }) =>
      advanceValetRequest(ctx, params.id, 'closed')
  }),
  userLeft: (ctx, user) => cancelOpenValetRequests(ctx, eq(valetRequests.userId, user.id)),
  entryDeleted: (ctx, entry) =>
    cancelOpenValetRequests(ctx, eq(valetRequests.vehicleEntryId, entry.id)),
  userErased: async (ctx, user) =>
    void (await ctx.db.delete(valetRequests).where(eq(valetRequests.userId, user.id)))
}
