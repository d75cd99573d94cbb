import type { SQL } from 'drizzle-orm'

import type { OfferedSlot } from '@/domain/contracts/slots'
import type { RefType } from '@/domain/contracts/vocabulary'
import type { Ingredient } from '@/domain/rules/diet'
import { datesToOffer } from '@/domain/rules/recommendations'
import type { Candidate, Habit } from '@/domain/rules/recommendations'
import { dateIn } from '@/domain/rules/time'
import type { TimeRange } from '@/domain/rules/time'
import type { Context } from '@/server/core/context'
import { firstFreeSlot } from '@/server/features/availability/service'
import type { Bookable } from '@/server/features/availability/service'

/** `suits` says whether a time is far enough off and clear of the user's diary. */
export type Wish = { habit: Habit | null; suits: (range: TimeRange) => boolean }

export type Suggestible = {
  refId: string
  title: string
  /** An Ionicons name, without "-outline". */
  icon: string
  price: number
  needs: Candidate['needs']
  contains: Ingredient[]
  /** Null when it cannot be had. It runs on every Home, so it reads only through `remember`. */
  offer: (ctx: Context, wish: Wish) => Promise<{ slot?: OfferedSlot } | null>
}

export type SuggestionSource = {
  refType: RefType
  verb: { present: string; past: string }
  /** Selects `user_id, ref_id, start, "end", seats` for every use that counts. */
  uses: SQL
  /** A cheap scalar subquery whose value changes whenever `catalog` would. */
  stamp: SQL
  catalog: (ctx: Context) => Promise<Suggestible[]>
}

/** With no habit to go by, the slot in the middle of the opening hours. */
function middayHabit({ hours }: Bookable): Omit<Habit, 'weekday'> {
  const slots = ((hours.closeHour - hours.openHour) * 60) / hours.slotMin
  return {
    minute: hours.openHour * 60 + Math.floor(slots / 2) * hours.slotMin,
    durationMin: hours.slotMin,
    seats: []
  }
}

/** `fixedMinutes` is for what always takes the same time, whatever it took before. */
export const offerSlot =
  (bookable: Bookable, fixedMinutes?: number): Suggestible['offer'] =>
  async (ctx, { habit, suits }) => {
    const usual = habit ?? middayHabit(bookable)
    const dates = datesToOffer(habit?.weekday ?? null, dateIn(ctx.now, ctx.building.timeZone))
    const slot = await firstFreeSlot(
      ctx,
      bookable,
      { ...usual, durationMin: fixedMinutes ?? usual.durationMin },
      dates,
      suits
    )
    return slot && { slot }
  }
