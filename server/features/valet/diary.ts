import { sql } from 'drizzle-orm'

import { valetRequests } from '@/db/schema/valet'
import { literal } from '@/db/sql'
import type { ValetRequest } from '@/domain/contracts/valet'
import { diarySource, viewer } from '@/server/features/diary/service'

export const isOpenValetRequest = sql`${valetRequests.status} in ('requested', 'retrieving', 'ready')`
export const valetTitle = sql`'Valet: ' || ${valetRequests.vehicleName}`

export const valetDiary = diarySource<ValetRequest>({
  kind: 'valet',
  noun: 'valet request',
  from: sql`${valetRequests}`,
  fields: {
    id: valetRequests.id,
    title: valetTitle,
    status: valetRequests.status,
    start: valetRequests.at,
    end: sql`null`,
    timing: literal('timed'),
    open: isOpenValetRequest,
    refId: sql`null`,
    userId: valetRequests.userId,
    vehicleEntryId: valetRequests.vehicleEntryId,
    vehicleName: valetRequests.vehicleName,
    plate: valetRequests.plate,
    pickupPoint: valetRequests.pickupPoint,
    at: valetRequests.at,
    readyAt: valetRequests.readyAt,
    staffReason: valetRequests.staffReason
  },
  owned: sql`${valetRequests.userId} = ${viewer.userId}`,
  listed: isOpenValetRequest
})
