import { sql } from 'drizzle-orm'

import { units } from '@/db/schema/building'
import { parcels } from '@/db/schema/parcels'
import { households } from '@/db/schema/people'
import { iso } from '@/db/sql'
import type { Parcel } from '@/domain/contracts/parcels'
import { diarySource, viewer } from '@/server/features/diary/service'

const isExpected = sql`${parcels.status} = 'expected'`
const isOpen = sql`${parcels.status} in ('expected', 'at_desk')`

export const parcelDiary = diarySource<Parcel>({
  kind: 'parcel',
  noun: 'parcel',
  from: sql`${parcels} join ${households} on ${households.id} = ${parcels.householdId} join ${units} on ${units.id} = ${households.unitId}`,
  fields: {
    id: parcels.id,
    title: sql`case when ${isExpected} then 'Parcel expected' else ${parcels.carrier} || ' parcel' end`,
    status: parcels.status,
    start: parcels.start,
    end: parcels.end,
    timing: sql`case when ${isExpected} then 'allDay' else 'waiting' end`,
    open: isOpen,
    refId: sql`null`,
    direction: sql`case when ${isExpected} then 'expected' else 'arrived' end`,
    unitId: units.id,
    unitNumber: units.number,
    carrier: parcels.carrier,
    addressee: parcels.addressee,
    instructions: parcels.instructions,
    shelf: parcels.shelf,
    handling: parcels.handling,
    handlingStatus: parcels.handlingStatus,
    expectedOn: sql`${parcels.expectedOn}::text`,
    arrivedAt: sql`case when not ${isExpected} then ${iso(parcels.start)} end`,
    collectedAt: parcels.collectedAt,
    collectedBy: parcels.collectedBy,
    photoUrl: sql`case when ${parcels.hasPhoto} then '/parcels/' || ${parcels.id} || '/photo' end`,
    updatedAt: parcels.updatedAt
  },
  owned: sql`${parcels.householdId} = ${viewer.householdId}`,
  listed: isOpen
})
