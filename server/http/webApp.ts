import path from 'node:path'

import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

// Not the icon font: the build trims it after its name is fixed.
const hasHashInName = /[-.][0-9a-f]{32}\.(?!ttf)/

/** Serves the web build under /app/, where any path that is not a file is a screen. */
export async function addWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, { root: folder, serve: false, preCompressed: true })
  const hidden = { schema: { hide: true } }
  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'))
  app.get('/app', hidden, (_request, reply) => reply.redirect('/app/'))
  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const wanted = request.params['*']
    const file = path.extname(wanted) ? wanted : 'index.html'
    return reply.sendFile(file, hasHashInName.test(file) ? { maxAge: '365d', immutable: true } : {})
  })
}
