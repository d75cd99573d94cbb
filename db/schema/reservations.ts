import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import type { CateringLine, CateringOption } from '@/domain/contracts/reservations'
import { amenityTypes, catalogIcons, reservationStatuses } from '@/domain/contracts/vocabulary'

import { instant, primaryId } from '../columns'

import { owners } from './owners'

export const amenities = pgTable('amenities', {
  id: primaryId(),
  name: text().notNull(),
  description: text().notNull().default(''),
  icon: text({ enum: catalogIcons }).notNull(),
  type: text({ enum: amenityTypes }).notNull(),
  capacity: integer().notNull(),
  openHour: integer().notNull(),
  closeHour: integer().notNull(),
  slotMin: integer().notNull(),
  catering: jsonb().$type<CateringOption[]>().notNull().default([]),
  active: boolean().notNull().default(true),
  /** Rises with every change to the amenity or its bookings, which is what keeps caches true. */
  version: integer()
    .notNull()
    .default(0)
    .$defaultFn(() => 0)
    .$onUpdate(() => sql`version + 1`)
})

// A custom migration adds the exclusion constraint that forbids a double booking.
export const reservations = pgTable(
  'reservations',
  {
    id: primaryId(),
    amenityId: uuid()
      .notNull()
      .references(() => amenities.id),
    ...owners,
    start: instant().notNull(),
    end: instant().notNull(),
    seats: integer().array().notNull().default([]),
    cateringItems: jsonb().$type<CateringLine[]>().notNull().default([]),
    notes: text().notNull().default(''),
    status: text({ enum: reservationStatuses }).notNull(),
    /** Null once it has been confirmed. */
    holdUntil: instant(),
    /** Whether the resident's own Undo can bring it back. */
    restorable: boolean().notNull().default(false),
    staffReason: text(),
    remindAt: instant(),
    cateringDue: boolean().notNull().default(false)
  },
  (table) => [
    index().on(table.userId, table.end),
    index().on(table.userId, table.amenityId, table.end),
    index().on(table.amenityId, table.start),
    index('reservations_held')
      .on(table.amenityId)
      .where(sql`${table.status} = 'held'`),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    index('reservations_catering_due')
      .on(table.end)
      .where(sql`${table.cateringDue}`)
  ]
)
