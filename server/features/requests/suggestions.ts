import { sql } from 'drizzle-orm'

import { serviceRequests, services } from '@/db/schema/requests'
import { offerSlot } from '@/server/features/recommendations/service'
import type { SuggestionSource } from '@/server/features/recommendations/service'

import { activeServices, asBookable } from './catalog'

export const serviceSuggestions: SuggestionSource = {
  refType: 'service',
  verb: { present: 'book', past: 'booked' },
  uses: sql`select user_id, service_id as ref_id, start, "end", '{}'::int[] as seats from ${serviceRequests} where status <> 'cancelled'`,
  stamp: sql`select sum(version + 1) from ${services}`,
  catalog: async (ctx) =>
    (await activeServices(ctx)).map((service) => ({
      refId: service.id,
      title: service.name,
      icon: service.icon,
      price: service.price,
      needs: service.forKind && { kind: service.forKind, species: service.forSpecies },
      contains: [],
      offer: offerSlot(asBookable(service), service.durationMin)
    }))
}
