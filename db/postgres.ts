import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'

import { casing } from './database'
import type { Database, Db, Listener } from './database'
import { pipelined, sendAhead } from './pipeline'

const POOL_SIZE = 10
const CONNECT_TIMEOUT_MS = 8000
const RELISTEN_MS = 500

// A lost connection also fails its running query, which is where it gets reported.
const ignoreLostConnection = (): void => {}

/** Has the statements of one tick leave in one packet, since a write costs more than building them. */
class BatchingClient extends pg.Client {
  override query(...call: unknown[]): never {
    const { stream } = this.connection
    if (!stream.writableCorked) {
      stream.cork()
      process.nextTick(() => stream.uncork())
    }
    return Reflect.apply(super.query, this, call) as never
  }
}

/** Listens on a connection of its own, and connects again for as long as it takes. */
async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener
): Promise<() => Promise<void>> {
  let client: pg.Client
  let retry: NodeJS.Timeout | undefined
  let stopped = false

  async function connect(): Promise<void> {
    client = new pg.Client(config)
    client.on('error', ignoreLostConnection)
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''))
    await client.connect()
    await client.query(`listen ${pg.escapeIdentifier(channel)}`)
    client.once('end', reconnect)
  }
  function reconnect(): void {
    if (!stopped) retry = setTimeout(() => connect().then(listener.onGap, reconnect), RELISTEN_MS)
  }

  await connect()
  return async () => {
    stopped = true
    clearTimeout(retry)
    await client.end()
  }
}

export function openPostgres(connectionString: string): Database {
  const config = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // A building's data fits in memory, where an index is as cheap to read as a table.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1'
  }
  const pool = new pg.Pool({
    ...config,
    Client: BatchingClient,
    pipeline: true,
    max: POOL_SIZE,
    idleTimeoutMillis: 10 * 60_000
  })
  const handles = new WeakMap<pg.PoolClient, Db>()
  const listeners: (() => Promise<void>)[] = []
  pool.on('error', ignoreLostConnection)
  pool.on('connect', (client) => {
    client.on('error', ignoreLostConnection)
    handles.set(client, drizzle({ client, casing }) as unknown as Db)
  })

  return {
    engine: 'postgres',
    db: drizzle({ client: pool, casing }) as unknown as Db,
    // Drizzle's own transaction keeps the connection for ever when BEGIN fails.
    transaction: async (work) => {
      const client = await pool.connect()
      const db = handles.get(client) as Db
      try {
        return await pipelined(db, async () => {
          await sendAhead(db, client.query('begin'))
          const result = await work(db)
          await client.query('commit')
          return result
        })
      } catch (error) {
        await client.query('rollback').catch(ignoreLostConnection)
        throw error
      } finally {
        client.release()
      }
    },
    listen: async (channel, listener) =>
      void listeners.push(await keepListening(config, channel, listener)),
    close: async () => {
      await Promise.all(listeners.map((stop) => stop()))
      await pool.end()
    }
  }
}
