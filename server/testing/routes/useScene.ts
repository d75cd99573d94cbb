import { beforeAll, beforeEach } from 'vitest'

import { rateLimits } from '@/db/schema/plumbing'

import { useTestServer } from '..'

import { setScene } from './scene'
import type { Scene } from './scene'

/** A test server with the scene set. Its clock stands still, so rate limits are cleared by hand. */
export function useScene() {
  const server = useTestServer()
  const scene = {} as Scene
  const clearRateLimits = () => server.db.delete(rateLimits).execute()

  async function requestCode(email: string) {
    await server.anonymous.post('/auth/request-code', { email })
    return server.codes.get(email)
  }

  beforeAll(
    async () => void Object.assign(scene, await setScene({ origin: server.origin, requestCode }))
  )
  beforeEach(clearRateLimits)
  return { server, scene, clearRateLimits }
}

/** The operations in /openapi.json, keyed as the table is. */
export async function describedRoutes(scene: Scene) {
  const { paths } = await scene.signedOut.get('/openapi.json')
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
        operation
      ])
    )
  )
}
