import { index, integer, json, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'

export const jobs = pgTable(
  'jobs',
  {
    id: primaryId(),
    name: text().notNull(),
    payload: jsonb().notNull(),
    runAt: instant().notNull(),
    attempts: integer().notNull().default(0)
  },
  (table) => [index().on(table.runAt)]
)

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    result: json(),
    createdAt: instant().notNull()
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })]
)

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull()
})
