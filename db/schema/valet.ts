import { sql } from 'drizzle-orm'
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { valetStatuses } from '@/domain/rules/valet'

import { instant, primaryId } from '../columns'

import { owners } from './owners'
import { householdEntries } from './people'

export const valetRequests = pgTable(
  'valet_requests',
  {
    id: primaryId(),
    ...owners,
    vehicleEntryId: uuid().references(() => householdEntries.id, { onDelete: 'set null' }),
    vehicleName: text().notNull(),
    plate: text().notNull().default(''),
    pickupPoint: text().notNull(),
    at: instant().notNull(),
    status: text({ enum: valetStatuses }).notNull(),
    readyAt: instant(),
    staffReason: text()
  },
  (table) => {
    const isOpen = sql`${table.status} in ('requested', 'retrieving', 'ready')`
    return [
      index().on(table.userId, table.at),
      index('valet_requests_open').on(table.userId).where(isOpen),
      uniqueIndex('valet_requests_one_per_vehicle').on(table.vehicleEntryId).where(isOpen)
    ]
  }
)
