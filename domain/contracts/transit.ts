import { z } from 'zod'

import { instant } from './fields'
import type { Contract } from './route'

const degrees = (name: string, max: number): z.ZodType<number | undefined> => {
  const error = `The ${name} must be a number from -${max} to ${max}.`
  return z.preprocess(
    (value) => (value === '' ? undefined : value),
    z.coerce.number(error).min(-max, error).max(max, error).optional()
  )
}

const departure = z.object({
  departure: instant,
  stopId: z.string(),
  stopName: z.string(),
  tripId: z.string(),
  route: z.string(),
  headsign: z.string()
})
export type Departure = z.infer<typeof departure>

const departureBoard = z.object({
  asOf: instant,
  timetable: z.enum(['current', 'not_started', 'expired', 'missing']),
  near: z.enum(['you', 'building']),
  items: z.array(departure)
})
export type DepartureBoard = z.infer<typeof departureBoard>

export const transitContract = {
  'GET /transit/departures': {
    summary: 'The next 20 departures within 500 m and two hours of a position, or of the building',
    access: 'active',
    query: z
      .object({
        lat: degrees('latitude', 90).optional(),
        lng: degrees('longitude', 180).optional()
      })
      .refine(
        ({ lat, lng }) => (lat === undefined) === (lng === undefined),
        'Give both lat and lng, or neither.'
      ),
    response: departureBoard
  }
} satisfies Contract
