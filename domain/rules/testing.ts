import fc from 'fast-check'

import { toInstant } from './time'

fc.configureGlobal({ seed: 2027, numRuns: 300 })

/** Zones with half-hour offsets, a half-hour clock change, and a change at midnight. */
export const anyZone = fc.constantFrom(
  'America/New_York',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
  'UTC'
)

export const anyInstant = fc
  .integer({ min: 0, max: 366 * 24 * 60 })
  .map((minutes) => toInstant(Date.UTC(2027, 0, 1) + minutes * 60_000))

export const NEW_YORK = 'America/New_York'
