import { fileURLToPath } from 'node:url'

import { sql } from 'drizzle-orm'
import { readMigrationFiles } from 'drizzle-orm/migrator'

import type { Db } from './database'

/** The statements of each migration, oldest first. The build copies the folder beside the bundle. */
export const schemaHistory = (): string[][] =>
  readMigrationFiles({
    migrationsFolder: fileURLToPath(new URL('./migrations', import.meta.url))
  }).map((migration) => migration.sql)

/** Moves the schema from having `from` migrations to having `to`. */
export async function advanceSchema(
  db: Db,
  history: string[][],
  from: number,
  to: number
): Promise<void> {
  await db.execute(sql`create table if not exists schema_migrations (position integer primary key)`)
  for (const [offset, statements] of history.slice(from, to).entries()) {
    for (const statement of statements) await db.execute(sql.raw(statement))
    await db.execute(sql`insert into schema_migrations values (${from + offset})`)
  }
}
