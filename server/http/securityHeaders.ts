import helmet from '@fastify/helmet'
import type { FastifyInstance } from 'fastify'

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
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
}
