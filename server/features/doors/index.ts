import { eq } from 'drizzle-orm'

import { accessGrants } from '@/db/schema/access'
import { doorContract } from '@/domain/contracts/doors'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

import { expireGrants, revokeGrants } from './grants'
import { lastOpenedId, readLog } from './log'
import { addElevator, addPoint, changePoint, listAllPoints } from './manage'
import { openOwnDoor } from './opening'
import { pointsOf } from './points'

export const doorsFeature: Feature = {
  routes: implement(doorContract, {
    'GET /access-points': async (ctx) => ({
      items: await pointsOf(ctx),
      connected: Boolean(ctx.ports.doorController),
      lastUsedId: await lastOpenedId(ctx)
    }),
    'POST /access-points/:id/open': {
      unwrapped: async (ctx, { params }) => {
        await openOwnDoor(ctx, params.id)
        return { opened: true as const }
      }
    },
    'GET /access-log': (ctx, { query }) => readLog(ctx, query),
    'GET /manage/access-points': async (ctx) => ({ items: await listAllPoints(ctx) }),
    'POST /access-points': (ctx, { body }) => addPoint(ctx, body),
    'POST /access-points/elevator': async (ctx, { body }) => ({
      items: await addElevator(ctx, body)
    }),
    'PUT /access-points/:id': (ctx, { params, body }) => changePoint(ctx, params.id, body),
    'PUT /access-points/:id/active': (ctx, { params, body }) => changePoint(ctx, params.id, body)
  }),
  sweep: expireGrants,
  userLeft: (ctx, user) => revokeGrants(ctx, eq(accessGrants.hostUserId, user.id)),
  householdEnded: (ctx, household) => revokeGrants(ctx, eq(accessGrants.householdId, household.id)),
  userErased: async (ctx, user) =>
    void (await ctx.db
      .update(accessGrants)
      .set({ holderName: '', guestPhone: null, cardNumber: null })
      .where(eq(accessGrants.hostUserId, user.id)))
}
