import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'

import { users } from './people'

export const signInCodes = pgTable('sign_in_codes', {
  target: text().primaryKey(),
  codeHash: text(),
  expiresAt: instant().notNull(),
  attempts: integer().notNull().default(0),
  lockedUntil: instant()
})

/** One signed-in device. Deleting it ends its tokens and drops its push token. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull()
  },
  (table) => [index().on(table.userId)]
)

export const sessionTokens = pgTable(
  'session_tokens',
  {
    id: primaryId(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    accessHash: text().notNull().unique(),
    accessExpiresAt: instant().notNull(),
    refreshHash: text().notNull().unique(),
    /** The token whose refresh made this one. */
    parentId: uuid(),
    spentAt: instant()
  },
  (table) => [index().on(table.sessionId)]
)
