import { eq } from 'drizzle-orm'

import { serviceRequests } from '@/db/schema/requests'
import { requestContract } from '@/domain/contracts/requests'
import { rangeFrom } from '@/domain/rules/slots'
import type { Feature } from '@/server/core/feature'
import { dayGrid, slotAgain } from '@/server/features/availability/service'
import { eraseNotes, sendReminders } from '@/server/features/diary/service'
import { implement } from '@/server/http/handlers'

import { bookService, previewSeries } from './booking'
import { activeServices, asBookable, readService } from './catalog'
import { requestDiary } from './diary'
import { cancelRequest, cancelUnstartedRequests, moveRequest, restoreRequests } from './service'

export const requestsFeature: Feature = {
  routes: implement(requestContract, {
    'GET /services': async (ctx) => ({ items: await activeServices(ctx) }),
    'GET /services/:id/slots': async (ctx, { params, query }) => ({
      items: await dayGrid(ctx, asBookable(await readService(ctx, params.id)), query)
    }),
    'GET /services/:id/series': async (ctx, { params, query }) =>
      previewSeries(ctx, await readService(ctx, params.id), query.slotStart, query),
    'POST /service-requests': (ctx, { body }) => bookService(ctx, body),
    'GET /service-requests': (ctx, { query }) =>
      requestDiary.page(ctx, eq(serviceRequests.userId, ctx.actor.id), query),
    'GET /service-requests/:id': (ctx, { params }) => requestDiary.readVisible(ctx, params.id),
    'GET /service-requests/:id/again': async (ctx, { params }) => {
      const { serviceId, start, status } = await requestDiary.readVisible(ctx, params.id)
      const service = await readService(ctx, serviceId)
      return slotAgain(ctx, asBookable(service), {
        ...rangeFrom(start, service.durationMin),
        status,
        seats: []
      })
    },
    'POST /service-requests/:id/move': (ctx, { params, body }) => moveRequest(ctx, params.id, body),
    'POST /service-requests/:id/cancel': async (ctx, { params, body }) => ({
      items: await cancelRequest(ctx, params.id, body)
    }),
    'POST /service-requests/restore': async (ctx, { body }) => ({
      items: await restoreRequests(ctx, body.ids)
    })
  }),
  sweep: (ctx) => sendReminders(ctx, serviceRequests, requestDiary),
  userLeft: (ctx, user) => cancelUnstartedRequests(ctx, eq(serviceRequests.userId, user.id), null),
  userErased: (ctx, user) => eraseNotes(ctx, serviceRequests, user.id)
}
