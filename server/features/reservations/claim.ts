import { sql } from 'drizzle-orm'

import { sqlState } from '@/db/database'
import { sendAhead } from '@/db/pipeline'
import { reservations } from '@/db/schema/reservations'
import { prepared } from '@/db/sql'
import { amenityCapacity, rangeProblem, seatsProblem } from '@/domain/rules/slots'
import type { Instant, TimeRange } from '@/domain/rules/time'
import type { Context } from '@/server/core/context'
import { enforce, Refusal } from '@/server/core/refusal'

import type { LockedAmenity } from './amenities'

const EXCLUSION_VIOLATION = '23P01'

type Claim = TimeRange & {
  seats: number[]
  /** Whose other hold on this amenity gives way. */
  userId: string
  /** The reservation being changed, if it exists already. */
  id?: string
  /** The moment by which "in the past" is judged, where that is not now. */
  asOf?: Instant
  isHold?: boolean
}

const releaseHolds = prepared(sql`update ${reservations} set status = 'cancelled'
  where amenity_id = ${sql.placeholder('amenityId')} and status = 'held' and id is distinct from ${sql.placeholder('id')}::uuid
    and (hold_until <= ${sql.placeholder('now')} or user_id = ${sql.placeholder('userId')})`)

/** Checks the rules, then lets the database's exclusion constraint decide whether `write` fits. */
export async function claim(
  ctx: Context,
  amenity: LockedAmenity,
  wanted: Claim,
  write: () => Promise<unknown>
): Promise<void> {
  const capacity = amenityCapacity(amenity)
  enforce(!amenity.active && `${amenity.name} can no longer be booked.`)
  enforce(rangeProblem(wanted, amenity, wanted.asOf ?? ctx.now, ctx.building.timeZone), 'start')
  enforce(seatsProblem(wanted.seats, capacity), 'seats')
  // A hold made during the wait for the lock has not expired, so only a new hold must look for it.
  if (amenity.hadHolds || wanted.isHold)
    await sendAhead(
      ctx.db,
      releaseHolds(ctx.db, {
        amenityId: amenity.id,
        id: wanted.id ?? null,
        now: ctx.now,
        userId: wanted.userId
      })
    )
  function refuse(error: unknown): never {
    if (sqlState(error) !== EXCLUSION_VIOLATION) throw error
    throw capacity.seated
      ? new Refusal('seat_taken', 'Seat taken', 'seats')
      : new Refusal('slot_taken', 'That time is already taken.', 'start')
  }
  await sendAhead(ctx.db, write().catch(refuse))
}
