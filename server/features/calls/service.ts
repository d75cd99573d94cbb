import { createHmac } from 'node:crypto'

import { and, eq, gt, isNull, lte, or } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { calls } from '@/db/schema/calls'
import { only } from '@/db/sql'
import type { CallEnding, CallEvent, Line } from '@/domain/contracts/calls'
import { DESK, RING_SECONDS } from '@/domain/rules/messages'
import { addMinutes } from '@/domain/rules/time'
import { joinParts } from '@/domain/rules/wording'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import type { Audience } from '@/server/core/events'
import { limitRate } from '@/server/core/rateLimit'
import { found, Refusal } from '@/server/core/refusal'
import { appendMessage, nameOf, reachThread, threadOf } from '@/server/features/messages/service'
import { readUser } from '@/server/features/people/service'

type Call = typeof calls.$inferSelect

const CALLING_RATE = { max: 60, perMinutes: 10 }
const LONGEST_CALL_MINUTES = 4 * 60

const calledIn = ({ calleeId, answererId }: Call): Audience => {
  const user = answererId ?? calleeId
  return user ? { user } : 'staff'
}

function tellBoth(ctx: Context, call: Call, event: CallEvent): void {
  publish(ctx, { user: call.callerId }, event)
  publish(ctx, calledIn(call), event)
}

/** The credentials are coturn's `use-auth-secret` kind, and last as long as a call can. */
function lineOf({ runtime: { turn }, now }: Context, id: string): Line {
  if (!turn) return { id, iceServers: [] }
  const username = `${Math.floor(Date.parse(addMinutes(now, LONGEST_CALL_MINUTES)) / 1000)}:${id}`
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64')
  return { id, iceServers: [{ urls: turn.urls, username, credential }] }
}

export async function startCall(ctx: ActorContext, peerId: string): Promise<Line> {
  const { actor } = ctx
  await reachThread(ctx, actor, peerId)
  await limitRate(ctx, `calls ${actor.id}`, CALLING_RATE)
  const calleeId = peerId === DESK ? null : peerId
  const call = only(
    await ctx.db
      .insert(calls)
      .values({ callerId: actor.id, calleeId, expiresAt: addMinutes(ctx.now, RING_SECONDS / 60) })
      .returning()
  )
  const name = joinParts(nameOf(actor), calleeId === null && actor.unitNumber)
  publish(ctx, calledIn(call), { type: 'call.ringing', id: call.id, name })
  return lineOf(ctx, call.id)
}

const rings = ({ actor }: ActorContext): SQL | undefined =>
  actor.role === 'staff' ? isNull(calls.calleeId) : eq(calls.calleeId, actor.id)

export async function acceptCall(ctx: ActorContext, id: string): Promise<Line> {
  const [row] = await ctx.db
    .select()
    .from(calls)
    .where(and(eq(calls.id, id), rings(ctx), gt(calls.expiresAt, ctx.now)))
    .for('update')
  const call = found(row, 'call')
  if (call.answererId) throw new Refusal('conflict', 'This call has already been answered.')
  await ctx.db
    .update(calls)
    .set({ answererId: ctx.actor.id, expiresAt: addMinutes(ctx.now, LONGEST_CALL_MINUTES) })
    .where(eq(calls.id, id))
  tellBoth(ctx, call, { type: 'call.answered', id })
  return lineOf(ctx, id)
}

async function finish(
  ctx: Context,
  where: SQL | undefined,
  ifRinging: (call: Call) => CallEnding
): Promise<Call[]> {
  const ended = await ctx.db.delete(calls).where(where).returning()
  for (const call of ended) {
    const ending = call.answererId ? 'ended' : ifRinging(call)
    tellBoth(ctx, call, { type: 'call.ended', id: call.id, ending })
    if (ending === 'ended') continue
    const thread = threadOf(await readUser(ctx, call.callerId), call.calleeId ?? DESK)
    await appendMessage(ctx, thread, {
      senderId: call.callerId,
      kind: 'missed_call',
      body: 'Missed call'
    })
  }
  return ended
}

export const involves = (userId: string): SQL | undefined =>
  or(eq(calls.callerId, userId), eq(calls.calleeId, userId), eq(calls.answererId, userId))

/** One of the staff cannot decline for the whole desk, so a ringing desk call is not theirs to end. */
export async function endCall(ctx: ActorContext, id: string): Promise<void> {
  const { actor } = ctx
  const ended = await finish(ctx, and(eq(calls.id, id), involves(actor.id)), ({ callerId }) =>
    callerId === actor.id ? 'unanswered' : 'declined'
  )
  found(ended[0], 'call')
}

export async function endExpiredCalls(ctx: Context): Promise<void> {
  await finish(ctx, lte(calls.expiresAt, ctx.now), () => 'unanswered')
}

export async function endCallsOf(ctx: Context, user: { id: string }): Promise<void> {
  await finish(ctx, involves(user.id), () => 'ended')
}
