import { and, eq } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { invites } from '@/db/schema/events'
import type { EventBooking, Invite } from '@/domain/contracts/eventBookings'
import { formatMoment, joinParts } from '@/domain/rules/wording'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { limitRate } from '@/server/core/rateLimit'
import { enforce, found, Refusal } from '@/server/core/refusal'
import { diaryChanged, linkTo } from '@/server/features/diary/service'
import { canReach } from '@/server/features/messages/service'
import { notify, withdrawNotices } from '@/server/features/notifications/service'
import { readUser } from '@/server/features/people/service'

import { bookingOf, setSpots, spotsHeld } from './bookings'
import { lockOpenEvent } from './catalog'
import { inviteDiary } from './diary'

const INVITES = { max: 60, perMinutes: 60 }

/** Call inside a transaction. A person gets one invite to an event, whoever sends it. */
export async function inviteToEvent(
  ctx: Context,
  { eventId, fromUserId, toUserId }: { eventId: string; fromUserId: string; toUserId: string }
): Promise<Invite> {
  enforce(fromUserId === toUserId && 'Choose someone other than yourself.', 'userId')
  const guest = found(
    (await canReach(ctx, fromUserId, toUserId)) ? await readUser(ctx, toUserId) : null,
    'person'
  )
  await limitRate(ctx, `invite ${fromUserId}`, INVITES)
  const event = await lockOpenEvent(ctx, eventId)
  const [added] = spotsHeld(await bookingOf(ctx, eventId, toUserId))
    ? []
    : await ctx.db
        .insert(invites)
        .values({ eventId, fromUserId, toUserId })
        .onConflictDoNothing()
        .returning()
  if (!added) throw new Refusal('conflict', `${guest.name} already has an invite or a booking.`)

  const invite = await inviteDiary.read(ctx, added.id)
  await notify(
    ctx,
    { user: toUserId },
    {
      topic: 'invites',
      title: `${invite.fromName} invited you`,
      body: joinParts(event.title, formatMoment(event.start, ctx.building)),
      link: linkTo(invite)
    }
  )
  publish(ctx, { user: toUserId }, { type: 'invite.new', id: invite.id, eventId: event.id })
  diaryChanged(ctx, toUserId)
  return invite
}

export async function acceptInvite(ctx: ActorContext, id: string): Promise<EventBooking> {
  const { eventId } = await inviteDiary.readVisible(ctx, id)
  const event = await lockOpenEvent(ctx, eventId)
  const held = spotsHeld(await bookingOf(ctx, eventId, ctx.actor.id))
  return setSpots(ctx, event, ctx.actor.id, held || 1)
}

export async function declineInvite(ctx: ActorContext, id: string): Promise<Invite> {
  await ctx.db
    .update(invites)
    .set({ state: 'declined' })
    .where(and(eq(invites.id, id), eq(invites.toUserId, ctx.actor.id), eq(invites.state, 'sent')))
  const invite = await inviteDiary.readVisible(ctx, id)
  if (invite.status === 'accepted')
    throw new Refusal('conflict', 'You have a spot already. Cancel the booking instead.')
  diaryChanged(ctx, ctx.actor.id)
  return invite
}

/** Deletes invites, and the notifications that name their sender. */
export async function withdrawInvites(ctx: Context, where: SQL | undefined): Promise<void> {
  for (const { id, toUserId } of await ctx.db.delete(invites).where(where).returning()) {
    await withdrawNotices(ctx, { user: toUserId }, linkTo({ kind: 'invite', id }))
    diaryChanged(ctx, toUserId)
  }
}
