import { z } from 'zod'

import { diaryItemBase } from './diaryItem'
import type { Contract } from './route'

export const eventBooking = diaryItemBase.extend({ kind: z.literal('event') })
export type EventBooking = z.infer<typeof eventBooking>

export const invite = diaryItemBase.extend({ kind: z.literal('invite') })
export type Invite = z.infer<typeof invite>

export const eventContract = {} satisfies Contract
