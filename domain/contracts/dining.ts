import { z } from 'zod'

import { diaryItemBase } from './diaryItem'
import type { Contract } from './route'

export const order = diaryItemBase.extend({ kind: z.literal('order') })
export type Order = z.infer<typeof order>

export const diningContract = {} satisfies Contract
