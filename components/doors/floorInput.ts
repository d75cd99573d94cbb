import { z } from 'zod'

import { floorNumber } from '@/domain/contracts/doors'

export const typedFloor = z
  .string()
  .trim()
  .regex(/^-?\d+$/, 'Enter a whole number, such as 4 or -1.')
  .transform(Number)
  .pipe(floorNumber)

/** A number pad has no minus for a basement. */
export const floorKeypad = { keyboardType: 'numbers-and-punctuation', maxLength: 4 } as const
