import { sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { householdEntries } from '@/db/schema/people'
import { series, serviceRequests, services } from '@/db/schema/requests'
import { jsonRow, literal } from '@/db/sql'
import type { ServiceRequest } from '@/domain/contracts/requests'
import { diarySource, viewer } from '@/server/features/diary/service'

export const isOpenRequest = sql`${serviceRequests.status} in ('requested', 'confirmed', 'in_progress')`
export const requestsWithServices = sql`${serviceRequests} join ${services} on ${services.id} = ${serviceRequests.serviceId}`
export const entryName = sql`(select ${householdEntries.name} from ${householdEntries} where ${householdEntries.id} = ${serviceRequests.entryId})`

const booked = (condition: SQL): SQL =>
  sql`count(*) filter (where sibling.status <> 'cancelled' and ${condition})::int`

const seriesSummary = jsonRow(
  {
    freq: series.freq,
    until: series.until,
    firstStart: series.firstStart,
    position: booked(
      sql`(sibling.start, sibling.id) <= (${serviceRequests.start}, ${serviceRequests.id})`
    ),
    count: booked(sql`true`),
    skipped: series.skipped,
    renewed: series.renewed
  },
  sql`from ${series} join ${serviceRequests} sibling on sibling.series_id = ${series.id} where ${series.id} = ${serviceRequests.seriesId} group by ${series.id}`
)

export const requestDiary = diarySource<ServiceRequest>({
  kind: 'request',
  noun: 'request',
  from: requestsWithServices,
  fields: {
    id: serviceRequests.id,
    title: services.name,
    status: serviceRequests.status,
    start: serviceRequests.start,
    end: serviceRequests.end,
    timing: literal('timed'),
    open: isOpenRequest,
    refId: serviceRequests.serviceId,
    serviceId: serviceRequests.serviceId,
    userId: serviceRequests.userId,
    slotStart: serviceRequests.start,
    icon: services.icon,
    price: serviceRequests.price,
    notes: serviceRequests.notes,
    entryId: serviceRequests.entryId,
    entryName: sql`case when ${serviceRequests.entryId} is not null then ${entryName} end`,
    seriesId: serviceRequests.seriesId,
    series: sql`case when ${serviceRequests.seriesId} is not null then ${seriesSummary} end`,
    staffReason: serviceRequests.staffReason
  },
  owned: sql`${serviceRequests.userId} = ${viewer.userId}`,
  listed: sql`${isOpenRequest} or (${serviceRequests.end} > ${viewer.dayStart} and ${serviceRequests.status} = 'done')`
})
