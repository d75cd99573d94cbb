import { sql } from 'drizzle-orm'

import { valetRequests } from '@/db/schema/valet'
import { nextValetStatuses } from '@/domain/rules/valet'
import type { ValetStatus } from '@/domain/rules/valet'
import type { QueueSource } from '@/server/features/queue/source'

import { isOpenValetRequest, valetTitle } from './diary'
import { advanceValetRequest, cancelValetRequest } from './service'

export const valetQueue: QueueSource = {
  from: sql`${valetRequests}`,
  fields: {
    id: valetRequests.id,
    title: valetTitle,
    detail: sql`concat_ws(' · ', nullif(${valetRequests.plate}, ''), ${valetRequests.pickupPoint})`,
    status: valetRequests.status,
    due: valetRequests.at,
    householdId: valetRequests.householdId,
    userId: valetRequests.userId
  },
  open: () => isOpenValetRequest,
  nextStatuses: (status) => [...nextValetStatuses[status as ValetStatus], 'cancelled'],
  setStatus: (ctx, id, status, reason) =>
    status === 'cancelled'
      ? cancelValetRequest(ctx, id, reason)
      : advanceValetRequest(ctx, id, status as ValetStatus)
}
