import { sql } from 'drizzle-orm'

import { serviceRequests, services } from '@/db/schema/requests'
import { nextRequestStatuses } from '@/domain/rules/requestStatus'
import type { RequestStatus } from '@/domain/rules/requestStatus'
import type { QueueSource } from '@/server/features/queue/source'

import { entryName, isOpenRequest, requestsWithServices } from './diary'
import { advanceRequest, cancelRequest } from './service'

export const requestQueue: QueueSource = {
  from: requestsWithServices,
  fields: {
    id: serviceRequests.id,
    title: services.name,
    detail: sql`concat_ws(' · ', ${entryName}, nullif(${serviceRequests.notes}, ''))`,
    status: serviceRequests.status,
    due: serviceRequests.start,
    householdId: serviceRequests.householdId,
    userId: serviceRequests.userId
  },
  open: () => isOpenRequest,
  nextStatuses: (status) => [...nextRequestStatuses[status as RequestStatus], 'cancelled'],
  setStatus: (ctx, id, status, reason) =>
    status === 'cancelled'
      ? cancelRequest(ctx, id, { scope: 'one', reason })
      : advanceRequest(ctx, id, status as RequestStatus)
}
