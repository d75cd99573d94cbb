import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text
} from 'drizzle-orm/pg-core'

// These tables are only ever replaced together, so they carry no foreign keys.

export const transitFeed = pgTable(
  'transit_feed',
  {
    id: integer().primaryKey().default(1),
    /** Of the zip that it came from. */
    digest: text().notNull(),
    timeZone: text().notNull(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    /** The latest departure of any service day. */
    lastSecond: integer().notNull()
  },
  (table) => [check('one_transit_feed', sql`${table.id} = 1`)]
)

export const transitStops = pgTable(
  'transit_stops',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull()
  },
  (table) => [index().on(table.lat)]
)

export const transitCalendar = pgTable('transit_calendar', {
  serviceId: text().primaryKey(),
  /** Counted from Sunday. */
  weekdays: integer().array().notNull(),
  firstDate: date().notNull(),
  lastDate: date().notNull()
})

export const transitExceptions = pgTable(
  'transit_exceptions',
  {
    serviceId: text().notNull(),
    date: date().notNull(),
    isRunning: boolean().notNull()
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.date] })]
)

/** A trip, or one repeat of a trip that runs at intervals. */
export const transitRuns = pgTable('transit_runs', {
  id: integer().primaryKey(),
  tripId: text().notNull(),
  serviceId: text().notNull(),
  route: text().notNull(),
  headsign: text().notNull()
})

/** A stop's departures in one hour of the service day, as parallel arrays: a city has millions. */
export const transitDepartures = pgTable(
  'transit_departures',
  {
    stopId: text().notNull(),
    hour: integer().notNull(),
    seconds: integer().array().notNull(),
    runIds: integer().array().notNull(),
    /** Empty where the run's own applies. */
    headsigns: text().array().notNull()
  },
  (table) => [primaryKey({ columns: [table.stopId, table.hour] })]
)
