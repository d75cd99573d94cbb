import { and, eq, ne, sql } from 'drizzle-orm'

import { parcelPhotos, parcels } from '@/db/schema/parcels'
import { households } from '@/db/schema/people'
import { literal } from '@/db/sql'
import { parcelContract } from '@/domain/contracts/parcels'
import type { Feature } from '@/server/core/feature'
import { found } from '@/server/core/refusal'
import { implement, ok } from '@/server/http/handlers'

import { correctUnit, logParcel, releaseParcels } from './desk'
import { parcelDiary } from './diary'
import { expectParcel, requestHandling, settleParcels, stopExpecting } from './household'

export const parcelsFeature: Feature = {
  routes: implement(parcelContract, {
    'GET /parcels': (ctx, { query }) => {
      const direction =
        query.direction && (query.direction === 'expected' ? eq : ne)(parcels.status, 'expected')
      return parcelDiary.page(
        ctx,
        and(eq(parcels.householdId, ctx.actor.householdId), direction),
        query
      )
    },
    'POST /parcels/expected': (ctx, { body }) => expectParcel(ctx, body),
    'DELETE /parcels/:id': async (ctx, { params }) => {
      await stopExpecting(ctx, params.id)
      return ok
    },
    'POST /parcels/handling': async (ctx, { body }) => ({
      items: await requestHandling(ctx, body.ids, body.handling)
    }),
    'GET /parcels/:id/photo': async (ctx, { params }) => {
      await parcelDiary.readVisible(ctx, params.id)
      return found(
        (await ctx.db.select().from(parcelPhotos).where(eq(parcelPhotos.parcelId, params.id)))[0],
        'photo'
      )
    },
    'POST /parcels': (ctx, { body }) => logParcel(ctx, body),
    'GET /desk/parcels': (ctx, { query }) =>
      parcelDiary.page(
        ctx,
        and(
          sql`${parcels.status} = ${literal(query.status)}`,
          query.unitId ? eq(households.unitId, query.unitId) : undefined
        ),
        query
      ),
    'POST /parcels/release': async (ctx, { body }) => ({
      items: await releaseParcels(ctx, body.ids, body.collectedBy)
    }),
    'POST /parcels/:id/unit': (ctx, { params, body }) => correctUnit(ctx, params.id, body.unitId)
  }),
  householdEnded: settleParcels
}
