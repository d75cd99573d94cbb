import { sql } from 'drizzle-orm'

import { amenities, reservations } from '@/db/schema/reservations'
import type { QueueSource } from '@/server/features/queue/source'

import { reservationsWithAmenities } from './diary'
import { cancelReservation } from './service'

const catering = sql`(select string_agg((line ->> 'qty') || ' × ' || (line ->> 'name'), ', ') from jsonb_array_elements(${reservations.cateringItems}) line)`

export const reservationQueue: QueueSource = {
  from: reservationsWithAmenities,
  fields: {
    id: reservations.id,
    title: amenities.name,
    detail: sql`concat_ws(' · ', ${catering}, nullif(${reservations.notes}, ''))`,
    status: reservations.status,
    due: reservations.start,
    householdId: reservations.householdId,
    userId: reservations.userId
  },
  // A booking lasts a day at most; saying so lets the index on its start serve.
  open: (now) =>
    sql`${reservations.status} = 'confirmed' and ${reservations.end} > ${now} and ${reservations.start} > ${now} - interval '25 hours'`,
  nextStatuses: () => ['cancelled'],
  setStatus: (ctx, id, _status, reason) => cancelReservation(ctx, id, reason)
}
