import { and, desc, eq, ne } from 'drizzle-orm'

import { valetRequests } from '@/db/schema/valet'
import type { ValetOptions } from '@/domain/contracts/valet'
import { byHabit, pickupPointsFor } from '@/domain/rules/valet'
import type { HouseholdContext } from '@/server/core/context'
import { entriesOf } from '@/server/features/people/service'

import { isOpenValetRequest, valetDiary } from './diary'

/** What is usual is judged by this many of the latest requests. */
const HABIT_LENGTH = 10

export async function valetOptions(ctx: HouseholdContext): Promise<ValetOptions> {
  const { id: userId, householdId } = ctx.actor
  const vehicles = await entriesOf(ctx, householdId, 'vehicle')
  const open = await valetDiary.select(
    ctx,
    and(eq(valetRequests.householdId, householdId), isOpenValetRequest)
  )
  const latest = await ctx.db
    .select()
    .from(valetRequests)
    .where(and(eq(valetRequests.userId, userId), ne(valetRequests.status, 'cancelled')))
    .orderBy(desc(valetRequests.at))
    .limit(HABIT_LENGTH)
  const driven = latest.flatMap((row) => vehicles.filter(({ id }) => id === row.vehicleEntryId))
  return {
    vehicles: byHabit(vehicles, driven).map(({ id, name }) => ({
      id,
      name,
      called: open.some((request) => request.vehicleEntryId === id)
    })),
    pickupPoints: pickupPointsFor(latest.map((row) => row.pickupPoint)),
    requests: open.filter((request) => request.userId === userId)
  }
}
