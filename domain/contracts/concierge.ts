import { z } from 'zod'

import { diaryItemBase } from './diaryItem'
import { notes, plainDate, reason, requiredText } from './fields'
import type { Contract } from './route'

export const conciergeStatuses = ['requested', 'confirmed', 'cancelled'] as const

export const conciergeRequest = diaryItemBase.extend({
  kind: z.literal('concierge'),
  status: z.enum(conciergeStatuses),
  notes: z.string(),
  staffReason: z.string().nullable()
})
export type ConciergeRequest = z.infer<typeof conciergeRequest>

export const conciergeInput = z.object({
  title: requiredText(100, 'Say what you would like booked.'),
  date: plainDate,
  /** On the building's clock. */
  time: z.iso.time({ precision: -1, error: 'Give a time, such as 19:30.' }),
  notes: notes.optional()
})
export type ConciergeInput = z.infer<typeof conciergeInput>

export const conciergeContract = {
  'POST /concierge-requests': {
    summary: 'Ask the concierge to book something, in the building or outside',
    access: 'resident',
    creates: true,
    body: conciergeInput,
    response: conciergeRequest
  },
  'POST /concierge-requests/:id/cancel': {
    summary: 'Cancel a request to the concierge; staff give a reason',
    access: 'residentOrStaff',
    body: z.object({ reason: reason.optional() }),
    response: conciergeRequest
  }
} satisfies Contract
