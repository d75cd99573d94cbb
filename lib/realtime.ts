import { SOCKET_UNAUTHENTICATED } from '@/domain/contracts/events'
import type { ServerEvent } from '@/domain/contracts/events'

import { refreshTokens } from './api/http'
import { deviceOnline, serverReachable } from './connection'
import { address } from './device/address'
import { currentTokens } from './session'

const FIRST_WAIT_MS = 1000
const LONGEST_WAIT_MS = 30_000

const listeners = new Set<(event: ServerEvent) => void>()
let socket: WebSocket | null = null

/** `ready` arrives after every connection, first or not. Returns a function that stops listening. */
export function onServerEvent(listener: (event: ServerEvent) => void): () => void {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

/** False if there is no open socket; nothing is queued. */
export function sendOverSocket(message: object): boolean {
  if (socket?.readyState !== WebSocket.OPEN) return false
  socket.send(JSON.stringify(message))
  return true
}

/** Keeps one socket open, waiting 1 s doubling to 30 s between tries. Returns a function that stops. */
export function connectRealtime(): () => void {
  let wait = FIRST_WAIT_MS
  let retry: ReturnType<typeof setTimeout> | undefined

  function disconnect(): void {
    clearTimeout(retry)
    if (socket) socket.onclose = socket.onmessage = null
    socket?.close()
    socket = null
  }

  function connect(): void {
    disconnect()
    const token = currentTokens()?.accessToken
    if (!token || !deviceOnline.get()) return
    socket = new WebSocket(`${address.server.replace(/^http/, 'ws')}/ws?token=${token}`)
    socket.onmessage = ({ data }) => {
      const event = JSON.parse(data as string) as ServerEvent
      if (event.type === 'ready') {
        wait = FIRST_WAIT_MS
        serverReachable.set(true)
      }
      for (const listener of listeners) listener(event)
    }
    socket.onclose = ({ code }) => {
      // A refused refresh signs out by itself, and any other failure is tried again below.
      if (code === SOCKET_UNAUTHENTICATED) refreshTokens(token).catch(() => {})
      retry = setTimeout(connect, wait)
      wait = Math.min(wait * 2, LONGEST_WAIT_MS)
    }
  }

  connect()
  const stopWatchingDevice = deviceOnline.subscribe(connect)
  // An answered request shows that the server is back, so there is no need to wait out the backoff.
  const stopWatchingServer = serverReachable.subscribe(
    () => serverReachable.get() && socket?.readyState === WebSocket.CLOSED && connect()
  )
  return () => {
    stopWatchingDevice()
    stopWatchingServer()
    disconnect()
  }
}
