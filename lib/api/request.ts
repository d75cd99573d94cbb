import type { z } from 'zod'

import type { Api } from '@/domain/contracts'
import type { PathParams } from '@/domain/contracts/route'
import { deviceOnline } from '@/lib/connection'

import { isRefusal, offlineError } from './errors'
import { send } from './http'

export type RouteKey = keyof Api
export type ReadKey = Extract<RouteKey, `GET ${string}`>

type Part<R, Name extends 'body' | 'query'> =
  R extends Record<Name, infer Schema>
    ? object extends z.input<Schema>
      ? Partial<Record<Name, z.input<Schema>>>
      : Record<Name, z.input<Schema>>
    : unknown

export type Input<Key extends RouteKey> = PathParams<Key, Api[Key]> &
  Part<Api[Key], 'body'> &
  Part<Api[Key], 'query'> & { idempotencyKey?: string }
export type Answer<Key extends RouteKey> = Api[Key]['response'] extends 'file'
  ? string
  : z.output<Api[Key]['response']>

type AnyInput = {
  params?: Record<string, string>
  query?: object
  body?: object
  idempotencyKey?: string
}

export const newIdempotencyKey = (): string =>
  `${Date.now()}-${Math.random().toString(36).slice(2)}`

// A write that is repeated before it had an answer keeps its key, so the server does it once.
let unanswered: { write: string; key: string } | null = null

/** Calls a route of the contract. A write made offline fails at once, and is never queued. */
export async function request<Key extends RouteKey>(
  route: Key,
  ...[input]: object extends Input<Key> ? [Input<Key>?] : [Input<Key>]
): Promise<Answer<Key>> {
  if (!deviceOnline.get()) throw offlineError()
  const { params, query, body, idempotencyKey } = (input ?? {}) as AnyInput
  const [method, path = ''] = route.split(' ')
  const config = {
    method,
    url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? '')),
    params: query
  }
  if (method === 'GET') return (await send<Answer<Key>>(config)).data

  const write = JSON.stringify([route, input])
  const attempt =
    unanswered?.write === write ? unanswered : { write, key: idempotencyKey ?? newIdempotencyKey() }
  const settle = (): void => void (unanswered === attempt && (unanswered = null))
  unanswered = attempt
  try {
    const { data } = await send<Answer<Key>>({
      ...config,
      data: body ?? {},
      headers: { 'Idempotency-Key': attempt.key }
    })
    settle()
    return data
  } catch (error) {
    if (isRefusal(error)) settle()
    throw error
  }
}
