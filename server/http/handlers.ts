import type { z } from 'zod'

import type { Access, Contract, PathParams, Route } from '@/domain/contracts/route'
import type { ActorContext, Context, HouseholdContext } from '@/server/core/context'

export type FileAnswer = {
  content: Buffer | string
  mediaType: string
  downloadAs?: string
  status?: number
}

type ContextFor<Who extends Access> = Who extends 'public'
  ? Context
  : Who extends 'household' | 'resident'
    ? HouseholdContext
    : ActorContext

type Part<R, Name extends 'body' | 'query'> =
  R extends Record<Name, infer Schema> ? Record<Name, z.output<Schema>> : unknown

type Input<Key, R extends Route> = PathParams<Key, R> &
  Part<R, 'body'> &
  Part<R, 'query'> & {
    /** The caller's network address. */
    address: string
    /** The base of links back to this server. */
    origin: string
    /** Runs `work` in a transaction; a repeated Idempotency-Key returns the first result instead. */
    once: <Result>(work: (ctx: ContextFor<R['access']>) => Promise<Result>) => Promise<Result>
  }

type Handler<Key, R extends Route> = (
  ctx: ContextFor<R['access']>,
  input: Input<Key, R>
) => Promise<R['response'] extends 'file' ? FileAnswer : z.input<R['response']>>

/**
 * A handler that is not a GET runs inside `once`. Give it as `{ unwrapped }` where it calls an
 * outside system or must keep a write although it refuses; it then opens its own transactions.
 */
type Implementation<C extends Record<string, Route>> = {
  [Key in keyof C]: Handler<Key, C[Key]> | { unwrapped: Handler<Key, C[Key]> }
}

type AnyHandler = (ctx: Context, input: Record<string, unknown>) => Promise<unknown>
export type Handlers = {
  key: string
  route: Route
  handler: AnyHandler | { unwrapped: AnyHandler }
}[]

export const implement = <C extends Contract & Record<string, Route>>(
  contract: C,
  handlers: Implementation<C>
): Handlers =>
  Object.entries(contract).map(([key, route]) => ({
    key,
    route,
    handler: handlers[key] as unknown as AnyHandler
  }))

export const ok = { ok: true } as const
