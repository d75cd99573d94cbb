import type { Instant } from '@/domain/rules/time'

import { accountStorage } from './accountStorage'
import { hasCode, isRefusal, messageOf } from './api/errors'
import { newIdempotencyKey, request } from './api/request'
import type { Input, RouteKey } from './api/request'
import { refresh } from './cache'
import { now } from './clock'
import { onServerEvent } from './realtime'
import { account, currentAccount } from './session'
import { createStore } from './store'

export type QueuedKey = Extract<RouteKey, `POST ${string}`>

export type OutboxEntry<Key extends QueuedKey = QueuedKey> = {
  /** Also its idempotency key, so that a repeat after a lost answer changes nothing. */
  id: string
  route: Key
  input: Input<Key>
  queuedAt: Instant
  /** Why the server refused it. It then waits to be retried or discarded. */
  problem?: string
  /** The id of the record that it became. The entry stays until the lists have been refetched. */
  sentAs?: string
}

const KEY = 'outbox'
const RETRY_MS = 15_000

const post = request as (route: QueuedKey, input: object) => Promise<{ id?: string }>

export const outbox = createStore<OutboxEntry[]>([])

let changing: Promise<unknown> = Promise.resolve()
let wake = (): void => {}

/** Starts from what is stored, not from memory, since another browser tab may have added to it. */
function change(
  userId: string,
  edit: (entries: OutboxEntry[]) => OutboxEntry[]
): Promise<OutboxEntry[]> {
  const storage = accountStorage(userId)
  const changed = changing.then(async () => {
    const entries = edit(JSON.parse((await storage.getItem(KEY)) ?? '[]'))
    await storage.setItem(KEY, JSON.stringify(entries))
    if (account.get()?.user.id === userId) outbox.set(entries)
    return entries
  })
  changing = changed.catch(() => {})
  return changed
}

const mark = (userId: string, id: string, outcome: Partial<OutboxEntry>): Promise<unknown> =>
  change(userId, (entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, ...outcome } : entry))
  )

/** For messages and forum posts only. Resolves once the write is stored; it is sent when it can be. */
export async function enqueue<Key extends QueuedKey>(route: Key, input: Input<Key>): Promise<void> {
  const entry = { id: newIdempotencyKey(), route, input, queuedAt: now() } as OutboxEntry
  await change(currentAccount().user.id, (entries) => [...entries, entry])
  wake()
}

export async function retryEntry(id: string): Promise<void> {
  await mark(currentAccount().user.id, id, { problem: undefined })
  wake()
}

export async function discardEntry(id: string): Promise<void> {
  await change(currentAccount().user.id, (entries) => entries.filter((entry) => entry.id !== id))
}

/** Sends one at a time, and rejects at the first that gets no answer, so that none overtakes it. */
async function drain(userId: string): Promise<void> {
  for (;;) {
    const entries = await change(userId, (stored) => stored)
    if (account.get()?.user.id !== userId) return
    const next = entries.find(({ problem, sentAs }) => !problem && !sentAs)
    if (!next) break
    const outcome = await post(next.route, { ...next.input, idempotencyKey: next.id }).then(
      (made) => ({ sentAs: made.id ?? next.id }),
      (error) => {
        if (!isRefusal(error) && !hasCode(error, 'internal')) throw error
        return { problem: messageOf(error) }
      }
    )
    await mark(userId, next.id, outcome)
  }
  if (!outbox.get().some(({ sentAs }) => sentAs)) return
  await refresh()
  await change(userId, (entries) => entries.filter(({ sentAs }) => !sentAs))
}

/** Sends what is queued now, after each reconnect, and whenever more is added. Returns a function that stops. */
export function deliverOutbox(userId: string): () => void {
  let sending = Promise.resolve()
  let retry: ReturnType<typeof setTimeout> | undefined
  wake = () => {
    sending = sending
      .then(() => drain(userId))
      .catch(() => {
        clearTimeout(retry)
        retry = setTimeout(() => wake(), RETRY_MS)
      })
  }
  wake()
  const stopListening = onServerEvent(({ type }) => type === 'ready' && wake())
  return () => {
    stopListening()
    clearTimeout(retry)
    wake = () => {}
    outbox.set([])
  }
}
