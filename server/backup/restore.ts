import { sql } from 'drizzle-orm'

import type { Database, Db } from '@/db/database'
import { building } from '@/db/schema/building'
import { advanceSchema, schemaHistory } from '@/db/schemaHistory'

import { dropEverything, listTables, withoutForeignKeys } from './catalog'
import type { Table } from './catalog'
import { damaged, newerRelease, readEntries, readHeader } from './file'

type Restored = { rows: number; foreignTables: string[] }

/** A server keeps the building and cached bookings in memory, and is known by its LISTEN connection. */
async function refuseRunningServers(db: Db): Promise<void> {
  const { rows } = await db.execute(
    sql`select from pg_stat_activity where datname = current_database() and query like 'listen %'`
  )
  if (rows.length > 0)
    throw new Error('A server is running on this database. Stop it, then restore.')
}

async function refuseToOverwrite(db: Db): Promise<void> {
  const [present] = await db.select().from(building)
  if (present)
    throw new Error(
      `${present.name} is here already, so nothing was changed. To erase it and restore, back it up and add --replace.`
    )
}

/** Tables that this release did not make are not ours to drop, and are found by making ours afresh. */
async function emptySchema(db: Db, history: string[][], migrations: number): Promise<Table[]> {
  const before = await listTables(db)
  await db.execute(sql`savepoint comparing`)
  await dropEverything(db)
  await advanceSchema(db, history, 0, history.length)
  const ours = new Set((await listTables(db)).map(({ name }) => name))
  await db.execute(sql`rollback to savepoint comparing`)
  const foreign = before.find(({ name }) => !ours.has(name))
  if (foreign)
    throw new Error(
      `The table "${foreign.name}" belongs to another program. Restore into a database of its own.`
    )

  await dropEverything(db)
  await advanceSchema(db, history, 0, migrations)
  return listTables(db)
}

/** The table with its columns in the backup's order. */
function inOrder(table: Table, names: string[]): Table {
  const columns = names.map((name) => {
    const column = table.columns.find((each) => each.name === name)
    if (!column)
      throw new Error(
        `This backup has a column that this release does not know: ${table.name}.${name}. Nothing was changed.`
      )
    return column
  })
  return { ...table, columns }
}

async function insertRows(db: Db, { name, columns }: Table, rows: unknown[]): Promise<void> {
  const names = sql.join(
    columns.map((column) => sql.identifier(column.name)),
    sql`, `
  )
  const values = sql.raw(
    columns.map(({ type }, index) => `(cells ->> ${index})::${type}`).join(', ')
  )
  await db.execute(sql`insert into ${sql.identifier(name)} (${names}) overriding system value
    select ${values} from jsonb_array_elements(${JSON.stringify(rows)}::text::jsonb) cells`)
}

async function load(db: Db, file: string, tables: Table[]): Promise<Restored> {
  const restored: Restored = { rows: 0, foreignTables: [] }
  let current: Table | undefined
  for await (const entry of readEntries(file)) {
    if ('table' in entry) {
      const table = tables.find(({ name }) => name === entry.table)
      current = table && inOrder(table, entry.columns)
      // A migration may have added rows, which the backup holds too.
      if (table) await db.execute(sql`delete from ${sql.identifier(table.name)}`)
      else restored.foreignTables.push(entry.table)
    } else if ('rows' in entry && current) {
      await insertRows(db, current, entry.rows)
      restored.rows += entry.rows.length
    } else if ('sequence' in entry) {
      await db.execute(
        sql`select setval(to_regclass(quote_ident(${entry.sequence})), ${entry.value}::text::bigint)`
      )
    }
  }
  return restored
}

async function checkWhole(file: string): Promise<void> {
  let rows = 0
  let declared: number | undefined
  for await (const entry of readEntries(file)) {
    if ('rows' in entry) rows += entry.rows.length
    declared = 'totalRows' in entry ? entry.totalRows : undefined
  }
  if (declared !== rows) throw damaged()
}

/** In one transaction: makes the schema that the backup had, fills it, and applies the later migrations. */
export async function restore(
  database: Database,
  file: string,
  { replace, history = schemaHistory() }: { replace: boolean; history?: string[][] }
): Promise<Restored> {
  const { migrations } = await readHeader(file)
  if (migrations > history.length) throw newerRelease()
  await checkWhole(file)
  return database.transaction(async (db) => {
    if (database.engine === 'postgres') await refuseRunningServers(db)
    if (!replace) await refuseToOverwrite(db)
    const tables = await emptySchema(db, history, migrations)
    const restored = await withoutForeignKeys(db, () => load(db, file, tables))
    await advanceSchema(db, history, migrations, history.length)
    await db.execute(sql`analyze`)
    return restored
  })
}
