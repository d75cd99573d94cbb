import { z } from 'zod'

import { diaryItemBase } from './diaryItem'
import {
  done,
  id,
  instant,
  listOf,
  notes,
  pageQuery,
  plainDate,
  requiredId,
  requiredText,
  text
} from './fields'
import type { Contract } from './route'
import { parcelHandlings, parcelStatuses } from './vocabulary'

const MAX_PHOTO_BYTES = 6_000_000
const MAX_PHOTO_BASE64 = (MAX_PHOTO_BYTES * 4) / 3

export const parcel = diaryItemBase.extend({
  kind: z.literal('parcel'),
  status: z.enum(parcelStatuses),
  direction: z.enum(['arrived', 'expected']),
  unitId: id,
  unitNumber: z.string(),
  carrier: z.string(),
  addressee: z.string(),
  instructions: z.string(),
  shelf: z.string(),
  handling: z.enum(parcelHandlings),
  handlingStatus: z.enum(['requested', 'done']).nullable(),
  expectedOn: z.string().nullable(),
  arrivedAt: instant.nullable(),
  collectedAt: instant.nullable(),
  collectedBy: z.string().nullable(),
  photoUrl: z.string().nullable(),
  updatedAt: instant
})
export type Parcel = z.infer<typeof parcel>

const carrier = requiredText(60, 'Enter the carrier.')
const parcelIds = z.array(id).min(1, 'Choose at least one parcel.').max(200)

export const expectedParcelInput = z.object({
  carrier,
  expectedOn: plainDate,
  instructions: notes.optional(),
  handling: z.enum(parcelHandlings).optional()
})
export type ExpectedParcelInput = z.infer<typeof expectedParcelInput>

export const intakeInput = z.object({
  unitId: requiredId('Choose a unit.'),
  carrier,
  addressee: text(100).optional(),
  shelf: text(30).optional(),
  /** The household's expected parcel that this one is. */
  expectedId: id.optional(),
  /** A JPEG or PNG. */
  photo: z
    .base64('The photo must be base64.')
    .max(MAX_PHOTO_BASE64, 'The photo is larger than 6 MB.')
    .optional()
})
export type IntakeInput = z.infer<typeof intakeInput>

export const releaseInput = z.object({
  ids: parcelIds,
  collectedBy: requiredText(100, 'Say who collected.')
})

const direction = z.enum(['arrived', 'expected']).optional()

export const parcelContract = {
  'GET /parcels': {
    summary: "The household's parcels, latest first",
    access: 'resident',
    query: pageQuery.extend({ direction }),
    response: listOf(parcel)
  },
  'POST /parcels/expected': {
    summary: 'Tell the desk about a parcel on its way',
    access: 'resident',
    creates: true,
    body: expectedParcelInput,
    response: parcel
  },
  'DELETE /parcels/:id': { summary: 'Stop expecting a parcel', access: 'resident', response: done },
  'POST /parcels/handling': {
    summary: 'Ask the desk to hold, deliver or refrigerate parcels',
    access: 'resident',
    body: z.object({ ids: parcelIds, handling: z.enum(parcelHandlings) }),
    response: listOf(parcel)
  },
  'GET /parcels/:id/photo': {
    summary: "A parcel's photo",
    access: 'residentOrStaff',
    response: 'file'
  },
  'POST /parcels': {
    summary: 'Log a parcel that has arrived',
    access: 'staff',
    creates: true,
    maxBodyBytes: MAX_PHOTO_BASE64 + 10_000,
    body: intakeInput,
    response: parcel
  },
  'GET /desk/parcels': {
    summary: 'Parcels at the desk or expected, latest first',
    access: 'staff',
    query: pageQuery.extend({
      status: z.enum(['at_desk', 'expected']).default('at_desk'),
      unitId: id.optional()
    }),
    response: listOf(parcel)
  },
  'POST /parcels/release': {
    summary: 'Hand parcels over',
    access: 'staff',
    body: releaseInput,
    response: listOf(parcel)
  },
  'POST /parcels/:id/unit': {
    summary: 'Correct the unit of a parcel at the desk',
    access: 'staff',
    body: z.object({ unitId: id }),
    response: parcel
  }
} satisfies Contract
