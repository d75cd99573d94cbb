import { sql } from 'drizzle-orm'

import { parcels } from '@/db/schema/parcels'
import { literal } from '@/db/sql'
import { handlingLabels } from '@/domain/contracts/vocabulary'
import type { QueueSource } from '@/server/features/queue/source'

import { finishHandling } from './desk'

export const parcelQueue: QueueSource = {
  from: sql`${parcels}`,
  fields: {
    id: parcels.id,
    title: sql`(${JSON.stringify(handlingLabels)}::text::json ->> ${parcels.handling}) || ': ' || ${parcels.carrier} || ' parcel'`,
    detail: sql`concat_ws(' · ', 'Shelf ' || nullif(${parcels.shelf}, ''), nullif(${parcels.instructions}, ''))`,
    status: literal('requested'),
    due: parcels.updatedAt,
    householdId: parcels.householdId,
    userId: sql`null::uuid`
  },
  open: () => sql`${parcels.status} = 'at_desk' and ${parcels.handlingStatus} = 'requested'`,
  nextStatuses: () => ['done'],
  setStatus: finishHandling
}
