import { z } from 'zod'

import { done, id, instant, listOf, pageQuery, reason } from './fields'
import type { Contract } from './route'

const queueKinds = ['request', 'reservation', 'parcel', 'valet', 'order', 'concierge'] as const
export type QueueKind = (typeof queueKinds)[number]

const task = z.object({
  kind: z.enum(queueKinds),
  id,
  title: z.string(),
  detail: z.string(),
  status: z.string(),
  due: instant,
  unitNumber: z.string(),
  residentName: z.string(),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  /** The statuses that staff can set next; `cancelled` needs a reason. */
  nextStatuses: z.array(z.string())
})
export type Task = z.infer<typeof task>

const params = z.object({ kind: z.enum(queueKinds), id })

export const queueContract = {
  'GET /queue': {
    summary:
      'Open work by due time. Amenity bookings need no work, so they are listed only by their kind',
    access: 'staff',
    query: pageQuery.extend({ kind: z.enum(queueKinds).optional() }),
    response: listOf(task)
  },
  'GET /queue/assignees': {
    summary: 'The staff that work can be given to',
    access: 'staff',
    response: listOf(z.object({ id, name: z.string() }))
  },
  'POST /queue/:kind/:id/assign': {
    summary: 'Give a task to someone, or to nobody',
    access: 'staff',
    params,
    body: z.object({ assigneeId: id.nullable() }),
    response: done
  },
  'POST /queue/:kind/:id/status': {
    summary: 'Move a task to one of its next statuses',
    access: 'staff',
    params,
    body: z.object({ status: z.string().max(30), reason: reason.optional() }),
    response: done
  }
} satisfies Contract
