import { sql } from 'drizzle-orm'
import { index, pgTable, primaryKey, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'

import { users } from './people'

export const blocks = pgTable(
  'blocks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id)
  },
  (table) => [primaryKey({ columns: [table.userId, table.blockedId] }), index().on(table.blockedId)]
)

/** Has two sides. Between neighbours `userId` is the lower id; with the desk `otherId` is null. */
export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    otherId: uuid().references(() => users.id),
    /** The `sentAt` of the last message that each side has read. */
    userReadAt: instant(),
    otherReadAt: instant(),
    lastAt: instant().notNull()
  },
  (table) => [
    unique().on(table.userId, table.otherId).nullsNotDistinct(),
    index().on(table.otherId, table.lastAt)
  ]
)

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    side: text({ enum: ['user', 'other'] }).notNull(),
    kind: text({ enum: ['text', 'missed_call'] })
      .notNull()
      .default('text'),
    body: text().notNull(),
    clientKey: text(),
    /** Rises strictly within a conversation, so it gives the order. */
    sentAt: instant().notNull()
  },
  (table) => [
    index().on(table.conversationId, table.sentAt),
    uniqueIndex()
      .on(table.conversationId, table.senderId, table.clientKey)
      .where(sql`${table.clientKey} is not null`)
  ]
)
