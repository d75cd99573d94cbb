import { z } from 'zod'

import { ingredients } from '../rules/diet'
import { daysBetween } from '../rules/time'

import { contact, user } from './auth'
import { done, id, instant, listOf, pageQuery, plainDate, requiredText, text } from './fields'
import { service } from './requests'
import { amenity } from './reservations'
import type { Contract } from './route'
import { amenityTypes, catalogIcons } from './vocabulary'

export const MAX_CATERING_OPTIONS = 50
const MAX_EXPORT_DAYS = 366

const wholeNumber = (min: number, max: number): z.ZodInt => {
  const error = `Enter a whole number from ${min} to ${max}.`
  return z.int(error).min(min, error).max(max, error)
}
const priceError = 'Enter a price, or 0 if it is free.'
const price = z.int(priceError).min(0, priceError).max(100_000_000, 'That price is too high.')

const unit = z.object({ id, number: z.string(), floor: z.int(), active: z.boolean() })
const person = user.pick({ id: true, name: true, role: true, email: true, phone: true })
const household = z.object({
  id,
  livesElsewhere: z.boolean(),
  startedAt: instant,
  people: z.array(person)
})
const unitDetail = unit.extend({ households: z.array(household) })
export type UnitDetail = z.infer<typeof unitDetail>

export const unitInput = z.object({
  number: requiredText(20, 'Enter the unit number.'),
  floor: wholeNumber(-20, 200)
})
export type UnitInput = z.infer<typeof unitInput>

export const staffInput = z.object({
  name: requiredText(100, 'Enter their name.'),
  contact,
  canManage: z.boolean().default(false)
})
export type StaffInput = z.infer<typeof staffInput>

/** Something of a resident's that a manager's change would touch. */
const affectedItem = z.object({
  id,
  kind: z.string(),
  title: z.string(),
  start: instant,
  who: z.string()
})
export type AffectedItem = z.infer<typeof affectedItem>

const moveOutPreview = z.object({
  unitNumber: z.string(),
  people: z.array(person),
  cancelled: z.array(affectedItem),
  /** Parcels at the desk, and what is already under way. */
  remaining: z.array(affectedItem)
})
export type MoveOutPreview = z.infer<typeof moveOutPreview>

/** Agrees to cancel the `count` bookings that the preview listed. */
export const cancellation = z.object({
  count: wholeNumber(1, 1_000_000),
  reason: requiredText(300, 'Give the residents a reason.')
})
export type Cancellation = z.infer<typeof cancellation>

const catalogEntry = z.object({
  name: requiredText(80, 'Enter a name.'),
  description: text(500),
  icon: z.enum(catalogIcons),
  openHour: wholeNumber(0, 23),
  closeHour: wholeNumber(1, 24),
  active: z.boolean()
})

type Hours = { openHour: number; closeHour: number }
const fitsInDay = ({ openHour, closeHour }: Hours, minutes: number): boolean =>
  (closeHour - openHour) * 60 >= minutes
const tooShort = { path: ['closeHour'], error: 'It must stay open for at least one slot.' }

const cateringInput = z.object({
  /** Left out for a new one. */
  id: id.optional(),
  name: requiredText(80, 'Enter a name.'),
  price,
  contains: z.array(z.enum(ingredients)).max(ingredients.length)
})

export const amenityInput = catalogEntry
  .extend({
    type: z.enum(amenityTypes),
    capacity: wholeNumber(1, 1000),
    slotMin: wholeNumber(5, 1440),
    catering: z
      .array(cateringInput)
      .max(MAX_CATERING_OPTIONS, `List at most ${MAX_CATERING_OPTIONS} catering items.`)
      .refine(
        (options) =>
          new Set(options.map((option, index) => option.id ?? index)).size === options.length,
        'A catering item is listed twice.'
      )
  })
  .refine((input) => fitsInDay(input, input.slotMin), tooShort)
export type AmenityInput = z.infer<typeof amenityInput>

export const serviceInput = catalogEntry
  .extend({
    durationMin: wholeNumber(5, 1440),
    price,
    jobsPerSlot: wholeNumber(1, 100),
    forKind: service.shape.forKind,
    forSpecies: text(40).nullable()
  })
  .refine((input) => fitsInDay(input, input.durationMin), tooShort)
export type ServiceInput = z.infer<typeof serviceInput>

export const chargePeriod = z
  .object({ from: plainDate, to: plainDate })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day must not be before the first.'
  })
  .refine(({ from, to }) => !(daysBetween(from, to) >= MAX_EXPORT_DAYS), {
    path: ['to'],
    error: `Export at most ${MAX_EXPORT_DAYS} days at a time.`
  })
export type ChargePeriod = z.infer<typeof chargePeriod>

const access = 'manager'
const agreed = { cancel: cancellation.optional() }

export const manageContract = {
  'GET /retired-units': {
    summary: 'Units that are no longer in use',
    access,
    query: pageQuery,
    response: listOf(unit)
  },
  'GET /units/:id': {
    summary: 'A unit with its households and their people',
    access,
    response: unitDetail
  },
  'POST /units': { summary: 'Add a unit', access, creates: true, body: unitInput, response: unit },
  'PUT /units/:id': {
    summary: "Change a unit's number or floor",
    access,
    body: unitInput,
    response: unit
  },
  'POST /units/:id/retire': { summary: 'Retire an empty unit', access, response: unit },
  'POST /units/:id/restore': { summary: 'Bring a retired unit back', access, response: unit },
  'GET /households/:id/move-out': {
    summary: 'What moving a household out would cancel and leave',
    access,
    response: moveOutPreview
  },
  'POST /households/:id/move-out': { summary: 'Move a household out', access, response: done },
  'DELETE /households/:id/people/:userId': {
    summary: 'Move one person out of a household that stays',
    access,
    response: done
  },

  'GET /staff': { summary: 'The staff, by name', access, query: pageQuery, response: listOf(user) },
  'POST /staff': {
    summary: 'Add a staff member by email or phone',
    access,
    creates: true,
    body: staffInput,
    response: user
  },
  'PATCH /staff/:id': {
    summary: "Give or take another staff member's manage permission",
    access,
    body: z.object({ canManage: z.boolean() }),
    response: user
  },
  'DELETE /staff/:id': {
    summary: 'Remove another staff member and end their sessions',
    access,
    response: done
  },

  'GET /catalog/amenities': {
    summary: 'Every amenity, retired ones last',
    access,
    response: listOf(amenity)
  },
  'POST /amenities': {
    summary: 'Add an amenity',
    access,
    creates: true,
    body: amenityInput,
    response: amenity
  },
  'POST /amenities/:id/affected': {
    summary: 'The bookings that this change to an amenity would cancel',
    access,
    body: amenityInput,
    response: listOf(affectedItem)
  },
  'PUT /amenities/:id': {
    summary: 'Change, retire or bring back an amenity',
    access,
    body: amenityInput.safeExtend(agreed),
    response: amenity
  },

  'GET /catalog/services': {
    summary: 'Every service, retired ones last',
    access,
    response: listOf(service)
  },
  'POST /services': {
    summary: 'Add a service',
    access,
    creates: true,
    body: serviceInput,
    response: service
  },
  'POST /services/:id/affected': {
    summary: 'The requests that this change to a service would cancel',
    access,
    body: serviceInput,
    response: listOf(affectedItem)
  },
  'PUT /services/:id': {
    summary: 'Change, retire or bring back a service',
    access,
    body: serviceInput.safeExtend(agreed),
    response: service
  },

  'GET /charges.csv': {
    summary: "Every household's charges from one day to another, both included",
    access,
    query: chargePeriod,
    response: 'file'
  }
} satisfies Contract
