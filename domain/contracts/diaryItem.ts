import { z } from 'zod'

import { id, instant } from './fields'

/** A move or cancellation by staff that the resident has not yet acknowledged. */
const change = z.object({
  type: z.enum(['moved', 'cancelled']),
  previousStart: instant,
  reason: z.string()
})

/** What every kind of diary item has. Each kind extends it with `kind` and its own fields. */
export const diaryItemBase = z.object({
  id,
  title: z.string(),
  status: z.string(),
  start: instant,
  end: instant.nullable(),
  timing: z.enum(['timed', 'allDay', 'waiting']),
  /** Still needs someone to act, so it carries forward past its own time. */
  open: z.boolean(),
  /** What was booked, so that it is not recommended again. */
  refId: id.nullable(),
  change: change.nullable()
})
export type DiaryItemBase = z.infer<typeof diaryItemBase> & { kind: string }
