import { and, eq, isNull } from 'drizzle-orm'

import { reservations } from '@/db/schema/reservations'
import { reservationContract } from '@/domain/contracts/reservations'
import type { Feature } from '@/server/core/feature'
import { dayGrid, slotAgain } from '@/server/features/availability/service'
import { eraseNotes } from '@/server/features/diary/service'
import { implement } from '@/server/http/handlers'

import { activeAmenities, asBookable, readAmenity } from './amenities'
import { reservationDiary } from './diary'
import {
  cancelReservation,
  cancelUpcomingReservations,
  confirmHold,
  moveReservation,
  reserve,
  restoreReservation
} from './service'
import { sweepReservations } from './sweep'

export const reservationsFeature: Feature = {
  routes: implement(reservationContract, {
    'GET /amenities': async (ctx) => ({ items: await activeAmenities(ctx) }),
    'GET /amenities/:id/slots': async (ctx, { params, query }) => ({
      items: await dayGrid(ctx, asBookable(await readAmenity(ctx, params.id)), query)
    }),
    'POST /reservations': (ctx, { body }) => reserve(ctx, body),
    'GET /reservations': (ctx, { query }) =>
      reservationDiary.page(
        ctx,
        and(eq(reservations.userId, ctx.actor.id), isNull(reservations.holdUntil)),
        query
      ),
    'GET /reservations/:id': (ctx, { params }) => reservationDiary.readVisible(ctx, params.id),
    'GET /reservations/:id/again': async (ctx, { params }) => {
      const earlier = await reservationDiary.readVisible(ctx, params.id)
      return slotAgain(ctx, asBookable(await readAmenity(ctx, earlier.amenityId)), earlier)
    },
    'POST /reservations/:id/confirm': (ctx, { params, body }) => confirmHold(ctx, params.id, body),
    'POST /reservations/:id/move': (ctx, { params, body }) => moveReservation(ctx, params.id, body),
    'POST /reservations/:id/cancel': (ctx, { params, body }) =>
      cancelReservation(ctx, params.id, body.reason),
    'POST /reservations/:id/restore': (ctx, { params }) => restoreReservation(ctx, params.id)
  }),
  sweep: sweepReservations,
  userLeft: (ctx, user) => cancelUpcomingReservations(ctx, eq(reservations.userId, user.id), null),
  userErased: (ctx, user) => eraseNotes(ctx, reservations, user.id)
}
