import { pgTable, uuid } from 'drizzle-orm/pg-core'

import { users } from './people'

export const assignments = pgTable('assignments', {
  taskId: uuid().primaryKey(),
  assigneeId: uuid()
    .notNull()
    .references(() => users.id)
})
