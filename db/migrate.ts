import { fileURLToPath } from 'node:url'

import { sql } from 'drizzle-orm'
import { readMigrationFiles } from 'drizzle-orm/migrator'

import type { Database } from './database'

const MIGRATION_LOCK = 4_172_027
// The build copies the folder beside the bundle, so this holds there too.
const migrationsFolder = fileURLToPath(new URL('./migrations', import.meta.url))

/** Applies what is missing in one transaction, under a lock that other starting servers wait on. */
export async function migrate(database: Database): Promise<void> {
  const known = readMigrationFiles({ migrationsFolder })
  await database.transaction(async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`)
    await db.execute(
      sql`create table if not exists schema_migrations (position integer primary key)`
    )
    const { rows: applied } = await db.execute(sql`select position from schema_migrations`)
    if (applied.length > known.length) {
      throw new Error(
        'This database was written by a newer release. Install that release to open it.'
      )
    }
    for (const [position, migration] of [...known.entries()].slice(applied.length)) {
      for (const statement of migration.sql) await db.execute(sql.raw(statement))
      await db.execute(sql`insert into schema_migrations values (${position})`)
    }
  })
}
