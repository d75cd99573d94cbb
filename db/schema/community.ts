import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import type { AnyPgColumn } from 'drizzle-orm/pg-core'

import { reportReasons, updateTopics } from '@/domain/contracts/community'

import { instant, primaryId } from '../columns'

import { units } from './building'
import { users } from './people'

/** Updates, forum threads, and the replies that have a `threadId`. */
export const posts = pgTable(
  'posts',
  {
    id: primaryId(),
    kind: text({ enum: ['update', 'forum'] }).notNull(),
    topic: text({ enum: updateTopics }).notNull().default('notice'),
    authorId: uuid().references(() => users.id),
    threadId: uuid().references((): AnyPgColumn => posts.id, { onDelete: 'cascade' }),
    title: text().notNull().default(''),
    body: text().notNull(),
    createdAt: instant().notNull(),
    /** The time of a thread's latest reply, or else its own. */
    activeAt: instant().notNull()
  },
  (table) => [
    index('posts_top_level')
      .on(table.kind, table.activeAt)
      .where(sql`${table.threadId} is null`),
    index().on(table.threadId, table.createdAt),
    index().on(table.authorId)
  ]
)

export const postReports = pgTable(
  'post_reports',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text({ enum: reportReasons }).notNull()
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId] })]
)

export const polls = pgTable(
  'polls',
  {
    id: primaryId(),
    question: text().notNull(),
    options: text().array().notNull(),
    closesAt: instant().notNull(),
    tenantsMayVote: boolean().notNull()
  },
  (table) => [index().on(table.closesAt)]
)

/** The key allows one vote for each unit. Who cast it is not recorded. */
export const votes = pgTable(
  'votes',
  {
    pollId: uuid()
      .notNull()
      .references(() => polls.id, { onDelete: 'cascade' }),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    optionIndex: integer().notNull()
  },
  (table) => [primaryKey({ columns: [table.pollId, table.unitId] })]
)
