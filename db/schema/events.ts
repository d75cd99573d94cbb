import { sql } from 'drizzle-orm'
import { boolean, check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'

import { inviteStates } from '@/domain/contracts/eventBookings'
import { eventKinds } from '@/domain/rules/events'

import { instant, primaryId } from '../columns'

import { users } from './people'

export const events = pgTable(
  'events',
  {
    id: primaryId(),
    title: text().notNull(),
    kind: text({ enum: eventKinds }).notNull(),
    description: text().notNull().default(''),
    place: text().notNull().default(''),
    start: instant().notNull(),
    end: instant().notNull(),
    capacity: integer().notNull(),
    booked: integer().notNull().default(0),
    cancelReason: text(),
    /** Cleared when it is cancelled, or by the sweep after its end. */
    current: boolean().notNull().default(true),
    /** Raised by every write to the event or its bookings. */
    version: integer().notNull().default(1)
  },
  (table) => [
    check('events_within_capacity', sql`${table.booked} between 0 and ${table.capacity}`),
    index().on(table.end),
    index('events_title').on(sql`lower(${table.title})`),
    index('events_current')
      .on(table.end)
      .where(sql`${table.current}`)
  ]
)

/** One row for each person and event, reused if they cancel and book again. */
export const eventBookings = pgTable(
  'event_bookings',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    spots: integer().notNull(),
    status: text({ enum: ['confirmed', 'cancelled'] }).notNull(),
    /** The event's, copied so that one index serves Home. */
    end: instant().notNull(),
    remindAt: instant(),
    createdAt: instant().notNull()
  },
  (table) => [
    unique().on(table.eventId, table.userId),
    index().on(table.userId, table.end),
    index('event_bookings_reminders')
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`)
  ]
)

export const invites = pgTable(
  'invites',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id),
    toUserId: uuid()
      .notNull()
      .references(() => users.id),
    state: text({ enum: inviteStates }).notNull().default('sent')
  },
  (table) => [
    unique().on(table.eventId, table.toUserId),
    index().on(table.fromUserId),
    index().on(table.toUserId),
    index('invites_unanswered')
      .on(table.toUserId)
      .where(sql`${table.state} = 'sent'`)
  ]
)
