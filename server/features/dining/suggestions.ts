import { and, eq, sql } from 'drizzle-orm'

import { menuItems, orders, venues } from '@/db/schema/dining'
import { soonestTime } from '@/domain/rules/orders'
import { dateIn, instantAt } from '@/domain/rules/time'
import type { Context } from '@/server/core/context'
import type { SuggestionSource } from '@/server/features/recommendations/service'

const stillServesToday = ({ now, building: { timeZone } }: Context, closeHour: number): boolean =>
  soonestTime(now) < instantAt(dateIn(now, timeZone), closeHour * 60, timeZone)

export const dishSuggestions: SuggestionSource = {
  refType: 'dish',
  verb: { present: 'order', past: 'ordered' },
  uses: sql`select user_id, main_item_id as ref_id, for_time as start, for_time as "end", '{}'::int[] as seats from ${orders} where status <> 'cancelled'`,
  stamp: sql`select sum(version + 1) from ${venues}`,
  async catalog(ctx) {
    const rows = await ctx.db
      .select({ dish: menuItems, closeHour: venues.closeHour })
      .from(menuItems)
      .innerJoin(venues, eq(venues.id, menuItems.venueId))
      .where(
        and(eq(venues.active, true), eq(menuItems.active, true), eq(menuItems.available, true))
      )
      .orderBy(menuItems.createdAt, menuItems.name)
    return rows.map(({ dish, closeHour }) => ({
      refId: dish.id,
      title: dish.name,
      icon: 'restaurant',
      price: dish.price,
      needs: null,
      contains: dish.contains,
      offer: async (ctx) => (stillServesToday(ctx, closeHour) ? {} : null)
    }))
  }
}
