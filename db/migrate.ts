import { sql } from 'drizzle-orm'

import type { Database } from './database'
import { advanceSchema, schemaHistory } from './schemaHistory'

const MIGRATION_LOCK = 4_172_027

/** Applies what is missing in one transaction, under a lock that other starting servers wait on. */
export async function migrate(database: Database): Promise<void> {
  const history = schemaHistory()
  await database.transaction(async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`)
    // Advancing by nothing makes the table of applied migrations.
    await advanceSchema(db, history, 0, 0)
    const applied = (await db.execute(sql`select position from schema_migrations`)).rows.length
    if (applied > history.length)
      throw new Error(
        'This database was written by a newer release. Install that release to open it.'
      )
    await advanceSchema(db, history, applied, history.length)
  })
}
