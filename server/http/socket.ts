import websocket from '@fastify/websocket'
import type { FastifyInstance } from 'fastify'
import type { WebSocket } from 'ws'

import { SOCKET_UNAUTHENTICATED } from '@/domain/contracts/events'
import type { ServerEvent } from '@/domain/contracts/events'
import { newContext } from '@/server/core/context'
import type { Runtime } from '@/server/core/context'
import { EVENT_CHANNEL } from '@/server/core/events'
import type { Envelope } from '@/server/core/events'
import { Refusal } from '@/server/core/refusal'
import { actorByToken } from '@/server/features/auth/actors'

import { createHub } from './hub'
import type { Connection } from './hub'

const MAX_MESSAGE_BYTES = 64 * 1024
const MAX_MESSAGES_PER_BEAT = 300
const HEARTBEAT_MS = 30_000
const POLICY_VIOLATION = 1008

const send = (socket: WebSocket, event: ServerEvent): void => socket.send(JSON.stringify(event))

async function receive(
  runtime: Runtime,
  { socket, actor }: Connection,
  text: string
): Promise<void> {
  try {
    const message: unknown = JSON.parse(text)
    for (const feature of runtime.features)
      await feature.socketMessage?.({ ...newContext(runtime), actor }, message)
  } catch (error) {
    const isTheirs = error instanceof Refusal || error instanceof SyntaxError
    if (!isTheirs) runtime.log.error({ err: error }, 'Socket message failed')
    send(socket, {
      type: 'error',
      message: isTheirs ? error.message : 'Something went wrong on our side.'
    })
  }
}

/** Handles the socket's messages in order, and ends it if it floods us or stops answering pings. */
function attend(runtime: Runtime, connection: Connection): void {
  const { socket } = connection
  let answered = true
  let received = 0
  let handled = Promise.resolve()
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate()
    answered = false
    received = 0
    socket.ping()
  }, HEARTBEAT_MS)
  socket.on('pong', () => (answered = true))
  socket.on('close', () => clearInterval(heartbeat))
  socket.on('message', (data) => {
    if (++received > MAX_MESSAGES_PER_BEAT)
      return socket.close(POLICY_VIOLATION, 'Too many messages')
    handled = handled.then(() => receive(runtime, connection, data.toString()))
  })
}

/** A broken or oversized frame is the client's doing, and must not let it fill the error log. */
function drop({ log }: Runtime, error: NodeJS.ErrnoException, socket: WebSocket): void {
  if (error.code?.startsWith('WS_ERR_')) log.debug({ cause: error.code }, 'Socket refused')
  else log.error({ err: error }, 'Socket failed')
  socket.terminate()
}

export async function addSocket(app: FastifyInstance, runtime: Runtime): Promise<void> {
  const hub = createHub(runtime)
  await runtime.database.listen(EVENT_CHANNEL, {
    onMessage: (payload) => (JSON.parse(payload) as Envelope[]).forEach(hub.deliver),
    onGap: hub.dropAll
  })
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler: (error, socket) => drop(runtime, error, socket)
  })

  app.get<{ Querystring: { token?: unknown } }>(
    '/ws',
    {
      websocket: true,
      schema: { hide: true },
      // Before the upgrade, so that a socket hears everything from the moment it opens.
      preHandler: async (request) => {
        request.actor =
          (await actorByToken(newContext(runtime), String(request.query.token))) ?? null
      }
    },
    (socket, { actor }) => {
      // A browser cannot read the status of a refused upgrade, but it can read a close code.
      if (!actor || actor.status === 'disabled' || actor.role === 'gate')
        return socket.close(SOCKET_UNAUTHENTICATED)
      const connection = { socket, actor }
      hub.join(connection)
      attend(runtime, connection)
      send(socket, { type: 'ready' })
    }
  )
}
