import { sql } from 'drizzle-orm'

import type { DiaryItem, DiaryKind } from '@/domain/contracts/home'
import { conciergeDiary } from '@/server/features/concierge/diary'
import type { DiarySource } from '@/server/features/diary/source'
import { orderDiary } from '@/server/features/dining/diary'
import { dishSuggestions } from '@/server/features/dining/suggestions'
import { eventDiary, inviteDiary } from '@/server/features/events/diary'
import { eventSuggestions } from '@/server/features/events/suggestions'
import { parcelDiary } from '@/server/features/parcels/diary'
import { passDiary } from '@/server/features/passes/diary'
import type { SuggestionSource } from '@/server/features/recommendations/source'
import { requestDiary } from '@/server/features/requests/diary'
import { serviceSuggestions } from '@/server/features/requests/suggestions'
import { reservationDiary } from '@/server/features/reservations/diary'
import { amenitySuggestions } from '@/server/features/reservations/suggestions'
import { valetDiary } from '@/server/features/valet/diary'

export const diarySources: {
  [Kind in DiaryKind]: DiarySource<Extract<DiaryItem, { kind: Kind }>>
} = {
  reservation: reservationDiary,
  request: requestDiary,
  parcel: parcelDiary,
  pass: passDiary,
  valet: valetDiary,
  order: orderDiary,
  event: eventDiary,
  invite: inviteDiary,
  concierge: conciergeDiary
}

export const suggestionSources: SuggestionSource[] = [
  amenitySuggestions,
  serviceSuggestions,
  dishSuggestions,
  eventSuggestions
]

/** Far above any real diary; it only bounds what one account can make a request cost. */
const MAX_ITEMS = 5000

/** The viewer's items of every kind as one JSON array, in no order. */
export const listedItems = sql`to_json(array(${sql.join(
  Object.values(diarySources).map((source) => source.listing),
  sql` union all `
)} limit ${sql.raw(String(MAX_ITEMS))}))`
