import { sql } from 'drizzle-orm'

import { amenities, reservations } from '@/db/schema/reservations'
import { literal } from '@/db/sql'
import type { Reservation } from '@/domain/contracts/reservations'
import { diarySource, viewer } from '@/server/features/diary/service'

export const reservationsWithAmenities = sql`${reservations} join ${amenities} on ${amenities.id} = ${reservations.amenityId}`

export const reservationDiary = diarySource<Reservation>({
  kind: 'reservation',
  noun: 'reservation',
  from: reservationsWithAmenities,
  fields: {
    id: reservations.id,
    title: amenities.name,
    status: reservations.status,
    start: reservations.start,
    end: reservations.end,
    timing: literal('timed'),
    open: sql`false`,
    refId: reservations.amenityId,
    amenityId: reservations.amenityId,
    userId: reservations.userId,
    icon: amenities.icon,
    seats: reservations.seats,
    cateringItems: reservations.cateringItems,
    notes: reservations.notes,
    holdUntil: reservations.holdUntil,
    staffReason: reservations.staffReason
  },
  owned: sql`${reservations.userId} = ${viewer.userId}`,
  listed: sql`${reservations.end} > ${viewer.dayStart} and ${reservations.status} = 'confirmed'`
})
