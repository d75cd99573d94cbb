import { z } from 'zod'

import { diaryItemBase } from './diaryItem'
import type { Contract } from './route'

export const valetRequest = diaryItemBase.extend({ kind: z.literal('valet') })
export type ValetRequest = z.infer<typeof valetRequest>

export const valetContract = {} satisfies Contract
