import { z } from 'zod'

import { diaryItemBase } from './diaryItem'
import type { Contract } from './route'

export const conciergeRequest = diaryItemBase.extend({ kind: z.literal('concierge') })
export type ConciergeRequest = z.infer<typeof conciergeRequest>

export const conciergeContract = {} satisfies Contract
