import { z } from 'zod'

import { conciergeRequest } from './concierge'
import { order } from './dining'
import { eventBooking, invite } from './eventBookings'
import { done, id, instant } from './fields'
import { parcel } from './parcels'
import { pass } from './passes'
import { serviceRequest } from './requests'
import { reservation } from './reservations'
import type { Contract } from './route'
import { offeredSlot } from './slots'
import { valetRequest } from './valet'
import { refTypes } from './vocabulary'

const diaryItem = z.discriminatedUnion('kind', [
  reservation,
  serviceRequest,
  parcel,
  pass,
  valetRequest,
  order,
  eventBooking,
  invite,
  conciergeRequest
])
export type DiaryItem = z.infer<typeof diaryItem>
export type DiaryKind = DiaryItem['kind']

const recommendation = z.object({
  refType: z.enum(refTypes),
  refId: id,
  title: z.string(),
  icon: z.string(),
  score: z.number(),
  basis: z.enum(['history', 'household', 'popular']),
  reason: z.string(),
  price: z.int(),
  slot: offeredSlot.optional(),
  /** The pet or vehicle that it is for. */
  entryId: id.optional()
})
export type Recommendation = z.infer<typeof recommendation>

const home = z.object({
  now: instant,
  timeZone: z.string(),
  items: z.array(diaryItem),
  recommendations: z.array(recommendation),
  unreadNotifications: z.int()
})
export type Home = z.infer<typeof home>

const params = z.object({
  kind: z.enum(diaryItem.options.map((option) => option.shape.kind.value)),
  id
})

export const homeContract = {
  'GET /home': {
    summary: "The caller's diary and recommendations",
    access: 'household',
    response: home
  },
  'GET /diary/:kind/:id': {
    summary: "One of the caller's diary items, past ones too",
    access: 'household',
    params,
    response: diaryItem
  },
  'GET /diary/:kind/:id/calendar': {
    summary: 'The item as an iCalendar file',
    access: 'household',
    params,
    response: 'file'
  },
  'POST /diary/:kind/:id/acknowledge': {
    summary: 'Mark a change by staff as seen',
    access: 'household',
    params,
    response: done
  },
  'PUT /recommendations/:refType/:refId': {
    summary: 'Dismiss a recommendation, or take the dismissal back',
    access: 'resident',
    params: z.object({ refType: z.enum(refTypes), refId: id }),
    body: z.object({ dismissed: z.boolean() }),
    response: done
  }
} satisfies Contract
