import swagger from '@fastify/swagger'
import { sql } from 'drizzle-orm'
import Fastify, { LogController } from 'fastify'
import type { FastifyInstance } from 'fastify'
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler
} from 'fastify-type-provider-zod'
import { LRUCache } from 'lru-cache'

import type { Database } from '@/db/database'
import { building } from '@/db/schema/building'
import { only } from '@/db/sql'

import type { Runtime } from './core/context'
import { Refusal } from './core/refusal'
import { features } from './features'
import { answerError, answerUnreadable, loggableError } from './http/errors'
import { addRoutes } from './http/routes'
import { addSecurityHeaders } from './http/securityHeaders'
import { addSocket } from './http/socket'
import { addWebApp } from './http/webApp'
import type { Ports } from './ports'

const MAX_BODY_BYTES = 256 * 1024
const CACHE_ENTRIES = 5000

type AppOptions = {
  database: Database
  ports: Ports
  logLevel: string
  webFolder?: string
  publicUrl?: string
  turn?: Runtime['turn']
  /** The addresses of the proxies whose X-Forwarded headers are believed. */
  trustProxy?: string
}

export async function buildApp(
  options: AppOptions
): Promise<{ app: FastifyInstance; runtime: Runtime }> {
  const { database, ports, publicUrl, turn } = options
  const app = Fastify({
    logger: { level: options.logLevel, serializers: { err: loggableError } },
    // Request lines would hold socket tokens and positions.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: answerError,
    clientErrorHandler: answerUnreadable
  })
  const { secret, ...settings } = only(await database.db.select().from(building))
  const runtime: Runtime = {
    database,
    ports,
    publicUrl,
    turn,
    building: settings,
    secret,
    features,
    cache: new LRUCache({ max: CACHE_ENTRIES }),
    log: app.log
  }

  app.decorateRequest('actor', null)
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(answerError)
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.')
  })
  // Clients often name JSON as the type of an empty body.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null, undefined))
  )

  addSecurityHeaders(app)
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Residence Concierge', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } }
    }
  })
  await addSocket(app, runtime)
  if (options.webFolder) await addWebApp(app, options.webFolder)
  for (const feature of features) addRoutes(app, runtime, feature.routes)

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger())
  app.get(
    '/health',
    { schema: { summary: 'Whether the server and its database are ready' } },
    async () => {
      await database.db
        .execute(sql`select 1`)
        .catch(() => Promise.reject(new Refusal('unavailable', 'The database is not answering.')))
      return { ok: true }
    }
  )
  return { app, runtime }
}
