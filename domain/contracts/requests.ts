import { z } from 'zod'

import { requestStatuses } from '../rules/requestStatus'
import { cancelScopes, frequencies, MAX_SERIES_DATES } from '../rules/series'

import { diaryItemBase } from './diaryItem'
import { id, instant, instantInput, listOf, notes, pageQuery, plainDate, reason } from './fields'
import type { Contract } from './route'
import { offeredSlot, slot, slotsQuery } from './slots'
import { catalogIcons } from './vocabulary'

export const service = z.object({
  id,
  name: z.string(),
  description: z.string(),
  icon: z.enum(catalogIcons),
  durationMin: z.int(),
  price: z.int(),
  openHour: z.int(),
  closeHour: z.int(),
  jobsPerSlot: z.int(),
  forKind: z.enum(['pet', 'vehicle']).nullable(),
  forSpecies: z.string().nullable(),
  active: z.boolean()
})
export type Service = z.infer<typeof service>

const skippedDate = z.object({ slotStart: instant, reason: z.string() })
export type SkippedDate = z.infer<typeof skippedDate>

/** `position` and `count` go by the dates that are booked. */
const seriesSummary = z.object({
  freq: z.enum(frequencies),
  until: z.string(),
  firstStart: instant,
  position: z.int(),
  count: z.int(),
  skipped: z.array(skippedDate),
  renewed: z.boolean()
})

export const serviceRequest = diaryItemBase.extend({
  kind: z.literal('request'),
  status: z.enum(requestStatuses),
  end: instant,
  serviceId: id,
  userId: id,
  slotStart: instant,
  icon: z.enum(catalogIcons),
  price: z.int(),
  notes: z.string(),
  entryId: id.nullable(),
  entryName: z.string().nullable(),
  seriesId: id.nullable(),
  series: seriesSummary.nullable(),
  staffReason: z.string().nullable()
})
export type ServiceRequest = z.infer<typeof serviceRequest>

const repeat = z.object({ freq: z.enum(frequencies), until: plainDate })

export const requestInput = z.object({
  serviceId: id,
  slotStart: instantInput,
  notes: notes.optional(),
  /** The pet or vehicle that it is for. */
  entryId: id.optional(),
  repeat: repeat.optional(),
  /** Books a date that this series skipped, at the same or another time. */
  fills: z.object({ seriesId: id, slotStart: instantInput }).optional(),
  /** The series that this new one continues. */
  renews: id.optional()
})
export type RequestInput = z.infer<typeof requestInput>

const seriesPreview = z.object({
  dates: z.array(z.object({ slotStart: instant, problem: z.string().nullable() })),
  capped: z.boolean()
})
export type SeriesPreview = z.infer<typeof seriesPreview>

export const requestContract = {
  'GET /services': {
    summary: 'The services that can be booked',
    access: 'active',
    response: listOf(service)
  },
  'GET /services/:id/slots': {
    summary: "A service's grid for one day",
    access: 'residentOrStaff',
    query: slotsQuery,
    response: listOf(slot)
  },
  'GET /services/:id/series': {
    summary: 'The dates that a repeat would give, and which of them clash',
    access: 'resident',
    query: repeat.extend({ slotStart: instantInput }),
    response: seriesPreview
  },
  'POST /service-requests': {
    summary: 'Book a service, once or repeatedly',
    access: 'resident',
    creates: true,
    body: requestInput,
    response: z.object({ created: z.array(serviceRequest), skipped: z.array(skippedDate) })
  },
  'GET /service-requests': {
    summary: "The caller's requests, latest first",
    access: 'resident',
    query: pageQuery,
    response: listOf(serviceRequest)
  },
  'GET /service-requests/:id': {
    summary: 'One request',
    access: 'residentOrStaff',
    response: serviceRequest
  },
  'GET /service-requests/:id/again': {
    summary: 'The next free slot on the same weekday and time',
    access: 'resident',
    response: offeredSlot
  },
  'POST /service-requests/:id/move': {
    summary: 'Move a request; staff must give a reason',
    access: 'residentOrStaff',
    body: z.object({ slotStart: instantInput, reason: reason.optional() }),
    response: serviceRequest
  },
  'POST /service-requests/:id/cancel': {
    summary: 'Cancel one date, it and the later ones, or all upcoming; staff must give a reason',
    access: 'residentOrStaff',
    body: z.object({ scope: z.enum(cancelScopes).default('one'), reason: reason.optional() }),
    response: listOf(serviceRequest)
  },
  'POST /service-requests/restore': {
    summary: "Undo the caller's own cancellation, for all the requests or none",
    access: 'resident',
    body: z.object({ ids: z.array(id).min(1).max(MAX_SERIES_DATES) }),
    response: listOf(serviceRequest)
  }
} satisfies Contract
