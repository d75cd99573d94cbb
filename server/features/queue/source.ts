import type { SQL, SQLWrapper } from 'drizzle-orm'

import type { ActorContext } from '@/server/core/context'

export type QueueSource = {
  from: SQL
  /** `userId` is null where the task is the whole household's. */
  fields: Record<
    'id' | 'title' | 'detail' | 'status' | 'due' | 'householdId' | 'userId',
    SQLWrapper
  >
  /** The rows that still need work; it may use `now`. */
  open: (now: SQL) => SQL
  nextStatuses: (status: string) => string[]
  /** Called only with one of `nextStatuses`, but must check again under its own lock. */
  setStatus: (ctx: ActorContext, id: string, status: string, reason?: string) => Promise<unknown>
}
