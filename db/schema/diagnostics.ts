import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'

/** Holds nothing that names a user, a session or a device. */
export const crashReports = pgTable(
  'crash_reports',
  {
    id: primaryId(),
    message: text().notNull(),
    stack: text().notNull(),
    platform: text().notNull(),
    appVersion: text().notNull(),
    fatal: boolean().notNull(),
    createdAt: instant().notNull()
  },
  (table) => [index().on(table.createdAt)]
)
