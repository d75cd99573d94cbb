import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  doublePrecision,
  integer,
  pgTable,
  text,
  uniqueIndex
} from 'drizzle-orm/pg-core'

import { primaryId } from '../columns'

export const building = pgTable(
  'building',
  {
    id: integer().primaryKey().default(1),
    name: text().notNull(),
    timeZone: text().notNull(),
    currency: text().notNull(),
    locale: text().notNull(),
    phoneCountry: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    deskPhone: text().notNull(),
    isDemo: boolean().notNull(),
    /** Generated at set-up; keys the hashes of sign-in codes. */
    secret: text().notNull()
  },
  (table) => [check('one_building', sql`${table.id} = 1`)]
)

export const units = pgTable(
  'units',
  {
    id: primaryId(),
    number: text().notNull(),
    floor: integer().notNull(),
    active: boolean().notNull().default(true)
  },
  (table) => [uniqueIndex('units_number').on(sql`lower(${table.number})`)]
)
