import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'

import { sessions } from './auth'
import { users } from './people'

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    body: text().notNull(),
    link: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull()
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index().on(table.link),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`not ${table.read}`)
  ]
)

export const devices = pgTable(
  'devices',
  {
    deviceToken: text().primaryKey(),
    platform: text({ enum: ['ios', 'android'] }).notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' })
  },
  (table) => [index().on(table.sessionId)]
)
