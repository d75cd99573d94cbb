import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import type { OrderLine } from '@/domain/contracts/dining'
import { ingredients } from '@/domain/rules/diet'
import { orderModes, orderPayments, orderStatuses } from '@/domain/rules/orders'

import { instant, primaryId } from '../columns'

import { owners } from './owners'

export const venues = pgTable('venues', {
  id: primaryId(),
  name: text().notNull(),
  description: text().notNull().default(''),
  openHour: integer().notNull(),
  closeHour: integer().notNull(),
  deliveryFee: integer().notNull(),
  active: boolean().notNull().default(true),
  /** Raised by every change to the venue or its menu. */
  version: integer().notNull().default(0)
})

export const menuItems = pgTable(
  'menu_items',
  {
    id: primaryId(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    name: text().notNull(),
    description: text().notNull().default(''),
    section: text().notNull(),
    price: integer().notNull(),
    contains: text({ enum: ingredients }).array().notNull().default([]),
    available: boolean().notNull().default(true),
    active: boolean().notNull().default(true),
    createdAt: instant().notNull()
  },
  (table) => [index().on(table.venueId)]
)

/** Names and prices are frozen when the order is placed. */
export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    ...owners,
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    venueName: text().notNull(),
    title: text().notNull(),
    mode: text({ enum: orderModes }).notNull(),
    forTime: instant().notNull(),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    mainItemId: uuid()
      .notNull()
      .references(() => menuItems.id),
    deliveryFee: integer().notNull(),
    total: integer().notNull(),
    notes: text().notNull().default(''),
    status: text({ enum: orderStatuses }).notNull(),
    payment: text({ enum: orderPayments }).notNull(),
    /** Set only while the order waits for payment. */
    payBy: instant(),
    /** Keeps a second charge out while one is under way, and lapses if its process dies. */
    chargingUntil: instant(),
    /** Charges that were sent and have had no answer. Any of them may have gone through. */
    unansweredCharges: integer().notNull().default(0),
    cancelReason: text()
  },
  (table) => [
    index().on(table.userId, table.forTime),
    index().on(table.forTime),
    index()
      .on(table.payBy)
      .where(sql`${table.payBy} is not null`),
    index('orders_open')
      .on(table.userId)
      .where(sql`${table.status} in ('placed', 'preparing', 'ready')`)
  ]
)
