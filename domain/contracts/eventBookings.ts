import { z } from 'zod'

import { eventKinds, MAX_SPOTS } from '../rules/events'

import { diaryItemBase } from './diaryItem'
import {
  id,
  instant,
  instantInput,
  listOf,
  notes,
  pageQuery,
  reason,
  requiredText,
  text
} from './fields'
import type { Contract } from './route'

const MAX_CAPACITY = 10_000

const listedEvent = z.object({
  id,
  title: z.string(),
  kind: z.enum(eventKinds),
  description: z.string(),
  place: z.string(),
  start: instant,
  end: instant,
  capacity: z.int(),
  booked: z.int(),
  /** Set once staff have cancelled it. */
  cancelReason: z.string().nullable(),
  /** How many of the booked spots are the caller's. */
  mySpots: z.int()
})
export type ListedEvent = z.infer<typeof listedEvent>

const aboutEvent = diaryItemBase.extend({
  end: instant,
  eventId: id,
  eventKind: z.enum(eventKinds),
  place: z.string(),
  cancelReason: z.string().nullable()
})

export const eventBooking = aboutEvent.extend({
  kind: z.literal('event'),
  status: z.enum(['confirmed', 'cancelled']),
  userId: id,
  spots: z.int()
})
export type EventBooking = z.infer<typeof eventBooking>

/** An invite lapses if its event ends or is cancelled before it is answered. */
export const inviteStates = ['sent', 'accepted', 'declined', 'lapsed'] as const

export const invite = aboutEvent.extend({
  kind: z.literal('invite'),
  status: z.enum(inviteStates),
  fromName: z.string()
})
export type Invite = z.infer<typeof invite>

const capacityMessage = `Enter a whole number from 1 to ${MAX_CAPACITY}.`

export const eventInput = z.object({
  title: requiredText(100, 'Enter a title.'),
  kind: z.enum(eventKinds, 'Choose a kind.'),
  description: notes.default(''),
  place: text(100).default(''),
  start: instantInput,
  end: instantInput,
  capacity: z.int(capacityMessage).min(1, capacityMessage).max(MAX_CAPACITY, capacityMessage),
  /** Needed to change the time or place of an event that people have booked. */
  reason: reason.optional()
})
export type EventInput = z.infer<typeof eventInput>

export const cancelEventInput = z.object({ reason: reason.min(1, 'Give the residents a reason.') })

const spotsMessage = `Book from 1 to ${MAX_SPOTS} spots.`

export const eventContract = {
  'GET /events': {
    summary: 'Events that are neither over nor cancelled, soonest first',
    access: 'residentOrStaff',
    query: pageQuery.extend({ kind: z.enum(eventKinds).optional() }),
    response: listOf(listedEvent)
  },
  'GET /events/:id': { summary: 'An event', access: 'residentOrStaff', response: listedEvent },
  'POST /events': {
    summary: 'Add an event',
    access: 'staff',
    creates: true,
    body: eventInput,
    response: listedEvent
  },
  'PUT /events/:id': {
    summary: 'Change an event',
    access: 'staff',
    body: eventInput,
    response: listedEvent
  },
  'POST /events/:id/cancel': {
    summary: 'Cancel an event and its bookings',
    access: 'staff',
    body: cancelEventInput,
    response: listedEvent
  },
  'PUT /events/:id/booking': {
    summary: 'Book spots, or change how many',
    access: 'resident',
    body: z.object({
      spots: z.int(spotsMessage).min(1, spotsMessage).max(MAX_SPOTS, spotsMessage)
    }),
    response: eventBooking
  },
  'DELETE /events/:id/booking': {
    summary: "Give up the caller's spots",
    access: 'resident',
    response: eventBooking
  },
  'POST /events/:id/invites': {
    summary: 'Invite a neighbour',
    access: 'resident',
    creates: true,
    body: z.object({ userId: id }),
    response: invite
  },
  'POST /invites/:id/accept': {
    summary: 'Accept an invite, which books a spot',
    access: 'resident',
    response: eventBooking
  },
  'POST /invites/:id/decline': {
    summary: 'Decline an invite',
    access: 'resident',
    response: invite
  }
} satisfies Contract
