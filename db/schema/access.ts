import { randomInt } from 'node:crypto'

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

import { accessChannels, accessOutcomes, accessPointKinds } from '@/domain/contracts/doors'
import { CODE_ALPHABET, CODE_LENGTH, grantStatuses } from '@/domain/rules/grants'
import type { Schedule } from '@/domain/rules/grants'

import { instant, primaryId } from '../columns'

import { householdEntries, households, users } from './people'

const newCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('')

export const accessPoints = pgTable(
  'access_points',
  {
    id: primaryId(),
    name: text().notNull(),
    kind: text({ enum: accessPointKinds }).notNull(),
    floor: integer(),
    common: boolean().notNull(),
    forGuests: boolean().notNull(),
    active: boolean().notNull().default(true),
    position: integer().notNull().generatedAlwaysAsIdentity()
  },
  (table) => [
    uniqueIndex('access_points_name')
      .on(sql`lower(${table.name})`)
      .where(sql`${table.active}`)
  ]
)

/** A visitor pass or a keycard. A resident's own grant follows from where they live, and has no row. */
export const accessGrants = pgTable(
  'access_grants',
  {
    id: primaryId(),
    holderType: text({ enum: ['visitor', 'keycard'] }).notNull(),
    holderName: text().notNull(),
    hostUserId: uuid()
      .notNull()
      .references(() => users.id),
    householdId: uuid()
      .notNull()
      .references(() => households.id),
    accessPointIds: uuid().array().notNull(),
    from: instant().notNull(),
    to: instant().notNull(),
    code: text().notNull().unique().$defaultFn(newCode),
    status: text({ enum: grantStatuses }).notNull().default('active'),
    arrivedAt: instant(),
    // Of a pass.
    guestPhone: text(),
    singleEntry: boolean().notNull().default(false),
    // Of a keycard.
    entryId: uuid().references(() => householdEntries.id, { onDelete: 'set null' }),
    schedule: jsonb().$type<Schedule>(),
    cardNumber: text()
  },
  (table) => [
    index().on(table.hostUserId, table.to),
    index().on(table.householdId, table.from),
    index('access_grants_active')
      .on(table.to)
      .where(sql`${table.status} = 'active'`),
    index('access_grants_card')
      .on(table.cardNumber)
      .where(sql`${table.cardNumber} is not null`),
    uniqueIndex('access_grants_active_card')
      .on(table.cardNumber)
      .where(sql`${table.status} = 'active'`)
  ]
)

/** Holds no names, so that deleting an account takes them out of the log too. */
export const accessAttempts = pgTable(
  'access_attempts',
  {
    id: primaryId(),
    at: instant().notNull(),
    accessPointId: uuid()
      .notNull()
      .references(() => accessPoints.id),
    channel: text({ enum: accessChannels }).notNull(),
    outcome: text({ enum: accessOutcomes }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    householdId: uuid().references(() => households.id),
    grantId: uuid().references(() => accessGrants.id)
  },
  (table) => [index().on(table.at, table.id), index().on(table.userId, table.at)]
)

export const gateDevices = pgTable('gate_devices', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  accessPointId: uuid()
    .notNull()
    .references(() => accessPoints.id)
})
