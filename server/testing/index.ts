import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest'

import { startTestServer } from './server'

export { ny, START } from './clock'
export { postgresUrl } from './storage'

/** A test server for the enclosing file or `describe`, or with `fresh` one for each test. */
export function useTestServer({ fresh = false, ...options } = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>
  const [before, after] = fresh ? [beforeEach, afterEach] : [beforeAll, afterAll]
  before(async () => void Object.assign(server, await startTestServer(options)))
  after(() => server.close())
  return server
}
