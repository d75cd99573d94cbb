import { z } from 'zod'

import { done, id } from './fields'
import { peerId } from './messages'
import type { Contract } from './route'

const signal = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), sdp: z.string() }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string(),
    sdpMid: z.string().nullable(),
    sdpMLineIndex: z.int().min(0).max(100).nullable()
  })
])
export type Signal = z.infer<typeof signal>

/** Sent over the socket by either party of an answered call, and passed on to the other. */
export const signalMessage = z.object({ type: z.literal('call.signal'), id, signal })

export type CallEnding = 'ended' | 'declined' | 'unanswered'

export type CallEvent =
  | { type: 'call.ringing'; id: string; name: string }
  | { type: 'call.answered'; id: string }
  | { type: 'call.ended'; id: string; ending: CallEnding }
  | z.infer<typeof signalMessage>

const iceServer = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string()
})

const line = z.object({ id, iceServers: z.array(iceServer) })
export type Line = z.infer<typeof line>

export const callContract = {
  'POST /calls': {
    summary: 'Ring someone whom the caller can message',
    access: 'active',
    creates: true,
    body: z.object({ peerId }),
    response: line
  },
  'POST /calls/:id/accept': {
    summary: 'Answer a call. The first to answer takes it, and sends the offer',
    access: 'active',
    response: line
  },
  'POST /calls/:id/end': { summary: 'Hang up or decline', access: 'active', response: done }
} satisfies Contract
