import { callContract } from '@/domain/contracts/calls'
import { transaction } from '@/server/core/context'
import type { Feature } from '@/server/core/feature'
import { implement, ok } from '@/server/http/handlers'

import { acceptCall, endCall, endCallsOf, endExpiredCalls, startCall } from './service'
import { relaySignal } from './signals'

export const callsFeature: Feature = {
  routes: implement(callContract, {
    'POST /calls': (ctx, { body }) => startCall(ctx, body.peerId),
    'POST /calls/:id/accept': (ctx, { params }) => acceptCall(ctx, params.id),
    'POST /calls/:id/end': async (ctx, { params }) => {
      await endCall(ctx, params.id)
      return ok
    }
  }),
  socketMessage: relaySignal,
  sweep: (ctx) => transaction(ctx, endExpiredCalls),
  userLeft: endCallsOf,
  userErased: endCallsOf
}
