import { z } from 'zod'

import { valetStatuses } from '../rules/valet'

import { diaryItemBase } from './diaryItem'
import { id, instant, instantInput, requiredId, requiredText } from './fields'
import type { Contract } from './route'

export const valetRequest = diaryItemBase.extend({
  kind: z.literal('valet'),
  status: z.enum(valetStatuses),
  userId: id,
  /** Null once the vehicle has been deleted. */
  vehicleEntryId: id.nullable(),
  vehicleName: z.string(),
  plate: z.string(),
  pickupPoint: z.string(),
  at: instant,
  readyAt: instant.nullable(),
  staffReason: z.string().nullable()
})
export type ValetRequest = z.infer<typeof valetRequest>

export const valetInput = z.object({
  vehicleEntryId: requiredId('Choose a vehicle.'),
  pickupPoint: requiredText(80, 'Say where to bring it.'),
  /** Without it, now. */
  at: instantInput.optional()
})
export type ValetInput = z.infer<typeof valetInput>

const valetOptions = z.object({
  /** `called` means that someone in the household has an open request for it. */
  vehicles: z.array(z.object({ id, name: z.string(), called: z.boolean() })),
  pickupPoints: z.array(z.string()),
  /** The caller's own open requests. */
  requests: z.array(valetRequest)
})
export type ValetOptions = z.infer<typeof valetOptions>

export const valetContract = {
  'GET /valet': {
    summary: "The caller's vehicles and pickup points, the usual ones first, and open requests",
    access: 'resident',
    response: valetOptions
  },
  'POST /valet-requests': {
    summary: 'Ask the valet for a vehicle',
    access: 'resident',
    creates: true,
    body: valetInput,
    response: valetRequest
  },
  'GET /valet-requests/:id': {
    summary: 'A valet request',
    access: 'residentOrStaff',
    response: valetRequest
  },
  'POST /valet-requests/:id/cancel': {
    summary: 'Cancel a valet request',
    access: 'resident',
    response: valetRequest
  },
  'POST /valet-requests/:id/close': {
    summary: 'Say that a ready vehicle has been picked up',
    access: 'resident',
    response: valetRequest
  }
} satisfies Contract
