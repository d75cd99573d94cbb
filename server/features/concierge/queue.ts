import { sql } from 'drizzle-orm'

import { conciergeRequests } from '@/db/schema/concierge'
import type { QueueSource } from '@/server/features/queue/source'

import { isConfirmed, isRequested } from './diary'
import { cancelAsk, confirmAsk } from './service'

const { id, title, notes, status, start, householdId, userId } = conciergeRequests

export const conciergeQueue: QueueSource = {
  from: sql`${conciergeRequests}`,
  fields: {
    id,
    title: sql`'Book: ' || ${title}`,
    detail: notes,
    status,
    due: start,
    householdId,
    userId
  },
  // A confirmed one stays until its time, so that staff can cancel it if it falls through.
  open: (now) => sql`${isRequested} or (${isConfirmed} and ${start} > ${now})`,
  nextStatuses: (current) => (current === 'requested' ? ['confirmed', 'cancelled'] : ['cancelled']),
  setStatus: (ctx, taskId, next, reason) =>
    next === 'cancelled' ? cancelAsk(ctx, taskId, reason) : confirmAsk(ctx, taskId)
}
