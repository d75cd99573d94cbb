import { sql } from 'drizzle-orm'

import { accessGrants } from '@/db/schema/access'
import type { Pass } from '@/domain/contracts/passes'
import { diarySource, viewer } from '@/server/features/diary/service'
import { doorNames } from '@/server/features/doors/service'

export const isPass = sql`${accessGrants.holderType} = 'visitor'`

export const passDiary = diarySource<Pass>({
  kind: 'pass',
  noun: 'pass',
  from: sql`${accessGrants}`,
  fields: {
    id: accessGrants.id,
    title: sql`'Pass for ' || ${accessGrants.holderName}`,
    status: accessGrants.status,
    start: accessGrants.from,
    end: accessGrants.to,
    timing: sql`'timed'`,
    open: sql`false`,
    refId: sql`null`,
    from: accessGrants.from,
    to: accessGrants.to,
    hostUserId: accessGrants.hostUserId,
    guestName: accessGrants.holderName,
    guestPhone: accessGrants.guestPhone,
    code: accessGrants.code,
    accessPointIds: accessGrants.accessPointIds,
    doorNames,
    singleEntry: accessGrants.singleEntry,
    arrivedAt: accessGrants.arrivedAt
  },
  owned: sql`${isPass} and ${accessGrants.hostUserId} = ${viewer.userId} and ${accessGrants.householdId} = ${viewer.householdId}`,
  listed: sql`${accessGrants.to} > ${viewer.dayStart} and ${accessGrants.status} <> 'revoked'`
})
