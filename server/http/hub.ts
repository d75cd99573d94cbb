import type { WebSocket } from 'ws'

import { SOCKET_UNAUTHENTICATED } from '@/domain/contracts/events'
import { newContext } from '@/server/core/context'
import type { Actor, Runtime } from '@/server/core/context'
import type { Audience, Envelope } from '@/server/core/events'
import { actorBySession } from '@/server/features/auth/actors'

const SERVICE_RESTART = 1012

export type Connection = { socket: WebSocket; actor: Actor }

type Hub = {
  join: (connection: Connection) => void
  deliver: (envelope: Envelope) => void
  /** Clients refetch when they reconnect, which is how they catch up on missed events. */
  dropAll: () => void
}

const roomOf = (to: Audience): string =>
  typeof to === 'string' ? to : 'user' in to ? to.user : to.household

function roomsOf(actor: Actor): string[] {
  if (actor.status !== 'active') return [actor.id]
  return [actor.id, 'everyone', actor.householdId ?? 'staff']
}

/** The sockets open on this process, by who may hear what. */
export function createHub(runtime: Runtime): Hub {
  const rooms = new Map<string, Set<Connection>>()

  function enter(connection: Connection): void {
    for (const room of roomsOf(connection.actor))
      rooms.set(room, (rooms.get(room) ?? new Set()).add(connection))
  }

  function leave(connection: Connection): void {
    for (const room of roomsOf(connection.actor)) {
      rooms.get(room)?.delete(connection)
      if (rooms.get(room)?.size === 0) rooms.delete(room)
    }
  }

  /** The socket hears nothing until its account has been read again. */
  async function recheck(connection: Connection, message: string): Promise<void> {
    const { socket } = connection
    leave(connection)
    const actor = await actorBySession(newContext(runtime), connection.actor.sessionId)
    if (!actor || actor.status === 'disabled') return socket.close(SOCKET_UNAUTHENTICATED)
    if (socket.readyState !== socket.OPEN) return
    connection.actor = actor
    enter(connection)
    socket.send(message)
  }

  return {
    join(connection) {
      enter(connection)
      connection.socket.once('close', () => leave(connection))
    },
    deliver({ to, event }) {
      const message = JSON.stringify(event)
      for (const connection of [...(rooms.get(roomOf(to)) ?? [])]) {
        if (event.type !== 'account.changed') connection.socket.send(message)
        else recheck(connection, message).catch(() => connection.socket.close(SERVICE_RESTART))
      }
    },
    dropAll() {
      for (const room of rooms.values())
        for (const { socket } of room) socket.close(SERVICE_RESTART)
    }
  }
}
