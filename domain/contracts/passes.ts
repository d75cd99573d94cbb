import { z } from 'zod'

import { diaryItemBase } from './diaryItem'
import type { Contract } from './route'

export const pass = diaryItemBase.extend({ kind: z.literal('pass') })
export type Pass = z.infer<typeof pass>

export const passContract = {} satisfies Contract
