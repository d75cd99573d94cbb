import { sql } from 'drizzle-orm'
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { parcelHandlings, parcelStatuses } from '@/domain/contracts/vocabulary'

import { bytes, instant, primaryId } from '../columns'

import { households } from './people'

export const parcels = pgTable(
  'parcels',
  {
    id: primaryId(),
    householdId: uuid()
      .notNull()
      .references(() => households.id),
    carrier: text().notNull(),
    addressee: text().notNull().default(''),
    instructions: text().notNull().default(''),
    shelf: text().notNull().default(''),
    status: text({ enum: parcelStatuses }).notNull(),
    handling: text({ enum: parcelHandlings }).notNull().default('none'),
    handlingStatus: text({ enum: ['requested', 'done'] }),
    expectedOn: date(),
    /** The arrival, or until then the start of the expected day. */
    start: instant().notNull(),
    /** The end of the expected day, until it arrives. */
    end: instant(),
    collectedAt: instant(),
    collectedBy: text(),
    hasPhoto: boolean().notNull().default(false),
    updatedAt: instant().notNull()
  },
  (table) => [
    index().on(table.householdId, table.start),
    index('parcels_open')
      .on(table.householdId)
      .where(sql`${table.status} in ('expected', 'at_desk')`)
  ]
)

export const parcelPhotos = pgTable('parcel_photos', {
  parcelId: uuid()
    .primaryKey()
    .references(() => parcels.id, { onDelete: 'cascade' }),
  mediaType: text().notNull(),
  content: bytes().notNull()
})
