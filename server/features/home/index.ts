import { eq } from 'drizzle-orm'

import { diaryChanges, recommendations } from '@/db/schema/home'
import { homeContract } from '@/domain/contracts/home'
import { publish } from '@/server/core/events'
import type { Feature } from '@/server/core/feature'
import { limitRate } from '@/server/core/rateLimit'
import { acknowledgeChange } from '@/server/features/diary/service'
import { implement, ok } from '@/server/http/handlers'

import { calendarFile } from './calendar'
import { readHome } from './home'
import { diarySources } from './sources'

const DISMISSALS = { max: 200, perMinutes: 60 }

export const homeFeature: Feature = {
  routes: implement(homeContract, {
    'GET /home': readHome,
    'GET /diary/:kind/:id': (ctx, { params }) =>
      diarySources[params.kind].readVisible(ctx, params.id),
    'GET /diary/:kind/:id/calendar': async (ctx, { params }) =>
      calendarFile(ctx, await diarySources[params.kind].readVisible(ctx, params.id)),
    'POST /diary/:kind/:id/acknowledge': async (ctx, { params }) => {
      await diarySources[params.kind].readVisible(ctx, params.id)
      await acknowledgeChange(ctx, ctx.actor.id, params.id)
      return ok
    },
    'PUT /recommendations/:refType/:refId': async (ctx, { params, body }) => {
      await limitRate(ctx, `dismiss ${ctx.actor.id}`, DISMISSALS)
      await ctx.db
        .insert(recommendations)
        .values({ ...params, ...body, userId: ctx.actor.id })
        .onConflictDoUpdate({ target: [recommendations.userId, recommendations.refId], set: body })
      publish(ctx, { user: ctx.actor.id }, { type: 'diary.changed' })
      return ok
    }
  }),
  userLeft: async (ctx, user) =>
    void (await ctx.db.delete(diaryChanges).where(eq(diaryChanges.userId, user.id))),
  userErased: async (ctx, user) =>
    void (await ctx.db.delete(recommendations).where(eq(recommendations.userId, user.id)))
}
