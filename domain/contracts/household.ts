import { z } from 'zod'

import { contact, user } from './auth'
import { done, id, instant, listOf, pageQuery, requiredText, text } from './fields'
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
  /** The email or phone that has an open invitation to be this member. */
  invited: z.string().nullable(),
  createdAt: instant
})
export type HouseholdEntry = z.infer<typeof entry>

const yearMessage = 'Enter a year, such as 2018.'

export const entryInput = z
  .object({
    kind: entryKind,
    name: requiredText(100, 'Enter a name.'),
    details: z
      .object({
        plate: text(20).optional(),
        species: text(40).optional(),
        job: text(60).optional()
      })
      .default({}),
    birthYear: z.int(yearMessage).min(1900, yearMessage).max(2199, yearMessage).nullish()
  })
  .refine(({ kind, details }) => kind !== 'vehicle' || details.plate, {
    path: ['details', 'plate'],
    error: 'Enter the plate.'
  })
  .refine(({ kind, details }) => kind !== 'pet' || details.species, {
    path: ['details', 'species'],
    error: 'Enter the species.'
  })
export type EntryInput = z.infer<typeof entryInput>

export const contactInput = z.object({ target: contact })

const invitation = z.object({ id, unitNumber: z.string(), invitedBy: z.string(), name: z.string() })
export type Invitation = z.infer<typeof invitation>

export const householdContract = {
  'GET /household/entries': {
    summary: "The household's family, kids, pets, vehicles and staff, oldest first",
    access: 'household',
    query: pageQuery.extend({ kind: entryKind.optional() }),
    response: listOf(entry)
  },
  'POST /household/entries': {
    summary: 'Add to the household',
    access: 'household',
    creates: true,
    body: entryInput,
    response: entry
  },
  'GET /household/entries/:id': { summary: 'One entry', access: 'household', response: entry },
  'PUT /household/entries/:id': {
    summary: 'Change an entry; its kind stays',
    access: 'household',
    body: entryInput,
    response: entry
  },
  'DELETE /household/entries/:id': {
    summary: "Delete an entry, ending its keycards and its member's access",
    access: 'household',
    response: done
  },
  'PUT /household/entries/:id/invitation': {
    summary: 'Invite an email or a phone to be this member',
    access: 'household',
    body: contactInput,
    response: entry
  },
  'DELETE /household/entries/:id/invitation': {
    summary: 'Withdraw an invitation',
    access: 'household',
    response: entry
  },
  'PATCH /household/entries/:id/member': {
    summary: 'Let a member issue keycards, or stop them',
    access: 'household',
    body: z.object({ mayIssueKeycards: z.boolean() }),
    response: entry
  },
  'DELETE /household/entries/:id/member': {
    summary: "End a member's access and keep the entry",
    access: 'household',
    response: entry
  },
  'GET /me/invitations': {
    summary: 'Households that invite the caller, while the caller has none',
    access: 'account',
    response: listOf(invitation)
  },
  'POST /me/invitations/:id/accept': {
    summary: 'Join a household as a member',
    access: 'account',
    response: user
  },
  'POST /me/invitations/:id/decline': {
    summary: 'Turn an invitation down',
    access: 'account',
    response: done
  }
} satisfies Contract
