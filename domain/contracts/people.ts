import { z } from 'zod'

import { user } from './auth'
import { id, listOf, pageQuery, requiredId, text } from './fields'
import type { Contract } from './route'

const unit = z.object({
  id,
  number: z.string(),
  floor: z.int(),
  households: z.array(
    z.object({
      id,
      livesElsewhere: z.boolean(),
      people: z.array(z.object({ id, name: z.string() }))
    })
  )
})
export type Unit = z.infer<typeof unit>

export const approvalInput = z.object({
  unitId: requiredId('Choose a unit.'),
  role: z.enum(['resident', 'tenant']),
  /** The household to join; without it the user starts one. */
  householdId: id.optional(),
  livesElsewhere: z.boolean().default(false)
})

export const peopleContract = {
  'GET /units': {
    summary: 'Units with their households, searched by number or by name',
    access: 'staff',
    query: pageQuery.extend({ search: text(100).optional() }),
    response: listOf(unit)
  },
  'GET /pending-users': {
    summary: 'People waiting to be linked to a unit',
    access: 'staff',
    query: pageQuery,
    response: listOf(user)
  },
  'POST /pending-users/:id/approve': {
    summary: 'Link a waiting user to a unit',
    access: 'staff',
    body: approvalInput,
    response: user
  },
  'POST /pending-users/:id/reject': {
    summary: "Turn down a waiting user's request",
    access: 'staff',
    response: user
  }
} satisfies Contract
