import { eq, sql } from 'drizzle-orm'
import type { SQL, SQLWrapper } from 'drizzle-orm'

import { units } from '@/db/schema/building'
import { households, users } from '@/db/schema/people'
import type { Cancellation } from '@/domain/contracts/manage'
import { countOf } from '@/domain/rules/wording'
import type { Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { Refusal } from '@/server/core/refusal'

export const catalogChanged = (ctx: Context): void =>
  publish(ctx, 'everyone', { type: 'catalog.changed' })

/** "Maya Castellan · 4B" */
export const bookedBy = (booking: { userId: SQLWrapper; householdId: SQLWrapper }): SQL<string> =>
  sql`(select ${users.name} || ' · ' || ${units.number} from ${users}, ${households} join ${units} on ${eq(units.id, households.unitId)}
    where ${eq(users.id, booking.userId)} and ${eq(households.id, booking.householdId)})`

/** The reason to give, once the manager has agreed to cancel this many bookings. */
export function agreedReason(count: number, cancel: Cancellation | undefined): string | null {
  if (count > (cancel?.count ?? 0))
    throw new Refusal(
      'conflict',
      `This would cancel ${countOf(count, 'booking')}. Review the list and give a reason.`
    )
  return cancel?.reason ?? null
}
