import { hash } from 'node:crypto'
import fs from 'node:fs/promises'

import { getTableColumns, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { PgTable } from 'drizzle-orm/pg-core'

import type { Database, Db } from '@/db/database'
import {
  transitCalendar,
  transitDepartures,
  transitExceptions,
  transitFeed,
  transitRuns,
  transitStops
} from '@/db/schema/transit'
import type { PlainDate } from '@/domain/rules/time'

import { readCalendar } from './calendar'
import { demoFeed } from './demoFeed'
import type { OnProgress } from './feedFiles'
import { readNetwork } from './network'
import { buildTimetable, stopHours } from './timetable'
import type { Timetable } from './timetable'

const BATCH_ROWS = 2000

type TimetableSummary = {
  stops: number
  trips: number
  departures: number
  firstDate: PlainDate
  lastDate: PlainDate
}

const digestOf = (zip: Uint8Array): string => hash('sha256', zip, 'base64url')

/** Sends each batch as one JSON value, since building a parameter per cell is what would take the time. */
async function replaceRows<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Iterable<Table['$inferSelect']>
): Promise<void> {
  const columns = Object.keys(getTableColumns(table)).map((key) => [toSnakeCase(key), key] as const)
  const batch: object[] = []
  const send = (): Promise<unknown> =>
    db.execute(
      sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(batch.splice(0))}::text::json)`
    )

  await db.delete(table)
  for (const row of rows)
    if (
      batch.push(Object.fromEntries(columns.map(([column, key]) => [column, row[key]]))) ===
      BATCH_ROWS
    )
      await send()
  await send()
  await db.execute(sql`analyze ${table}`)
}

function* departureRows(
  { stops, headsigns }: Timetable,
  onProgress: OnProgress
): Generator<typeof transitDepartures.$inferSelect> {
  for (const [index, stop] of stops.entries()) {
    yield* stopHours(stop, headsigns)
    onProgress({ step: 'Saving departures', fraction: (index + 1) / stops.length })
  }
}

/** Replaces the timetable with a GTFS zip's. A bad feed throws an error fit to show, and changes nothing. */
export async function importTimetable(
  database: Database,
  zip: Uint8Array,
  onProgress: OnProgress = () => {}
): Promise<TimetableSummary> {
  const { weeks, exceptions, timeZone, firstDate, lastDate } = await readCalendar({
    zip,
    onProgress
  })
  const timetable = buildTimetable(await readNetwork({ zip, onProgress }))
  const feed = {
    digest: digestOf(zip),
    timeZone,
    firstDate,
    lastDate,
    lastSecond: timetable.lastSecond
  }

  await database.transaction(async (db) => {
    // First, so that two imports take turns.
    await db
      .insert(transitFeed)
      .values(feed)
      .onConflictDoUpdate({ target: transitFeed.id, set: feed })
    await replaceRows(db, transitCalendar, weeks)
    await replaceRows(db, transitExceptions, exceptions)
    await replaceRows(db, transitStops, timetable.stops)
    await replaceRows(db, transitRuns, timetable.runs)
    await replaceRows(db, transitDepartures, departureRows(timetable, onProgress))
  })
  return {
    stops: timetable.stops.length,
    trips: timetable.runs.length,
    departures: timetable.departureCount,
    firstDate,
    lastDate
  }
}

/** Gives the demo the feed at this path, or else the made-up one, unless it already has it. */
export async function ensureDemoTimetable(
  database: Database,
  feedPath: string | undefined
): Promise<void> {
  const zip = feedPath
    ? await fs
        .readFile(feedPath)
        .catch((cause: Error) =>
          Promise.reject(new Error(`TRANSIT_FEED: ${cause.message}`, { cause }))
        )
    : demoFeed()
  const [current] = await database.db.select().from(transitFeed)
  if (current?.digest !== digestOf(zip)) await importTimetable(database, zip)
}
