import { sql } from 'drizzle-orm'

import type { Database, Db } from '@/db/database'
import { only } from '@/db/sql'

import { listTables } from './catalog'
import type { Table } from './catalog'
import { writeBackup } from './file'
import type { Entry, Header } from './file'

const ROWS_AT_ONCE = 2000
const FILES_AT_ONCE = 10

type Row = (string | null)[]

async function* batchesOf(db: Db, { name, columns }: Table): AsyncGenerator<Row[]> {
  const values = sql.join(
    columns.map((column) => sql`${sql.identifier(column.name)}::text`),
    sql`, `
  )
  const size = columns.some(({ type }) => type === 'bytea') ? FILES_AT_ONCE : ROWS_AT_ONCE
  await db.execute(
    sql`declare saved no scroll cursor for select to_json(array[${values}]) as cells from ${sql.identifier(name)}`
  )
  for (;;) {
    const { rows } = await db.execute<{ cells: Row }>(sql.raw(`fetch ${size} from saved`))
    if (rows.length === 0) break
    yield rows.map(({ cells }) => cells)
  }
  await db.execute(sql`close saved`)
}

/** Writes every table as it was at one moment, and returns the number of rows. */
export const backUp = (
  database: Database,
  file: string,
  about: Omit<Header, 'migrations'>
): Promise<number> =>
  database.transaction(async (db) => {
    await db.execute(sql`set transaction isolation level repeatable read, read only`)
    await db.execute(sql`set local datestyle = 'ISO'`)
    await db.execute(sql`set local extra_float_digits = 1`)
    const { migrations } = only(
      (
        await db.execute<{ migrations: number }>(
          sql`select count(*)::int as migrations from schema_migrations`
        )
      ).rows
    )
    let totalRows = 0

    async function* entries(): AsyncGenerator<Entry> {
      for (const table of await listTables(db)) {
        yield { table: table.name, columns: table.columns.map(({ name }) => name) }
        for await (const rows of batchesOf(db, table)) {
          totalRows += rows.length
          yield { rows }
        }
      }
      const sequences = await db.execute<{ sequence: string; value: string }>(sql`
        select sequencename as sequence, last_value::text as value from pg_sequences
        where schemaname = current_schema() and last_value is not null`)
      yield* sequences.rows
      yield { totalRows }
    }
    await writeBackup(file, { ...about, migrations }, entries())
    return totalRows
  })
