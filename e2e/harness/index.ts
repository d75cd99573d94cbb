import { fileURLToPath } from 'node:url'

import { test as base, expect } from '@playwright/test'

import { startSession } from '@/server/features/auth/service'
import { startTestServer } from '@/server/testing/server'

import { signedInState } from './browser'

export { expect }
export { ny } from '@/server/testing/clock'

const webFolder = fileURLToPath(new URL('../../dist/web', import.meta.url))

export const test = base.extend({
  /** Replaces some of the server's ports: `test.use({ ports: { … } })`. */
  ports: [{}, { option: true }],

  server: async ({ ports }, use) => {
    const server = await startTestServer({ webFolder, ports })
    await use(server)
    await server.close()
  },

  /** `phones.open('resident', '/parcels')` gives a page in a private window, signed in unless the name is null. */
  phones: async ({ browser, server }, use) => {
    const contexts = []
    const crashes = []
    const unanswered = new Set()

    async function open(name: string | null, path = '/', options = {}) {
      const user = name && (await server.as(name)).user
      const storageState = user
        ? signedInState(
            server.origin,
            await server.inTransaction((ctx) => startSession(ctx, user.id))
          )
        : undefined
      const context = await browser.newContext({ baseURL: server.origin, storageState, ...options })
      contexts.push(context)
      await context.clock.install({ time: server.clock.now() })
      context.on(
        'request',
        (request) => request.resourceType() === 'xhr' && unanswered.add(request)
      )
      for (const ended of ['requestfinished', 'requestfailed'])
        context.on(ended, (request) => unanswered.delete(request))
      const page = await context.newPage()
      page.on('domcontentloaded', () => unanswered.clear())
      page.on('pageerror', (error) => crashes.push(error.stack))
      await page.goto(`/app${path}`)
      return page
    }

    /** Moves the server's clock and every phone's, and does the server's due work. */
    async function travelTo(instant: string) {
      const ahead = Date.parse(instant) - Date.parse(server.clock.now())
      // An answer that crossed the jump would give its phone a false offset from the server's clock.
      await expect.poll(() => unanswered.size).toBe(0)
      server.clock.set(instant)
      await Promise.all(contexts.map((context) => context.clock.fastForward(ahead)))
      await server.work()
    }

    await use({ open, travelTo })
    for (const context of contexts) await context.close()
    expect(crashes).toEqual([])
  }
})

/** The visible button whose name is this text, or matches this pattern. */
export const button = (scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true })

/** Visible text; screens under the top one keep theirs in the page. */
export const text = (scope, content: string | RegExp) =>
  scope.getByText(content).filter({ visible: true })
