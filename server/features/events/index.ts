import { and, eq, or } from 'drizzle-orm'

import { eventBookings, invites } from '@/db/schema/events'
import { eventContract } from '@/domain/contracts/eventBookings'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

import { bookSpots, cancelAllAhead, cancelBooking } from './bookings'
import { listEvents, readEvent } from './catalog'
import { addEvent, cancelEvent, changeEvent } from './desk'
import { acceptInvite, declineInvite, inviteToEvent, withdrawInvites } from './invites'
import { sweepEvents } from './sweep'

export const eventsFeature: Feature = {
  routes: implement(eventContract, {
    'GET /events': (ctx, { query }) => listEvents(ctx, query),
    'GET /events/:id': (ctx, { params }) => readEvent(ctx, params.id),
    'POST /events': (ctx, { body }) => addEvent(ctx, body),
    'PUT /events/:id': (ctx, { params, body }) => changeEvent(ctx, params.id, body),
    'POST /events/:id/cancel': (ctx, { params, body }) => cancelEvent(ctx, params.id, body.reason),
    'PUT /events/:id/booking': (ctx, { params, body }) =>
      bookSpots(ctx, params.id, ctx.actor.id, body.spots),
    'DELETE /events/:id/booking': (ctx, { params }) => cancelBooking(ctx, params.id, ctx.actor.id),
    'POST /events/:id/invites': (ctx, { params, body }) =>
      inviteToEvent(ctx, { eventId: params.id, fromUserId: ctx.actor.id, toUserId: body.userId }),
    'POST /invites/:id/accept': (ctx, { params }) => acceptInvite(ctx, params.id),
    'POST /invites/:id/decline': (ctx, { params }) => declineInvite(ctx, params.id)
  }),
  sweep: sweepEvents,
  async userLeft(ctx, { id }) {
    await cancelAllAhead(ctx, id)
    await withdrawInvites(
      ctx,
      or(eq(invites.toUserId, id), and(eq(invites.fromUserId, id), eq(invites.state, 'sent')))
    )
  },
  async userErased(ctx, { id }) {
    await withdrawInvites(ctx, eq(invites.fromUserId, id))
    await ctx.db.delete(eventBookings).where(eq(eventBookings.userId, id))
  }
}
