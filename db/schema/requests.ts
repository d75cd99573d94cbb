import { sql } from 'drizzle-orm'
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import type { SkippedDate } from '@/domain/contracts/requests'
import { catalogIcons } from '@/domain/contracts/vocabulary'
import { requestStatuses } from '@/domain/rules/requestStatus'
import { frequencies } from '@/domain/rules/series'

import { instant, primaryId } from '../columns'

import { owners } from './owners'
import { householdEntries, users } from './people'

export const services = pgTable('services', {
  id: primaryId(),
  name: text().notNull(),
  description: text().notNull().default(''),
  icon: text({ enum: catalogIcons }).notNull(),
  durationMin: integer().notNull(),
  price: integer().notNull(),
  openHour: integer().notNull(),
  closeHour: integer().notNull(),
  jobsPerSlot: integer().notNull(),
  forKind: text({ enum: ['pet', 'vehicle'] }),
  forSpecies: text(),
  active: boolean().notNull().default(true),
  /** Rises with every change to the service or its requests, which is what keeps caches true. */
  version: integer()
    .notNull()
    .default(0)
    .$defaultFn(() => 0)
    .$onUpdate(() => sql`version + 1`)
})

export const series = pgTable('series', {
  id: primaryId(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  serviceId: uuid()
    .notNull()
    .references(() => services.id),
  freq: text({ enum: frequencies }).notNull(),
  until: date().notNull(),
  firstStart: instant().notNull(),
  skipped: jsonb().$type<SkippedDate[]>().notNull().default([]),
  renewed: boolean().notNull().default(false)
})

export const serviceRequests = pgTable(
  'service_requests',
  {
    id: primaryId(),
    serviceId: uuid()
      .notNull()
      .references(() => services.id),
    ...owners,
    start: instant().notNull(),
    end: instant().notNull(),
    /** Frozen when booked. */
    price: integer().notNull(),
    notes: text().notNull().default(''),
    entryId: uuid().references(() => householdEntries.id, { onDelete: 'set null' }),
    seriesId: uuid().references(() => series.id),
    status: text({ enum: requestStatuses }).notNull(),
    /** The status that the resident's own Undo brings back. */
    restoresTo: text({ enum: requestStatuses }),
    staffReason: text(),
    remindAt: instant()
  },
  (table) => [
    index().on(table.userId, table.end),
    index().on(table.userId, table.serviceId, table.end),
    index().on(table.serviceId, table.start),
    index()
      .on(table.seriesId)
      .where(sql`${table.seriesId} is not null`),
    index()
      .on(table.entryId)
      .where(sql`${table.entryId} is not null`),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    index('service_requests_open_by_user')
      .on(table.userId)
      .where(sql`${table.status} in ('requested', 'confirmed', 'in_progress')`),
    index('service_requests_open_by_start')
      .on(table.start)
      .where(sql`${table.status} in ('requested', 'confirmed', 'in_progress')`)
  ]
)
