import type { Db } from './database'

const sentAhead = new WeakMap<Db, Promise<unknown>[]>()

/**
 * Goes on without waiting for the statement's answer, so that it shares a round trip with the next
 * ones. If it fails, its transaction does, with its error. Where nothing is pipelined, it waits.
 */
export async function sendAhead(db: Db, statement: Promise<unknown>): Promise<void> {
  const statements = sentAhead.get(db)
  if (!statements) return void (await statement)
  statement.catch(() => {})
  statements.push(statement)
}

/** Lets `work` send ahead on `db`. The earliest failure is thrown, since it causes the later ones. */
export async function pipelined<Value>(db: Db, work: () => Promise<Value>): Promise<Value> {
  const statements: Promise<unknown>[] = []
  sentAhead.set(db, statements)
  try {
    return await work()
  } finally {
    sentAhead.delete(db)
    for (const statement of statements) await statement
  }
}
