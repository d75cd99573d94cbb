import { and, desc, eq } from 'drizzle-orm'

import { accessAttempts, accessGrants, accessPoints } from '@/db/schema/access'
import { units } from '@/db/schema/building'
import { households, users } from '@/db/schema/people'
import { only } from '@/db/sql'
import type { AccessAttempt, AccessOutcome } from '@/domain/contracts/doors'
import type { PageQuery } from '@/domain/contracts/fields'
import type { ActorContext, Context } from '@/server/core/context'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'

export type Attempt = Pick<
  typeof accessAttempts.$inferInsert,
  'accessPointId' | 'channel' | 'householdId' | 'grantId'
>

/** Gives the id of the line. */
export const logAttempt = async (
  ctx: ActorContext,
  attempt: Attempt,
  outcome: AccessOutcome
): Promise<string> =>
  only(
    await ctx.db
      .insert(accessAttempts)
      .values({ ...attempt, outcome, userId: ctx.actor.id, at: ctx.now })
      .returning()
  ).id

export async function lastOpenedId({ db, actor }: ActorContext): Promise<string | null> {
  const [last] = await db
    .select()
    .from(accessAttempts)
    .where(and(eq(accessAttempts.userId, actor.id), eq(accessAttempts.outcome, 'opened')))
    .orderBy(desc(accessAttempts.at))
    .limit(1)
  return last?.accessPointId ?? null
}

export async function readLog(ctx: Context, query: PageQuery): Promise<Page<AccessAttempt>> {
  const { id, at, channel, outcome } = accessAttempts
  const pages = paging(query, { by: at, id, direction: 'desc' })
  const rows = await ctx.db
    .select({
      id,
      at,
      channel,
      outcome,
      accessPointName: accessPoints.name,
      userName: users.name,
      holderType: accessGrants.holderType,
      holderName: accessGrants.holderName,
      unitNumber: units.number
    })
    .from(accessAttempts)
    .innerJoin(accessPoints, eq(accessPoints.id, accessAttempts.accessPointId))
    .innerJoin(users, eq(users.id, accessAttempts.userId))
    .leftJoin(accessGrants, eq(accessGrants.id, accessAttempts.grantId))
    .leftJoin(households, eq(households.id, accessAttempts.householdId))
    .leftJoin(units, eq(units.id, households.unitId))
    .where(pages.where)
    .orderBy(pages.orderBy)
    .limit(pages.limit)
  return pages.page(rows, (row) => row.at)
}
