import { sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import type { Db } from '@/db/database'

export type Table = { name: string; columns: { name: string; type: string }[] }

const ownSchema = sql`(select oid from pg_namespace where nspname = current_schema())`
const notOfExtension = (oid: SQL): SQL =>
  sql`not exists (select from pg_depend where objid = ${oid} and deptype = 'e')`

/** Asks the database, so that no table can be forgotten. Computed columns are left out. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<Table>(sql`
    select relname as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = ${ownSchema} and relkind = 'r' and relname <> 'schema_migrations' and ${notOfExtension(sql`pg_class.oid`)}
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`)
  return rows
}

/** Drops the tables, and the functions and types that migrations make for them. */
export async function dropEverything(db: Db): Promise<void> {
  const { rows } = await db.execute<{ statement: string }>(sql`
    select format('drop table if exists %s cascade', oid::regclass) as statement
      from pg_class where relnamespace = ${ownSchema} and relkind = 'r' and ${notOfExtension(sql`pg_class.oid`)}
    union all select format('drop sequence if exists %s cascade', oid::regclass)
      from pg_class where relnamespace = ${ownSchema} and relkind = 'S' and ${notOfExtension(sql`pg_class.oid`)}
    union all select format('drop routine if exists %s cascade', oid::regprocedure)
      from pg_proc where pronamespace = ${ownSchema} and ${notOfExtension(sql`pg_proc.oid`)}
    union all select format('drop type if exists %s cascade', oid::regtype)
      from pg_type where typnamespace = ${ownSchema} and typtype = 'e' and ${notOfExtension(sql`pg_type.oid`)}`)
  for (const { statement } of rows) await db.execute(sql.raw(statement))
}

/** Lets `work` add rows in any order. Putting the keys back checks every row. */
export async function withoutForeignKeys<Result>(
  db: Db,
  work: () => Promise<Result>
): Promise<Result> {
  const { rows: keys } = await db.execute<{ remove: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = ${ownSchema} order by oid`)
  for (const { remove } of keys) await db.execute(sql.raw(remove))
  const result = await work()
  for (const { add } of keys) await db.execute(sql.raw(add))
  return result
}
