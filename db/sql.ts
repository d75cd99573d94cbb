import { createHash } from 'node:crypto'

import { Column, is, sql } from 'drizzle-orm'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import { PgDialect } from 'drizzle-orm/pg-core'

import { casing } from './database'
import type { Db } from './database'

export type Fields = Record<string, SQLWrapper>

const dialect = new PgDialect({ casing })

/** A timestamp in the spelling of `Instant`. */
export const iso = (value: SQLWrapper): SQL =>
  sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`

/** A constant from our own code, written into the statement so that partial indexes apply. */
export const literal = (value: string): SQL => sql.raw(`'${value}'::text`)

const asJsonValue = (value: SQLWrapper): SQLWrapper =>
  is(value, Column) && value.getSQLType().startsWith('timestamp') ? iso(value) : value

/** `a as "x", b as "y"`, with timestamp columns spelled as instants. */
export const selectList = (fields: Fields): SQL =>
  sql.join(
    Object.entries(fields).map(
      ([name, value]) => sql`${asJsonValue(value)} as ${sql.identifier(name)}`
    ),
    sql`, `
  )

/** The rows of `select fields <rest>` as one JSON array. */
export const jsonRows = (fields: Fields, rest: SQL): SQL =>
  sql`(select coalesce(json_agg(each), '[]') from (select ${selectList(fields)} ${rest}) each)`

/** The row of `select fields <rest>` as a JSON object, or null. */
export const jsonRow = (fields: Fields, rest: SQL): SQL =>
  sql`(select to_json(one) from (select ${selectList(fields)} ${rest}) one)`

export type Prepared<Row> = (db: Db, values?: Record<string, unknown>) => Promise<Row[]>

/** Builds a statement once and has PostgreSQL keep its plan. It takes `sql.placeholder` values. */
export function prepared<Row>(statement: SQL): Prepared<Row> {
  const query = dialect.sqlToQuery(statement)
  const name = createHash('sha1').update(query.sql).digest('base64url')
  return async (db, values) => {
    const result = await db._.session.prepareQuery(query, undefined, name, false).execute(values)
    return (result as { rows: Row[] }).rows
  }
}

/** The row of a query that always gives one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query gave no row.')
  return row
}
