import { and, desc, eq, getTableColumns, gt, sql } from 'drizzle-orm'

import { sqlState } from '@/db/database'
import { accessGrants, accessPoints } from '@/db/schema/access'
import type {
  AccessPoint,
  AccessPointInput,
  ElevatorInput,
  ManagedAccessPoint
} from '@/domain/contracts/doors'
import { floorsFrom } from '@/domain/rules/grants'
import type { Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { enforce, found, Refusal } from '@/server/core/refusal'

import { pointOrder } from './points'

/** Keeps the lists, which are not paged, bounded. */
const MAX_POINTS = 2000
const UNIQUE_VIOLATION = '23505'
const nameTaken = (): Refusal =>
  new Refusal('conflict', 'Another door in use has that name.', 'name')

export const listAllPoints = (ctx: Context): Promise<ManagedAccessPoint[]> =>
  ctx.db
    .select({
      ...getTableColumns(accessPoints),
      activeGrants: sql<number>`count(${accessGrants.id})::int`
    })
    .from(accessPoints)
    .leftJoin(
      accessGrants,
      and(
        sql`${accessGrants.status} = 'active'`,
        gt(accessGrants.to, ctx.now),
        sql`${accessPoints.id} = any(${accessGrants.accessPointIds})`
      )
    )
    .groupBy(accessPoints.id)
    .orderBy(desc(accessPoints.active), pointOrder)

function enforceFloor({ kind, common, floor }: AccessPointInput): void {
  enforce(
    floor === null && (kind === 'elevator' || !common) && 'Say which floor it is for.',
    'floor'
  )
}

/** Skips any whose name is in use. */
async function insertPoints(ctx: Context, points: AccessPointInput[]): Promise<AccessPoint[]> {
  enforce(
    (await ctx.db.$count(accessPoints)) + points.length > MAX_POINTS &&
      `A building has at most ${MAX_POINTS} doors and elevator floors.`
  )
  publish(ctx, 'everyone', { type: 'catalog.changed' })
  return ctx.db.insert(accessPoints).values(points).onConflictDoNothing().returning()
}

export async function addPoint(ctx: Context, input: AccessPointInput): Promise<AccessPoint> {
  enforceFloor(input)
  const [added] = await insertPoints(ctx, [input])
  if (!added) throw nameTaken()
  return added
}

export function addElevator(
  ctx: Context,
  { name, lowestFloor, highestFloor, commonFloors }: ElevatorInput
): Promise<AccessPoint[]> {
  enforce(highestFloor < lowestFloor && 'The highest floor is below the lowest.', 'highestFloor')
  return insertPoints(
    ctx,
    floorsFrom(lowestFloor, highestFloor).map((floor) => ({
      name: `${name} to floor ${floor}`,
      kind: 'elevator',
      floor,
      common: commonFloors.includes(floor),
      forGuests: false
    }))
  )
}

export async function changePoint(
  ctx: Context,
  id: string,
  values: AccessPointInput | { active: boolean }
): Promise<AccessPoint> {
  if ('kind' in values) enforceFloor(values)
  const [changed] = await ctx.db
    .update(accessPoints)
    .set(values)
    .where(eq(accessPoints.id, id))
    .returning()
    .catch((error) => Promise.reject(sqlState(error) === UNIQUE_VIOLATION ? nameTaken() : error))
  publish(ctx, 'everyone', { type: 'catalog.changed' })
  return found(changed, 'door')
}
