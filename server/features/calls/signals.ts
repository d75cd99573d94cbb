import { and, eq } from 'drizzle-orm'

import { calls } from '@/db/schema/calls'
import { signalMessage } from '@/domain/contracts/calls'
import { transaction } from '@/server/core/context'
import type { ActorContext } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { found, Refusal } from '@/server/core/refusal'

import { involves } from './service'

/** An event crosses processes in under 8,000 bytes; a voice call's offer takes about 1,500. */
const MAX_SIGNAL_BYTES = 7000

const forCalls = signalMessage.pick({ type: true })

export async function relaySignal(ctx: ActorContext, message: unknown): Promise<void> {
  if (!forCalls.safeParse(message).success) return
  const { data: event } = signalMessage.safeParse(message)
  if (!event)
    throw new Refusal(
      'invalid_input',
      'A call signal needs the call’s id, and an offer, an answer or a candidate.'
    )
  if (Buffer.byteLength(JSON.stringify(event)) > MAX_SIGNAL_BYTES)
    throw new Refusal('too_large', `A call signal has at most ${MAX_SIGNAL_BYTES} bytes.`)
  await transaction(ctx, async (ctx) => {
    const [call] = await ctx.db
      .select()
      .from(calls)
      .where(and(eq(calls.id, event.id), involves(ctx.actor.id)))
    const { callerId, answererId } = found(call, 'call')
    if (!answererId) throw new Refusal('conflict', 'This call has not been answered yet.')
    publish(ctx, { user: ctx.actor.id === callerId ? answererId : callerId }, event)
  })
}
