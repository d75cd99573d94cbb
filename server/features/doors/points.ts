import { eq, sql } from 'drizzle-orm'

import { accessPoints } from '@/db/schema/access'
import type { AccessPoint } from '@/domain/contracts/doors'
import { mayOpen } from '@/domain/rules/grants'
import type { ActorContext, Context } from '@/server/core/context'
import { found } from '@/server/core/refusal'

export const pointOrder = sql`${accessPoints.kind}, ${accessPoints.position}`

export const readPoint = async (ctx: Context, id: string): Promise<AccessPoint> =>
  found((await ctx.db.select().from(accessPoints).where(eq(accessPoints.id, id)))[0], 'door')

/** What the caller may open; for staff, all that are in use. */
export async function pointsOf({ db, actor }: ActorContext): Promise<AccessPoint[]> {
  const points = await db
    .select()
    .from(accessPoints)
    .where(eq(accessPoints.active, true))
    .orderBy(pointOrder)
  const { floor } = actor
  return floor === null ? points : points.filter((point) => mayOpen(point, floor))
}
