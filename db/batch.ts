import DataLoader from 'dataloader'
import { sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import type { Db } from './database'
import { prepared } from './sql'

/** Past this, a burst is spread over several connections. */
const MAX_BATCH = 32

/** A value of the caller's, for use in a `batched` select list. */
export const asked = (name: string): SQL => sql`asked.${sql.identifier(name)}`

/**
 * A read of one row, for which the callers in one turn of the event loop share a statement:
 * starting one costs PostgreSQL more than running it. Nothing is cached, so nothing is stale.
 */
export function batched<Values, Row>(
  sqlTypes: Record<keyof Values, string>,
  selectList: SQL
): (db: Db, values: Values) => Promise<Row> {
  const columns = Object.entries(sqlTypes).map(([name, type]) => `"${name}" ${type}`)
  const readAll = prepared<Row>(sql`select ${selectList}
    from rows from (json_to_recordset(${sql.placeholder('all')}::text::json) as (${sql.raw(columns.join())}))
    with ordinality asked order by ordinality`)
  const loaders = new WeakMap<Db, DataLoader<Values, Row>>()
  return (db, values) => {
    const loader =
      loaders.get(db) ??
      new DataLoader((all) => readAll(db, { all: JSON.stringify(all) }), {
        cache: false,
        maxBatchSize: MAX_BATCH,
        batchScheduleFn: setImmediate
      })
    loaders.set(db, loader)
    return loader.load(values)
  }
}
