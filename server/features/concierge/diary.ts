import { sql } from 'drizzle-orm'

import { conciergeRequests } from '@/db/schema/concierge'
import { literal } from '@/db/sql'
import type { ConciergeRequest } from '@/domain/contracts/concierge'
import { diarySource, viewer } from '@/server/features/diary/service'

const { id, title, status, start, notes, staffReason, userId } = conciergeRequests

export const isRequested = sql`${status} = 'requested'`
export const isConfirmed = sql`${status} = 'confirmed'`

export const conciergeDiary = diarySource<ConciergeRequest>({
  kind: 'concierge',
  noun: 'request',
  from: sql`${conciergeRequests}`,
  fields: {
    id,
    title,
    status,
    start,
    end: sql`null`,
    timing: literal('timed'),
    open: isRequested,
    refId: sql`null`,
    notes,
    staffReason
  },
  owned: sql`${userId} = ${viewer.userId}`,
  listed: sql`${isRequested} or (${isConfirmed} and ${start} >= ${viewer.dayStart})`
})
