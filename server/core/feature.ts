import type { Handlers } from '@/server/http/handlers'
import type { Job } from '@/server/jobs/outbox'

import type { ActorContext, Context } from './context'

/**
 * Each runs inside the transaction of the change, before the record itself is changed. A preview
 * rolls that back, so a hook touches only the database.
 */
export type Hooks = {
  /** A user stops belonging to a household: cancel what is ahead of them and end what they granted. */
  userLeft: (ctx: Context, user: { id: string; householdId: string }) => Promise<void>
  /** A household moves out, after `userLeft` for each of its people. */
  householdEnded: (ctx: Context, household: { id: string }) => Promise<void>
  entryDeleted: (ctx: Context, entry: { id: string }) => Promise<void>
  /** An account is deleted, after `userLeft`: erase what is personal. The user's row stays, nameless. */
  userErased: (ctx: Context, user: { id: string }) => Promise<void>
}

export type Feature = Partial<Hooks> & {
  routes: Handlers
  jobs?: Job<never>[]
  /** Work that falls due with time. It runs every few seconds on every process, outside a transaction. */
  sweep?: (ctx: Context) => Promise<void>
  /** A parsed but unchecked message from a socket. Throwing a Refusal answers with an error event. */
  socketMessage?: (ctx: ActorContext, message: unknown) => Promise<void>
}

export async function runHook<Name extends keyof Hooks>(
  ctx: Context,
  name: Name,
  subject: Parameters<Hooks[Name]>[1]
): Promise<void> {
  for (const feature of ctx.runtime.features) await feature[name]?.(ctx, subject as never)
}
