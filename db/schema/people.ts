import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { entryKinds, notificationTopics, roles, userStatuses } from '@/domain/contracts/vocabulary'
import { dietNames } from '@/domain/rules/diet'

import { instant, primaryId } from '../columns'

import { units } from './building'

/** One dated occupancy of a unit. A unit has at most one that lives there and one owner who does not. */
export const households = pgTable(
  'households',
  {
    id: primaryId(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    livesElsewhere: boolean().notNull().default(false),
    startedAt: instant().notNull(),
    endedAt: instant()
  },
  (table) => [
    uniqueIndex('households_current')
      .on(table.unitId, table.livesElsewhere)
      .where(sql`${table.endedAt} is null`)
  ]
)

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    authSubject: uuid().notNull().defaultRandom(),
    role: text({ enum: roles }).notNull(),
    status: text({ enum: userStatuses }).notNull(),
    name: text().notNull().default(''),
    email: text().unique(),
    phone: text().unique(),
    householdId: uuid().references(() => households.id),
    requestedUnit: text(),
    dietaryTags: text({ enum: dietNames }).array().notNull().default([]),
    permissions: text().array().notNull().default([]),
    mutedTopics: text({ enum: notificationTopics }).array().notNull().default([]),
    inDirectory: boolean().notNull().default(false),
    createdAt: instant().notNull()
  },
  (table) => [index().on(table.householdId)]
)

export const householdEntries = pgTable(
  'household_entries',
  {
    id: primaryId(),
    householdId: uuid()
      .notNull()
      .references(() => households.id),
    kind: text({ enum: entryKinds }).notNull(),
    name: text().notNull(),
    details: jsonb()
      .$type<{ plate?: string; species?: string; job?: string }>()
      .notNull()
      .default({}),
    birthYear: integer(),
    /** The member that a family or kid entry stands for. */
    userId: uuid().references(() => users.id),
    mayIssueKeycards: boolean().notNull().default(false),
    createdAt: instant().notNull()
  },
  (table) => [index().on(table.householdId)]
)

export const charges = pgTable(
  'charges',
  {
    id: primaryId(),
    householdId: uuid()
      .notNull()
      .references(() => households.id),
    userId: uuid().references(() => users.id),
    description: text().notNull(),
    amount: integer().notNull(),
    /** Names what was charged, so that nothing is charged twice. */
    reference: text().notNull().unique(),
    createdAt: instant().notNull()
  },
  (table) => [
    index().on(table.householdId, table.createdAt),
    index().on(table.createdAt),
    index().on(table.userId)
  ]
)
