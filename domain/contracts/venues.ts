import { z } from 'zod'

import { ingredients } from '../rules/diet'

import { id, listOf, pageQuery, requiredText, text } from './fields'
import type { Contract } from './route'

// The largest order that the limits allow must still fit a 32-bit column.
const MAX_PRICE = 2_000_000
const price = z
  .int('Enter an amount.')
  .min(0, 'The amount cannot be negative.')
  .max(MAX_PRICE, 'That amount is too large.')
const hour = (min: number, max: number): z.ZodInt => {
  const message = `Enter a whole hour from ${min} to ${max}.`
  return z.int(message).min(min, message).max(max, message)
}

const venue = z.object({
  id,
  name: z.string(),
  description: z.string(),
  openHour: z.int(),
  closeHour: z.int(),
  deliveryFee: z.int(),
  active: z.boolean()
})
export type Venue = z.infer<typeof venue>

const dish = z.object({
  id,
  venueId: id,
  name: z.string(),
  description: z.string(),
  section: z.string(),
  price: z.int(),
  contains: z.array(z.enum(ingredients)),
  /** False while it is sold out. */
  available: z.boolean(),
  active: z.boolean()
})
export type Dish = z.infer<typeof dish>

const menu = venue.extend({ dishes: z.array(dish) })
export type Menu = z.infer<typeof menu>

export const venueInput = z
  .object({
    name: requiredText(80, 'Enter the name.'),
    description: text(300),
    openHour: hour(0, 23),
    closeHour: hour(1, 24),
    deliveryFee: price
  })
  .refine(({ openHour, closeHour }) => openHour < closeHour, {
    error: 'It must close after it opens.',
    path: ['closeHour']
  })
export type VenueInput = z.infer<typeof venueInput>

export const dishInput = z.object({
  name: requiredText(80, 'Enter the name.'),
  description: text(300),
  section: requiredText(40, 'Enter the section, such as Mains.'),
  price,
  contains: z
    .array(z.enum(ingredients))
    .max(ingredients.length)
    .overwrite((all) => [...new Set(all)])
})
export type DishInput = z.infer<typeof dishInput>

export const venueContract = {
  'GET /venues': {
    summary: 'The venues that take orders, by name',
    access: 'resident',
    query: pageQuery,
    response: listOf(venue)
  },
  'GET /venues/:id': { summary: 'A venue with its menu', access: 'resident', response: menu },
  'GET /dishes/:id': { summary: 'A dish', access: 'residentOrStaff', response: dish },
  'GET /manage/venues': {
    summary: 'All venues by name, retired ones too',
    access: 'manager',
    query: pageQuery,
    response: listOf(venue)
  },
  'GET /manage/venues/:id': {
    summary: 'A venue, even if retired',
    access: 'manager',
    response: venue
  },
  'POST /manage/venues': {
    summary: 'Add a venue',
    access: 'manager',
    creates: true,
    body: venueInput,
    response: venue
  },
  'PUT /manage/venues/:id': {
    summary: 'Change a venue. Orders already placed stay as they are',
    access: 'manager',
    body: venueInput,
    response: venue
  },
  'POST /manage/venues/:id/active': {
    summary: 'Retire a venue, which cancels and refunds its unstarted orders, or bring it back',
    access: 'manager',
    body: z.object({ active: z.boolean() }),
    response: venue
  },
  'GET /manage/venues/:id/dishes': {
    summary: "A venue's dishes by name, retired ones too",
    access: 'manager',
    query: pageQuery,
    response: listOf(dish)
  },
  'POST /manage/venues/:id/dishes': {
    summary: 'Add a dish',
    access: 'manager',
    creates: true,
    body: dishInput,
    response: dish
  },
  'PATCH /manage/dishes/:id': {
    summary: 'Change a dish, mark it sold out, retire it or bring it back',
    access: 'manager',
    body: dishInput.extend({ available: z.boolean(), active: z.boolean() }).partial(),
    response: dish
  }
} satisfies Contract
