import { and, eq, sql } from 'drizzle-orm'

import { orders, venues } from '@/db/schema/dining'
import { diningContract } from '@/domain/contracts/dining'
import { transaction } from '@/server/core/context'
import type { Feature } from '@/server/core/feature'
import { eraseNotes } from '@/server/features/diary/service'
import { implement } from '@/server/http/handlers'

import { cancelUnstartedOrders } from './changes'
import { isOpenOrder, orderDiary } from './diary'
import {
  cancelUnpaidOrders,
  chargeToUnit,
  payByCard,
  paymentOptions,
  paymentPageFor
} from './payment'
import { refundJob } from './refunds'
import { cancelOrder, placeOrder } from './service'
import {
  addDish,
  addVenue,
  changeDish,
  changeVenue,
  listDishes,
  listVenues,
  readDish,
  readMenu,
  readVenue,
  setVenueActive
} from './venues'

export const diningFeature: Feature = {
  routes: implement(diningContract, {
    'GET /venues': (ctx, { query }) => listVenues(ctx, query, eq(venues.active, true)),
    'GET /venues/:id': (ctx, { params }) => readMenu(ctx, params.id),
    'GET /dishes/:id': (ctx, { params }) => readDish(ctx, params.id),

    'GET /payment-options': async (ctx) => paymentOptions(ctx),
    'POST /orders': (ctx, { body }) => placeOrder(ctx, body),
    'GET /orders': (ctx, { query }) => orderDiary.page(ctx, eq(orders.userId, ctx.actor.id), query),
    'GET /orders/:id': (ctx, { params }) => orderDiary.readVisible(ctx, params.id),
    'GET /orders/:id/payment-page': (ctx, { params, query, origin }) =>
      paymentPageFor(ctx, params.id, query.returnTo, origin),
    'POST /orders/:id/pay': {
      unwrapped: (ctx, { params, body, once }) => payByCard(ctx, params.id, body.token, once)
    },
    'POST /orders/:id/charge-to-unit': (ctx, { params }) => chargeToUnit(ctx, params.id),
    'POST /orders/:id/cancel': (ctx, { params }) => cancelOrder(ctx, params.id),

    'GET /manage/venues': (ctx, { query }) => listVenues(ctx, query),
    'GET /manage/venues/:id': (ctx, { params }) => readVenue(ctx, params.id),
    'POST /manage/venues': (ctx, { body }) => addVenue(ctx, body),
    'PUT /manage/venues/:id': (ctx, { params, body }) => changeVenue(ctx, params.id, body),
    'POST /manage/venues/:id/active': (ctx, { params, body }) =>
      setVenueActive(ctx, params.id, body.active),
    'GET /manage/venues/:id/orders': async (ctx, { params, query }) => {
      const { id } = await readVenue(ctx, params.id)
      const hasDish = query.itemId
        ? sql`${orders.lines} @> ${JSON.stringify([{ itemId: query.itemId }])}::text::jsonb`
        : undefined
      return orderDiary.page(ctx, and(eq(orders.venueId, id), isOpenOrder, hasDish), query)
    },
    'GET /manage/venues/:id/dishes': (ctx, { params, query }) => listDishes(ctx, params.id, query),
    'POST /manage/venues/:id/dishes': (ctx, { params, body }) => addDish(ctx, params.id, body),
    'PATCH /manage/dishes/:id': (ctx, { params, body }) => changeDish(ctx, params.id, body)
  }),
  jobs: [refundJob],
  sweep: (ctx) => transaction(ctx, cancelUnpaidOrders),
  userLeft: (ctx, user) => cancelUnstartedOrders(ctx, eq(orders.userId, user.id), null),
  userErased: (ctx, user) => eraseNotes(ctx, orders, user.id)
}
