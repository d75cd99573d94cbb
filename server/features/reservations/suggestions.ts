import { sql } from 'drizzle-orm'

import { amenities, reservations } from '@/db/schema/reservations'
import { offerSlot } from '@/server/features/recommendations/service'
import type { SuggestionSource } from '@/server/features/recommendations/service'

import { activeAmenities, asBookable } from './amenities'

export const amenitySuggestions: SuggestionSource = {
  refType: 'amenity',
  verb: { present: 'book', past: 'booked' },
  uses: sql`select user_id, amenity_id as ref_id, start, "end", seats from ${reservations} where status = 'confirmed'`,
  stamp: sql`select sum(version + 1) from ${amenities}`,
  catalog: async (ctx) =>
    (await activeAmenities(ctx))
      // Nobody books a loading dock because it was suggested.
      .filter((amenity) => amenity.type !== 'dock')
      .map((amenity) => ({
        refId: amenity.id,
        title: amenity.name,
        icon: amenity.icon,
        price: 0,
        needs: null,
        contains: [],
        offer: offerSlot(asBookable(amenity))
      }))
}
