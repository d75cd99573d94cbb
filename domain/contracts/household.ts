import { z } from 'zod'

import { id, instant, listOf, pageQuery } from './fields'
import type { Contract } from './route'
import { entryKinds } from './vocabulary'

const entryKind = z.enum(entryKinds, 'Choose family, kid, pet, vehicle or staff.')
export type EntryKind = z.infer<typeof entryKind>

const entry = z.object({
  id,
  kind: entryKind,
  name: z.string(),
  details: z.object({
    plate: z.string().optional(),
    species: z.string().optional(),
    job: z.string().optional()
  }),
  birthYear: z.int().nullable(),
  /** The member that a family or kid entry stands for. */
  userId: id.nullable(),
  mayIssueKeycards: z.boolean(),
  createdAt: instant
})
export type HouseholdEntry = z.infer<typeof entry>

export const householdContract = {
  'GET /household/entries': {
    summary: "The household's family, kids, pets, vehicles and staff, oldest first",
    access: 'household',
    query: pageQuery.extend({ kind: entryKind.optional() }),
    response: listOf(entry)
  }
} satisfies Contract
