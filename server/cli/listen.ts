import type { Database } from '@/db/database'
import { buildApp } from '@/server/app'
import type { Runtime } from '@/server/core/context'
import { startWorker } from '@/server/jobs/worker'
import type { Ports } from '@/server/ports'
import type { Settings } from '@/server/settings'

import type { Installation } from './command'

/** Longer than a gateway call, and shorter than the 10 seconds that Docker waits. */
const DRAIN_MS = 8000

type Server = Installation & {
  settings: Settings
  database: Database
  ports: Ports
  /** May return a function to call when the server stops. */
  onReady: (runtime: Runtime) => (() => void) | void
}

function explain(error: NodeJS.ErrnoException, { HOST, PORT }: Settings): Error {
  if (error.code === 'EADDRINUSE')
    return new Error(
      `Port ${PORT} is taken. Stop the program that uses it, or set PORT to another number.`
    )
  return error.syscall
    ? new Error(`Cannot listen on HOST ${HOST} and PORT ${PORT}: ${error.message}`)
    : error
}

/** The listeners stay, since one Ctrl-C under npm arrives twice: from the terminal and from npm. */
const untilSignal = (): Promise<string> =>
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))

/** Serves until a signal, then lets running requests and jobs finish. */
export async function listenUntilStopped({ settings, onReady, ...parts }: Server): Promise<void> {
  const { TURN_URLS: urls, TURN_SECRET: secret } = settings
  const { app, runtime } = await buildApp({
    ...parts,
    logLevel: settings.LOG_LEVEL,
    publicUrl: settings.PUBLIC_URL,
    trustProxy: settings.TRUST_PROXY?.join(),
    turn: urls && secret ? { urls, secret } : undefined
  })
  if (settings.LOG_LEVEL === 'debug')
    // The route's pattern and not its address, which can hold a token or a position.
    app.addHook('onResponse', async ({ log, method, routeOptions, ip }, reply) =>
      log.debug(
        {
          method,
          route: routeOptions.url,
          ip,
          status: reply.statusCode,
          ms: Math.round(reply.elapsedTime)
        },
        'Answered'
      )
    )

  const address = await app
    .listen({ port: settings.PORT, host: settings.HOST })
    .catch(async (error) => {
      await app.close()
      throw explain(error, settings)
    })
  const signal = untilSignal()
  const stopWorker = startWorker(runtime)
  console.log(`${runtime.building.name} is ready at ${address}/app/`)
  const onStop = onReady(runtime)

  app.log.info({ signal: await signal }, 'Stopping')
  onStop?.()
  const cutOff = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS)
  // A connection that was busy at the signal would otherwise be kept alive after its answer.
  app.server.keepAliveTimeout = 1
  await Promise.all([app.close(), stopWorker()])
  clearTimeout(cutOff)
}
