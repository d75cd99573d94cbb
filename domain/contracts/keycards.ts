import { z } from 'zod'

import { compact, grantStatuses } from '../rules/grants'

import { accessPointIds } from './doors'
import { id, instant, listOf, pageQuery, plainDate, text } from './fields'
import type { Contract } from './route'

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time, such as 09:30.')

const keycard = z.object({
  id,
  /** Null once the entry has been deleted. */
  entryId: id.nullable(),
  holderName: z.string(),
  status: z.enum(grantStatuses),
  from: instant,
  to: instant,
  expiresOn: z.string(),
  weekdays: z.array(z.int()),
  startTime: z.string(),
  endTime: z.string(),
  accessPointIds: z.array(id),
  doorNames: z.array(z.string()),
  code: z.string(),
  cardNumber: z.string().nullable(),
  url: z.string()
})
export type Keycard = z.infer<typeof keycard>

export const keycardInput = z.object({
  entryId: id,
  /** Counted from Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.').max(7),
  startTime: clockTime,
  endTime: clockTime,
  /** The last day on which it works. */
  expiresOn: plainDate,
  accessPointIds,
  cardNumber: text(60)
    .overwrite(compact)
    .regex(/^([0-9A-Z]{6,32})?$/, 'A card number has 6 to 32 letters and digits.')
    .optional()
})
export type KeycardInput = z.infer<typeof keycardInput>

export const keycardContract = {
  'GET /keycards': {
    summary: "The household's keycards, latest first",
    access: 'resident',
    query: pageQuery,
    response: listOf(keycard)
  },
  'GET /keycards/:id': {
    summary: "One of the household's keycards",
    access: 'resident',
    response: keycard
  },
  'POST /keycards': {
    summary: 'Issue a keycard to household staff',
    access: 'resident',
    creates: true,
    body: keycardInput,
    response: keycard
  },
  'POST /keycards/:id/revoke': {
    summary: 'Stop a keycard at once',
    access: 'resident',
    response: keycard
  }
} satisfies Contract
