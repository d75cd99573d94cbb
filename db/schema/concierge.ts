import { sql } from 'drizzle-orm'
import { index, pgTable, text } from 'drizzle-orm/pg-core'

import { conciergeStatuses } from '@/domain/contracts/concierge'

import { instant, primaryId } from '../columns'

import { owners } from './owners'

export const conciergeRequests = pgTable(
  'concierge_requests',
  {
    id: primaryId(),
    ...owners,
    title: text().notNull(),
    notes: text().notNull().default(''),
    start: instant().notNull(),
    status: text({ enum: conciergeStatuses }).notNull(),
    staffReason: text()
  },
  (table) => [
    index().on(table.userId, table.start),
    index('concierge_requests_open')
      .on(table.userId)
      .where(sql`${table.status} = 'requested'`),
    index('concierge_requests_confirmed')
      .on(table.start)
      .where(sql`${table.status} = 'confirmed'`)
  ]
)
