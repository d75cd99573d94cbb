import { z } from 'zod'

import { dietNames } from '../rules/diet'

import { onboardingInput, signInCode, user } from './auth'
import { done, id, instant, listOf, pageQuery } from './fields'
import { contactInput } from './household'
import type { Contract } from './route'
import { notificationTopics } from './vocabulary'

const someOf = <Value extends string>(
  values: readonly [Value, ...Value[]]
): z.ZodType<Value[], Value[]> =>
  z
    .array(z.enum(values))
    .max(50)
    .overwrite((chosen) => [...new Set(chosen)])

export const nameInput = onboardingInput.pick({ name: true })

/** Strict, so that a unit, a role or a permission is refused and not just ignored. */
const profileInput = z
  .strictObject({
    ...nameInput.shape,
    dietaryTags: someOf(dietNames),
    mutedTopics: someOf(notificationTopics),
    inDirectory: z.boolean()
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Give something to change.')
export type ProfileInput = z.infer<typeof profileInput>

export const contactChangeInput = contactInput.extend({ code: signInCode })

const charge = z.object({
  id,
  description: z.string(),
  /** Negative for a credit. */
  amount: z.int(),
  /** Null once that person's account is deleted. */
  userName: z.string().nullable(),
  createdAt: instant
})
export type Charge = z.infer<typeof charge>

export const profileContract = {
  'PATCH /me': {
    summary: "Change the caller's name, diet, notifications or directory listing",
    access: 'account',
    body: profileInput,
    response: user
  },
  'POST /me/contact/code': {
    summary: 'Send a code to a new email or phone',
    access: 'account',
    body: contactInput,
    response: done
  },
  'PUT /me/contact': {
    summary: 'Take a new email or phone, with the code sent to it',
    access: 'account',
    body: contactChangeInput,
    response: user
  },
  'DELETE /me': { summary: "Delete the caller's account", access: 'account', response: done },
  'GET /charges': {
    summary: "The household's charges, latest first; for residents and tenants",
    access: 'household',
    query: pageQuery,
    response: listOf(charge)
  }
} satisfies Contract
