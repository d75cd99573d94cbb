import {
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid
} from 'drizzle-orm/pg-core'

import type { DiaryKind } from '@/domain/contracts/home'
import { refTypes } from '@/domain/contracts/vocabulary'
import type { History } from '@/domain/rules/recommendations'

import { instant } from '../columns'

import { users } from './people'

/** Changes by staff, kept until the resident acknowledges them. */
export const diaryChanges = pgTable(
  'diary_changes',
  {
    itemId: uuid().primaryKey(),
    kind: text().$type<DiaryKind>().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: ['moved', 'cancelled'] }).notNull(),
    previousStart: instant().notNull(),
    reason: text().notNull()
  },
  (table) => [index().on(table.userId)]
)

export const recommendations = pgTable(
  'recommendations',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    refType: text({ enum: refTypes }).notNull(),
    refId: uuid().notNull(),
    /** As of the last write; a read ages it from `history`. */
    score: doublePrecision().notNull().default(0),
    history: jsonb().$type<History>(),
    dismissed: boolean().notNull().default(false)
  },
  (table) => [primaryKey({ columns: [table.userId, table.refId] }), index().on(table.refId)]
)
