import { z } from 'zod'

import { grantStatuses } from '../rules/grants'

import { diaryItemBase } from './diaryItem'
import { accessPointIds } from './doors'
import { id, instant, instantInput, listOf, pageQuery, requiredText, text } from './fields'
import type { Contract } from './route'

export const pass = diaryItemBase.extend({
  kind: z.literal('pass'),
  status: z.enum(grantStatuses),
  from: instant,
  to: instant,
  hostUserId: id,
  guestName: z.string(),
  guestPhone: z.string().nullable(),
  code: z.string(),
  accessPointIds: z.array(id),
  doorNames: z.array(z.string()),
  singleEntry: z.boolean(),
  arrivedAt: instant.nullable()
})
export type Pass = z.infer<typeof pass>

const linkedPass = pass.extend({ url: z.string() })

export const passInput = z.object({
  guestName: requiredText(100, 'Enter your guest’s name.'),
  guestPhone: text(40).optional(),
  from: instantInput,
  to: instantInput,
  accessPointIds,
  singleEntry: z.boolean().optional()
})
export type PassInput = z.infer<typeof passInput>

export const passContract = {
  'GET /passes': {
    summary: "The caller's visitor passes, latest first",
    access: 'resident',
    query: pageQuery,
    response: listOf(linkedPass)
  },
  'GET /passes/:id': {
    summary: "One of the caller's passes",
    access: 'resident',
    response: linkedPass
  },
  'POST /passes': {
    summary: 'Make a visitor pass',
    access: 'resident',
    creates: true,
    body: passInput,
    response: linkedPass
  },
  'POST /passes/:id/extend': {
    summary: 'Let a pass run later, with the same code',
    access: 'resident',
    body: z.object({ to: instantInput }),
    response: linkedPass
  },
  'POST /passes/:id/revoke': {
    summary: 'Stop a pass at once',
    access: 'resident',
    response: linkedPass
  },
  'GET /visit/:code': {
    summary: 'The web page of a pass or keycard, for its holder',
    access: 'public',
    params: z.object({ code: text(100) }),
    response: 'file'
  }
} satisfies Contract
