import { uuid } from 'drizzle-orm/pg-core'

import { households, users } from './people'

/** Who made a record, and the household that they made it in. */
export const owners = {
  userId: uuid()
    .notNull()
    .references(() => users.id),
  householdId: uuid()
    .notNull()
    .references(() => households.id)
}
