import type { FastifyBaseLogger } from 'fastify'
import type { LRUCache } from 'lru-cache'

import type { Database, Db } from '@/db/database'
import type { Building, User } from '@/domain/contracts/auth'
import type { Instant } from '@/domain/rules/time'
import type { Ports } from '@/server/ports'

import { flushEvents } from './events'
import type { Envelope } from './events'
import type { Feature } from './feature'

/** What lives as long as the server does. */
export type Runtime = {
  database: Database
  ports: Ports
  building: Building
  secret: string
  /** The address at which people reach this server, if the operator gave one. */
  publicUrl?: string
  /** The operator's own TURN servers, and the secret that coturn shares with us. */
  turn?: { urls: string[]; secret: string }
  features: Feature[]
  cache: LRUCache<string, Promise<unknown>>
  log: FastifyBaseLogger
}

/** What one request, job or sweep works with. */
export type Context = {
  runtime: Runtime
  db: Db
  now: Instant
  building: Building
  ports: Ports
  /** The events to send on commit; null outside a transaction. */
  events: Envelope[] | null
}

export type Actor = User & { sessionId: string; floor: number | null }
export type HouseholdActor = Actor & {
  householdId: string
  unitId: string
  unitNumber: string
  floor: number
}
export type ActorContext = Context & { actor: Actor }
export type HouseholdContext = Context & { actor: HouseholdActor }

export const newContext = (runtime: Runtime): Context => ({
  runtime,
  db: runtime.database.db,
  now: runtime.ports.clock.now(),
  building: runtime.building,
  ports: runtime.ports,
  events: null
})

/**
 * Commits a change together with its jobs and events, or joins the transaction already open.
 * Name the callback's argument `ctx` too: the outer handle would hang if used inside.
 */
export function transaction<Outer extends Context, Result>(
  outer: Outer,
  work: (ctx: Outer) => Promise<Result>
): Promise<Result> {
  if (outer.events) return work(outer)
  return outer.runtime.database.transaction(async (db) => {
    const events: Envelope[] = []
    const result = await work({ ...outer, db, events })
    await flushEvents(db, events)
    return result
  })
}

/** Part of a `remember` key that changes every hour. */
export const hourOf = ({ now }: Context): string => now.slice(0, 13)

/** Keeps a result in this process. The key must change whenever the result would. */
export function remember<Value>(
  ctx: Context,
  key: string,
  load: () => Promise<Value>
): Promise<Value> {
  // A transaction sees rows that may never be committed.
  if (ctx.events) return load()
  const { cache } = ctx.runtime
  const known = cache.get(key) as Promise<Value> | undefined
  if (known) return known
  const loading = load()
  cache.set(key, loading)
  loading.catch(() => cache.delete(key))
  return loading
}
