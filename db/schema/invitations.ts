import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'

import { householdEntries, users } from './people'

/** Addressed to an email or a phone, not to a user, so it is the same whether or not an account exists. */
export const householdInvitations = pgTable(
  'household_invitations',
  {
    id: primaryId(),
    entryId: uuid()
      .notNull()
      .unique()
      .references(() => householdEntries.id, { onDelete: 'cascade' }),
    target: text().notNull(),
    invitedBy: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull()
  },
  (table) => [index().on(table.target)]
)
