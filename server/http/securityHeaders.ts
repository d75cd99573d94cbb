import type { FastifyInstance } from 'fastify'
import helmet from 'helmet'

const setHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The QR scanner is WebAssembly, and photos are shown from blobs.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // A phone on the building's own network reaches the demo over plain HTTP.
      upgradeInsecureRequests: null
    }
  }
})

/** Fastify's own plugin would build the policy again for every request. */
export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, next) =>
    setHeaders(request.raw, reply.raw, () => next())
  )
}
