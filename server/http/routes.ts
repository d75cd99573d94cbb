import type { FastifyInstance, FastifyReply, FastifyRequest, HTTPMethods } from 'fastify'
import { z } from 'zod'

import { id } from '@/domain/contracts/fields'
import type { Route } from '@/domain/contracts/route'
import { newContext, transaction } from '@/server/core/context'
import type { Actor, ActorContext, Context, Runtime } from '@/server/core/context'
import { Refusal } from '@/server/core/refusal'
import { actorByToken, holdMembership } from '@/server/features/auth/actors'

import { authorise } from './access'
import type { FileAnswer, Handlers } from './handlers'
import { claimKey, idempotently } from './idempotency'

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null
  }
}

const MAX_NESTING = 16

const nestsDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((part) => nestsDeeperThan(levels - 1, part)))

const errorBody = z.object({ code: z.string(), message: z.string(), field: z.string().optional() })

function schemaOf(url: string, route: Route): Record<string, unknown> {
  const names = url.match(/(?<=:)\w+/g)
  const params =
    route.params ?? (names && z.object(Object.fromEntries(names.map((name) => [name, id]))))
  return {
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.response !== 'file' && {
      response: { [route.creates ? 201 : 200]: route.response, '4xx': errorBody }
    })
  }
}

function sendFile(reply: FastifyReply, file: FileAnswer): FastifyReply {
  if (file.downloadAs)
    reply.header(
      'content-disposition',
      `attachment; filename="${file.downloadAs.replace(/[^\w.-]+/g, '-')}"`
    )
  return reply
    .code(file.status ?? 200)
    .type(file.mediaType)
    .send(file.content)
}

function runOnce<Result>(
  ctx: Context,
  request: FastifyRequest,
  work: (ctx: Context) => Promise<Result>
): Promise<Result> {
  const key = request.headers['idempotency-key']
  if (!request.actor) return transaction(ctx, work)
  return transaction(ctx as ActorContext, async (ctx) => {
    const [, attempt] = await Promise.all([
      holdMembership(ctx),
      typeof key === 'string' && claimKey(ctx, key, [request.method, request.url, request.body])
    ])
    return attempt ? idempotently(ctx, attempt, () => work(ctx)) : work(ctx)
  })
}

export function addRoutes(app: FastifyInstance, runtime: Runtime, handlers: Handlers): void {
  for (const { key, route, handler } of handlers) {
    const [method, url] = key.split(' ') as [HTTPMethods, string]
    const { access } = route
    app.route({
      method,
      url,
      schema: schemaOf(url, route),
      bodyLimit: route.maxBodyBytes,
      // Before the body is read, so that a stranger cannot make us parse one.
      onRequest: async (request) => {
        if (access === 'public') return
        const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
        request.actor = authorise(await actorByToken(newContext(runtime), token), access)
      },
      preValidation: (request, _reply, next) => {
        if (nestsDeeperThan(MAX_NESTING, request.body))
          throw new Refusal('invalid_input', `A body nests at most ${MAX_NESTING} levels deep.`)
        if (route.body) request.body ??= {}
        next()
      },
      handler: async (request, reply) => {
        const ctx = { ...newContext(runtime), actor: request.actor }
        const once = <Result>(work: (ctx: Context) => Promise<Result>): Promise<Result> =>
          runOnce(ctx, request, work)
        const { params, query, body, ip: address } = request
        const input = {
          params,
          query,
          body,
          address,
          once,
          origin: runtime.publicUrl ?? `${request.protocol}://${request.host}`
        }
        const answer = await (typeof handler !== 'function'
          ? handler.unwrapped(ctx, input)
          : method === 'GET'
            ? handler(ctx, input)
            : once((ctx) => handler(ctx, input)))
        reply.header('cache-control', 'no-store').header('x-server-time', runtime.ports.clock.now())
        return route.response === 'file'
          ? sendFile(reply, answer as FileAnswer)
          : reply.code(route.creates ? 201 : 200).send(answer)
      }
    })
  }
}
