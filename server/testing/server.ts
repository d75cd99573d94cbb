import { openDatabase } from '@/db/open'
import { addMinutes } from '@/domain/rules/time'
import { buildApp } from '@/server/app'
import { newContext, transaction } from '@/server/core/context'
import { startSession } from '@/server/features/auth/service'
import { findOrAddUser, readUser } from '@/server/features/people/service'
import { runDueJobs, runSweeps } from '@/server/jobs/worker'
import { testCardPayments } from '@/server/ports/cardPayments'
import { simulatedDoors } from '@/server/ports/doorController'
import { localNotifier } from '@/server/ports/notifier'

import { httpClient } from './client'
import { manualClock } from './clock'
import { scratchStorage } from './storage'

/** The real server on loopback, with its own copy of the demo building and a clock that stands still. */
export async function startTestServer({ ports = {}, ...options } = {}) {
  const storage = await scratchStorage(process.env.TEST_TEMPLATE)
  const database = await openDatabase(storage)
  const clock = manualClock()
  const codes = new Map<string, string>()
  const codeSender = {
    channels: ['email', 'phone'],
    send: async ({ target }, code) => void codes.set(target, code)
  }
  const { app, runtime } = await buildApp({
    database,
    logLevel: 'error',
    ports: {
      clock,
      codeSender,
      notifier: localNotifier,
      cardPayments: testCardPayments,
      doorController: simulatedDoors,
      ...ports
    },
    ...options
  })
  const origin = await app.listen({ host: '127.0.0.1', port: 0 })
  const inTransaction = (work) => transaction(newContext(runtime), work)

  /** A client for `<name>@example.com` that stays signed in as the clock moves. An unknown name is a pending user. */
  async function as(name: string) {
    const id = await inTransaction((ctx) =>
      findOrAddUser(ctx, { channel: 'email', target: `${name}@example.com` })
    )
    let session
    let goodUntil = ''
    const client = httpClient(origin, async () => {
      if (clock.now() >= goodUntil) {
        goodUntil = addMinutes(clock.now(), 15)
        session = inTransaction((ctx) => startSession(ctx, id))
      }
      return (await session).accessToken
    })
    return { ...client, user: await readUser(newContext(runtime), id) }
  }

  return {
    app,
    runtime,
    origin,
    storage,
    clock,
    codes,
    as,
    inTransaction,
    db: database.db,
    anonymous: httpClient(origin, async () => undefined),
    /** Does what the worker would do at the clock's time. */
    async work() {
      await runSweeps(runtime)
      await runDueJobs(runtime)
    },
    async close() {
      const closing = app.close()
      app.server.closeAllConnections()
      await closing
      await database.close()
      await storage.remove()
    }
  }
}
