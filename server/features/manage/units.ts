import { and, eq, isNull, not, sql } from 'drizzle-orm'

import { sqlState } from '@/db/database'
import { units } from '@/db/schema/building'
import { households, users } from '@/db/schema/people'
import { only } from '@/db/sql'
import type { User } from '@/domain/contracts/auth'
import type { PageQuery } from '@/domain/contracts/fields'
import type { UnitDetail, UnitInput } from '@/domain/contracts/manage'
import type { Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { found, Refusal } from '@/server/core/refusal'
import { selectUsers } from '@/server/features/people/service'

const UNIQUE_VIOLATION = '23505'

type UnitRow = typeof units.$inferSelect

const unitsChanged = (ctx: Context): void => publish(ctx, 'staff', { type: 'catalog.changed' })

const householdsIn = (ctx: Context, unitId: string): Promise<(typeof households.$inferSelect)[]> =>
  ctx.db
    .select()
    .from(households)
    .where(and(eq(households.unitId, unitId), isNull(households.endedAt)))
    .orderBy(households.livesElsewhere)

export const peopleOf = (ctx: Context, householdId: string): Promise<User[]> =>
  selectUsers(
    ctx,
    eq(users.householdId, householdId),
    sql`order by ${users.role} = 'member', ${users.name}`
  )

const refuseTakenNumber =
  ({ number }: UnitInput) =>
  (error: unknown): never => {
    if (sqlState(error) !== UNIQUE_VIOLATION) throw error
    throw new Refusal('conflict', `There is already a unit ${number}, in use or retired.`, 'number')
  }

export async function retiredUnits(ctx: Context, query: PageQuery): Promise<Page<UnitRow>> {
  const { where, orderBy, limit, page } = paging(query, {
    by: units.number,
    id: units.id,
    direction: 'asc',
    type: 'text'
  })
  return page(
    await ctx.db
      .select()
      .from(units)
      .where(and(not(units.active), where))
      .orderBy(orderBy)
      .limit(limit),
    (unit) => unit.number
  )
}

export async function readUnit(ctx: Context, id: string): Promise<UnitDetail> {
  const unit = found((await ctx.db.select().from(units).where(eq(units.id, id)))[0], 'unit')
  const current: UnitDetail['households'] = []
  for (const household of await householdsIn(ctx, id))
    current.push({ ...household, people: await peopleOf(ctx, household.id) })
  return { ...unit, households: current }
}

export async function addUnit(ctx: Context, input: UnitInput): Promise<UnitRow> {
  unitsChanged(ctx)
  return only(await ctx.db.insert(units).values(input).returning().catch(refuseTakenNumber(input)))
}

export async function changeUnit(ctx: Context, id: string, input: UnitInput): Promise<UnitRow> {
  const [unit] = await ctx.db
    .update(units)
    .set(input)
    .where(eq(units.id, id))
    .returning()
    .catch(refuseTakenNumber(input))
  // The number is part of each account, and the floor decides its elevator buttons.
  for (const household of await householdsIn(ctx, id)) {
    publish(ctx, { household: household.id }, { type: 'catalog.changed' })
    publish(ctx, { household: household.id }, { type: 'account.changed' })
  }
  unitsChanged(ctx)
  return found(unit, 'unit')
}

export async function setUnitActive(ctx: Context, id: string, active: boolean): Promise<UnitRow> {
  // This lock waits for a household that is being added at the same moment.
  const { number } = found(
    (await ctx.db.select().from(units).where(eq(units.id, id)).for('update'))[0],
    'unit'
  )
  if (!active && (await householdsIn(ctx, id)).length > 0)
    throw new Refusal('conflict', `Unit ${number} is not empty. Move its households out first.`)
  unitsChanged(ctx)
  return only(await ctx.db.update(units).set({ active }).where(eq(units.id, id)).returning())
}
