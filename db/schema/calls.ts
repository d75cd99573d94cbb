import { pgTable, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'

import { users } from './people'

/** Only the calls under way: a row is deleted when its call ends. */
export const calls = pgTable('calls', {
  id: primaryId(),
  callerId: uuid()
    .notNull()
    .references(() => users.id),
  /** Null for a call to the desk. */
  calleeId: uuid().references(() => users.id),
  /** Null while it rings. */
  answererId: uuid().references(() => users.id),
  expiresAt: instant().notNull()
})
