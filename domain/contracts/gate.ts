import { z } from 'zod'

import { scanRefusals } from '../rules/grants'

import { signedIn } from './auth'
import { accessPoint } from './doors'
import { done, id, instant, listOf, pageQuery, requiredId, requiredText } from './fields'
import type { Contract } from './route'

export const MAX_SCANNED_LENGTH = 200

const scanInput = z.object({
  code: requiredText(MAX_SCANNED_LENGTH, 'Enter the code.'),
  accessPointId: id
})
export type ScanInput = z.infer<typeof scanInput>

const verdict = z.object({
  admitted: z.boolean(),
  reason: z.enum(scanRefusals).optional(),
  /** Told to the desk, and never to an unattended gate. */
  holder: z
    .object({ name: z.string(), unitNumber: z.string(), from: instant, to: instant })
    .optional()
})
export type Verdict = z.infer<typeof verdict>

export const pairingInput = z.object({
  name: requiredText(60, 'Name this device.'),
  accessPointId: requiredId('Choose a door.')
})
export type PairingInput = z.infer<typeof pairingInput>

const gateDevice = z.object({
  id,
  name: z.string(),
  accessPointName: z.string(),
  pairedAt: instant
})
export type GateDevice = z.infer<typeof gateDevice>

export const gateContract = {
  'POST /gate/scan': {
    summary: 'Check a code or a card number; at an unattended gate, open the door too',
    access: 'gate',
    body: scanInput,
    response: verdict
  },
  'GET /gate/door': {
    summary: 'The door that this gate device opens',
    access: 'gate',
    response: accessPoint
  },
  'GET /gate/devices': {
    summary: 'The paired gate devices',
    access: 'manager',
    query: pageQuery,
    response: listOf(gateDevice)
  },
  'POST /gate/pair': {
    summary: 'Make a session that can only scan at one door',
    access: 'manager',
    body: pairingInput,
    response: signedIn
  },
  'DELETE /gate/devices/:id': {
    summary: 'Unpair a gate device at once',
    access: 'manager',
    response: done
  }
} satisfies Contract
