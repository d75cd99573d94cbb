import { z } from 'zod'

import { dietNames } from '../rules/diet'

import { done, id, instant, requiredText, text } from './fields'
import type { Contract } from './route'
import { notificationTopics, roles, userStatuses } from './vocabulary'

export const user = z.object({
  id,
  authSubject: z.string(),
  role: z.enum(roles),
  /** Empty until onboarding is done. */
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  status: z.enum(userStatuses),
  unitId: id.nullable(),
  unitNumber: z.string().nullable(),
  requestedUnit: z.string().nullable(),
  householdId: id.nullable(),
  livesHere: z.boolean(),
  dietaryTags: z.array(z.enum(dietNames)),
  permissions: z.array(z.string()),
  mutedTopics: z.array(z.enum(notificationTopics)),
  inDirectory: z.boolean(),
  createdAt: instant
})
export type User = z.infer<typeof user>

export const building = z.object({
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  locale: z.string(),
  phoneCountry: z.string(),
  lat: z.number(),
  lng: z.number(),
  deskPhone: z.string(),
  isDemo: z.boolean()
})
export type Building = z.infer<typeof building>

export const signedIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user,
  building
})
export type SignedIn = z.infer<typeof signedIn>

const codeChannel = z.enum(['email', 'phone'])
export type CodeChannel = z.infer<typeof codeChannel>

export const contact = requiredText(254, 'Enter an email or a phone number.')
export const signInCode = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'Enter the 6 digits of the code.')

export const onboardingInput = z.object({
  name: requiredText(100, 'Enter your name.'),
  unitNumber: requiredText(20, 'Enter your unit number.'),
  role: z.enum(['resident', 'tenant'], 'Choose resident or tenant.')
})

export const authContract = {
  'GET /auth/channels': {
    summary: 'The ways in which the building can send a code',
    access: 'public',
    response: z.object({ channels: z.array(codeChannel) })
  },
  'POST /auth/request-code': {
    summary: 'Send a sign-in code to an email or a phone',
    access: 'public',
    body: z.object({ email: contact.optional(), phone: contact.optional() }),
    response: done
  },
  'POST /auth/verify': {
    summary: 'Trade a code for tokens',
    access: 'public',
    body: z.object({ target: contact, code: signInCode }),
    response: signedIn
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: text(200) }),
    response: signedIn
  },
  'POST /auth/sign-out': {
    summary: "End this device's session",
    access: 'session',
    response: done
  },
  'GET /me': {
    summary: 'The caller and the building',
    access: 'session',
    response: z.object({ user, building })
  },
  'POST /me/onboarding': {
    summary: 'Ask to join a unit',
    access: 'account',
    body: onboardingInput,
    response: user
  }
} satisfies Contract
