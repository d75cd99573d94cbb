import { z } from 'zod'

import { id, instant, plainDate } from './fields'

export const slot = z.object({
  start: instant,
  end: instant,
  free: z.boolean(),
  takenSeats: z.array(z.int()).optional()
})
export type Slot = z.infer<typeof slot>

/** `except` leaves out a booking that is being moved, and `ownHold=free` the caller's own hold. */
export const slotsQuery = z.object({
  date: plainDate,
  except: id.optional(),
  ownHold: z.literal('free').optional()
})

export const offeredSlot = z.object({ start: instant, end: instant, seats: z.array(z.int()) })
export type OfferedSlot = z.infer<typeof offeredSlot>
