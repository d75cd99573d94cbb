import type { CallEvent } from './calls'

/** What the socket sends. Events name what changed; the app reads the change itself over HTTP. */
export type ServerEvent =
  | { type: 'ready' }
  | { type: 'error'; message: string }
  | { type: 'account.changed' }
  | { type: 'diary.changed' }
  | { type: 'queue.changed' }
  | { type: 'catalog.changed' }
  | { type: 'community.changed' }
  | { type: 'notification.new'; id: string; title: string; body: string; link: string }
  | { type: 'parcel.updated'; id: string; status: string }
  | { type: 'valet.status'; id: string; status: string }
  | { type: 'order.status'; id: string; status: string }
  | { type: 'invite.new'; id: string; eventId: string }
  | { type: 'message.new'; id: string; conversationId: string }
  | { type: 'message.read' }
  | CallEvent

export type EventType = ServerEvent['type']

/** The close code for a socket whose token is not, or no longer, good. */
export const SOCKET_UNAUTHENTICATED = 4401
