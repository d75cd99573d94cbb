import { z } from 'zod'

import { MAX_CRASH_MESSAGE, MAX_CRASH_STACK } from '../rules/diagnostics'

import { done, id, instant, listOf, pageQuery, text } from './fields'
import type { Contract } from './route'

const crashInput = z.object({
  message: text(MAX_CRASH_MESSAGE),
  stack: text(MAX_CRASH_STACK).default(''),
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: z.string().regex(/^[\w.+-]{1,20}$/, 'Give a version, such as 1.2.0.'),
  /** Whether it stopped the app, or took down what was on screen. */
  fatal: z.boolean().default(false)
})

const crashReport = z.object({
  id,
  message: z.string(),
  stack: z.string(),
  platform: z.string(),
  appVersion: z.string(),
  fatal: z.boolean(),
  createdAt: instant
})

export const diagnosticsContract = {
  'POST /diagnostics': {
    summary: 'Report a crash, with no token and no user id',
    access: 'public',
    creates: true,
    maxBodyBytes: 32_000,
    body: crashInput,
    response: done
  },
  'GET /diagnostics': {
    summary: 'Crash reports, latest first',
    access: 'manager',
    query: pageQuery,
    response: listOf(crashReport)
  }
} satisfies Contract
