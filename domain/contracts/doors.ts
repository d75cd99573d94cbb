import { z } from 'zod'

import { scanRefusals } from '../rules/grants'

import { id, instant, listOf, pageQuery, requiredText } from './fields'
import type { Contract } from './route'

export const accessPointKinds = ['door', 'elevator'] as const
export const accessChannels = ['app', 'desk', 'gate'] as const
export const accessOutcomes = [
  'opened',
  'admitted',
  'not_allowed',
  'refused',
  'no_answer',
  'not_connected',
  ...scanRefusals
] as const
export type AccessOutcome = (typeof accessOutcomes)[number]

const MAX_FLOORS = 200
const floorMessage = 'Enter a floor from -20 to 179.'
export const floorNumber = z.int(floorMessage).min(-20, floorMessage).max(179, floorMessage)

export const accessPoint = z.object({
  id,
  name: z.string(),
  kind: z.enum(accessPointKinds),
  floor: z.int().nullable(),
  /** Open to everyone who lives here; otherwise only to those who live on its floor. */
  common: z.boolean(),
  /** Chosen in advance on a new pass. */
  forGuests: z.boolean(),
  active: z.boolean()
})
export type AccessPoint = z.infer<typeof accessPoint>

const managedAccessPoint = accessPoint.extend({ activeGrants: z.int() })
export type ManagedAccessPoint = z.infer<typeof managedAccessPoint>

export const accessPointIds = z.array(id).min(1, 'Choose at least one door.').max(MAX_FLOORS)

export const accessPointInput = z.object({
  name: requiredText(80, 'Enter a name.'),
  kind: z.enum(accessPointKinds).default('door'),
  floor: floorNumber.nullable().default(null),
  common: z.boolean().default(true),
  forGuests: z.boolean().default(true)
})
export type AccessPointInput = z.infer<typeof accessPointInput>

export const elevatorInput = z.object({
  name: requiredText(60, 'Enter a name.'),
  lowestFloor: floorNumber,
  highestFloor: floorNumber,
  commonFloors: z.array(floorNumber).max(MAX_FLOORS)
})
export type ElevatorInput = z.infer<typeof elevatorInput>

const accessAttempt = z.object({
  id,
  at: instant,
  accessPointName: z.string(),
  channel: z.enum(accessChannels),
  outcome: z.enum(accessOutcomes),
  /** Who tapped, or the person or device that scanned. */
  userName: z.string(),
  holderType: z.enum(['visitor', 'keycard']).nullable(),
  holderName: z.string().nullable(),
  unitNumber: z.string().nullable()
})
export type AccessAttempt = z.infer<typeof accessAttempt>

export const doorContract = {
  'GET /access-points': {
    summary: 'The doors and elevator floors that the caller may open; for staff, all in use',
    access: 'residentOrStaff',
    response: z.object({
      items: z.array(accessPoint),
      connected: z.boolean(),
      lastUsedId: id.nullable()
    })
  },
  'POST /access-points/:id/open': {
    summary: 'Open a door; answers once its controller has',
    access: 'resident',
    response: z.object({ opened: z.literal(true) })
  },
  'GET /access-log': {
    summary: 'Every attempt to enter, latest first',
    access: 'staff',
    query: pageQuery,
    response: listOf(accessAttempt)
  },
  'GET /manage/access-points': {
    summary: 'All doors and elevator floors, retired ones too',
    access: 'manager',
    response: listOf(managedAccessPoint)
  },
  'POST /access-points': {
    summary: 'Add a door',
    access: 'manager',
    creates: true,
    body: accessPointInput,
    response: accessPoint
  },
  'POST /access-points/elevator': {
    summary: "Add an elevator's floors, skipping those it already has",
    access: 'manager',
    creates: true,
    body: elevatorInput,
    response: listOf(accessPoint)
  },
  'PUT /access-points/:id': {
    summary: 'Edit a door',
    access: 'manager',
    body: accessPointInput,
    response: accessPoint
  },
  'PUT /access-points/:id/active': {
    summary: 'Retire a door, or bring it back',
    access: 'manager',
    body: z.object({ active: z.boolean() }),
    response: accessPoint
  }
} satisfies Contract
