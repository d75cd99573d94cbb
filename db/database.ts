import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'

type Result<Row> = { rows: Row[] }

interface Rows extends PgQueryResultHKT {
  type: Result<this['row']>
}

/** What queries run on: a transaction, or the whole database. */
export type Db = Omit<PgDatabase<Rows>, 'transaction'>

export type Listener = {
  onMessage: (payload: string) => void
  /** Called after a lost connection is back, when messages may have been missed. */
  onGap: () => void
}

export type Database = {
  engine: 'embedded' | 'postgres'
  db: Db
  transaction: <Value>(work: (db: Db) => Promise<Value>) => Promise<Value>
  listen: (channel: string, listener: Listener) => Promise<void>
  close: () => Promise<void>
}

export const casing = 'snake_case'

/** The SQLSTATE of a failed query. */
export const sqlState = (error: unknown): string | undefined =>
  (error as { cause?: { code?: string } }).cause?.code
