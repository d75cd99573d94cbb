import { z } from 'zod'

import { MAX_QUANTITY, orderModes, orderPayments, orderStatuses } from '../rules/orders'

import { diaryItemBase } from './diaryItem'
import { id, instant, instantInput, listOf, pageQuery, requiredText, text } from './fields'
import type { Contract } from './route'
import { venueContract } from './venues'

const MAX_LINES = 50
export const MAX_ORDER_NOTES = 500

const orderLine = z.object({ itemId: id, name: z.string(), price: z.int(), qty: z.int() })
export type OrderLine = z.infer<typeof orderLine>

export const order = diaryItemBase.extend({
  kind: z.literal('order'),
  status: z.enum(orderStatuses),
  userId: id,
  venueId: id,
  venueName: z.string(),
  mode: z.enum(orderModes),
  forTime: instant,
  lines: z.array(orderLine),
  deliveryFee: z.int(),
  total: z.int(),
  payment: z.enum(orderPayments),
  /** When it is cancelled if still unpaid; null once paid or cancelled. */
  payBy: instant.nullable(),
  /** A card was tried and no answer has come, so it may have been charged. */
  cardInDoubt: z.boolean(),
  notes: z.string(),
  cancelReason: z.string().nullable()
})
export type Order = z.infer<typeof order>

const orderInput = z.object({
  venueId: id,
  mode: z.enum(orderModes, 'Choose dine_in, pickup or delivery.'),
  /** Without it, as soon as possible. */
  forTime: instantInput.optional(),
  lines: z
    .array(
      z.object({
        itemId: id,
        qty: z
          .int()
          .min(1, 'Order at least one.')
          .max(MAX_QUANTITY, `Order at most ${MAX_QUANTITY} of a dish.`),
        /** The caller was warned that the dish clashes with their diet. */
        despiteDiet: z.boolean().optional()
      })
    )
    .min(1, 'Choose at least one dish.')
    .max(MAX_LINES, `Order at most ${MAX_LINES} different dishes.`)
    .refine(
      (lines) => new Set(lines.map((line) => line.itemId)).size === lines.length,
      'A dish is listed twice.'
    ),
  notes: text(MAX_ORDER_NOTES).optional(),
  payWith: z.enum(['card', 'unit'], 'Choose card or unit.'),
  /** The total that the caller was shown. The order is refused if the prices now give another. */
  expectedTotal: z.int().min(0).optional()
})
export type OrderInput = z.infer<typeof orderInput>

const paymentOptions = z.object({ card: z.enum(['none', 'test', 'page']), unit: z.boolean() })
export type PaymentOptions = z.infer<typeof paymentOptions>

const paymentPage = z.object({ url: z.string(), returnUrl: z.string() })
export type PaymentPage = z.infer<typeof paymentPage>

export const diningContract = {
  ...venueContract,
  'GET /payment-options': {
    summary: 'How the caller can pay for food',
    access: 'resident',
    response: paymentOptions
  },
  'POST /orders': {
    summary: 'Order food. A card order reaches the kitchen once it is paid',
    access: 'resident',
    creates: true,
    body: orderInput,
    response: order
  },
  'GET /orders': {
    summary: "The caller's orders, latest first",
    access: 'resident',
    query: pageQuery,
    response: listOf(order)
  },
  'GET /orders/:id': { summary: 'An order', access: 'residentOrStaff', response: order },
  'GET /orders/:id/payment-page': {
    summary: "The card processor's page for an order, which returns with `?token=`",
    access: 'resident',
    query: z.object({ returnTo: z.enum(['phone', 'web']) }),
    response: paymentPage
  },
  'POST /orders/:id/pay': {
    summary: "Charge a card token. The order's `payment` says how it went",
    access: 'resident',
    body: z.object({ token: requiredText(2000, 'The card token is empty.') }),
    response: order
  },
  'POST /orders/:id/charge-to-unit': {
    summary: 'Put an unpaid order on the household’s account',
    access: 'resident',
    response: order
  },
  'POST /orders/:id/cancel': {
    summary: 'Cancel an order that is not yet being prepared, with a refund',
    access: 'resident',
    response: order
  },
  'GET /manage/venues/:id/orders': {
    summary: "A venue's open orders, which retiring it would affect",
    access: 'manager',
    query: pageQuery.extend({ itemId: id.optional() }),
    response: listOf(order)
  }
} satisfies Contract
