import { z } from 'zod'

import { ingredients } from '../rules/diet'

import { diaryItemBase } from './diaryItem'
import { id, instant, instantInput, listOf, notes, pageQuery, reason } from './fields'
import type { Contract } from './route'
import { offeredSlot, slot, slotsQuery } from './slots'
import { amenityTypes, catalogIcons, reservationStatuses } from './vocabulary'

const cateringOption = z.object({
  id,
  name: z.string(),
  price: z.int(),
  contains: z.array(z.enum(ingredients))
})
export type CateringOption = z.infer<typeof cateringOption>

const cateringLine = z.object({ id, name: z.string(), price: z.int(), qty: z.int() })
export type CateringLine = z.infer<typeof cateringLine>

export const amenity = z.object({
  id,
  name: z.string(),
  description: z.string(),
  icon: z.enum(catalogIcons),
  type: z.enum(amenityTypes),
  capacity: z.int(),
  openHour: z.int(),
  closeHour: z.int(),
  slotMin: z.int(),
  catering: z.array(cateringOption),
  active: z.boolean()
})
export type Amenity = z.infer<typeof amenity>

export const reservation = diaryItemBase.extend({
  kind: z.literal('reservation'),
  status: z.enum(reservationStatuses),
  end: instant,
  amenityId: id,
  userId: id,
  icon: z.enum(catalogIcons),
  seats: z.array(z.int()),
  cateringItems: z.array(cateringLine),
  notes: z.string(),
  holdUntil: instant.nullable(),
  staffReason: z.string().nullable()
})
export type Reservation = z.infer<typeof reservation>

const seats = z.array(z.int().min(1, 'Seats are numbered from 1.').max(1000)).max(1000)

export const reservationDetails = z.object({
  seats: seats.optional(),
  notes: notes.optional(),
  cateringItems: z
    .array(z.object({ id, qty: z.int().min(1).max(200) }))
    .max(50)
    .optional()
})
export type ReservationDetails = z.infer<typeof reservationDetails>

const reservationInput = reservationDetails.extend({
  amenityId: id,
  start: instantInput,
  end: instantInput,
  confirm: z.boolean().optional()
})
export type ReservationInput = z.infer<typeof reservationInput>

const reservationMove = z.object({
  start: instantInput,
  end: instantInput,
  seats: seats.optional(),
  reason: reason.optional()
})
export type ReservationMove = z.infer<typeof reservationMove>

export const reservationContract = {
  'GET /amenities': {
    summary: 'The amenities that can be booked',
    access: 'active',
    response: listOf(amenity)
  },
  'GET /amenities/:id/slots': {
    summary: "An amenity's grid for one day",
    access: 'residentOrStaff',
    query: slotsQuery,
    response: listOf(slot)
  },
  'POST /reservations': {
    summary: 'Hold a slot for five minutes, or book it at once',
    access: 'resident',
    creates: true,
    body: reservationInput,
    response: reservation
  },
  'GET /reservations': {
    summary: "The caller's reservations, latest first",
    access: 'resident',
    query: pageQuery,
    response: listOf(reservation)
  },
  'GET /reservations/:id': {
    summary: 'One reservation',
    access: 'residentOrStaff',
    response: reservation
  },
  'GET /reservations/:id/again': {
    summary: 'The next free slot on the same weekday and time',
    access: 'resident',
    response: offeredSlot
  },
  'POST /reservations/:id/confirm': {
    summary: 'Turn a hold into a booking',
    access: 'resident',
    body: reservationDetails,
    response: reservation
  },
  'POST /reservations/:id/move': {
    summary: 'Move a booking; staff must give a reason',
    access: 'residentOrStaff',
    body: reservationMove,
    response: reservation
  },
  'POST /reservations/:id/cancel': {
    summary: 'Cancel a booking or release a hold; staff must give a reason',
    access: 'residentOrStaff',
    body: z.object({ reason: reason.optional() }),
    response: reservation
  },
  'POST /reservations/:id/restore': {
    summary: "Undo the caller's own cancellation",
    access: 'resident',
    response: reservation
  }
} satisfies Contract
