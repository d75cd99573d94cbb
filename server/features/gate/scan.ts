import { and, desc, eq, isNull, or } from 'drizzle-orm'

import { accessGrants } from '@/db/schema/access'
import { units } from '@/db/schema/building'
import { households, users } from '@/db/schema/people'
import type { AccessPoint } from '@/domain/contracts/doors'
import type { ScanInput, Verdict } from '@/domain/contracts/gate'
import { compact, mayOpen, readCode, scanRefusal } from '@/domain/rules/grants'
import type { ScanRefusal } from '@/domain/rules/grants'
import { transaction } from '@/server/core/context'
import type { ActorContext, Context } from '@/server/core/context'
import { limitRate } from '@/server/core/rateLimit'
import { Refusal } from '@/server/core/refusal'
import { diaryChanged } from '@/server/features/diary/service'
import { logAttempt, openDoor, readPoint } from '@/server/features/doors/service'
import type { GrantRow } from '@/server/features/doors/service'
import { notify } from '@/server/features/notifications/service'

import { pairedDoor } from './devices'

const SCANS = { desk: { max: 120, perMinutes: 1 }, gate: { max: 30, perMinutes: 1 } }

type Match = { grant: GrantRow; unit: { number: string; floor: number }; isBacked: boolean }

/** A code wins over a card number, and a card in use over one that had its number before. */
async function findGrant(ctx: Context, scanned: string): Promise<Match | undefined> {
  const hasCode = eq(accessGrants.code, readCode(scanned))
  const [row] = await ctx.db
    .select()
    .from(accessGrants)
    .innerJoin(users, eq(users.id, accessGrants.hostUserId))
    .innerJoin(households, eq(households.id, accessGrants.householdId))
    .innerJoin(units, eq(units.id, households.unitId))
    .where(or(hasCode, eq(accessGrants.cardNumber, compact(scanned))))
    .orderBy(desc(hasCode), desc(eq(accessGrants.status, 'active')), desc(accessGrants.from))
    .limit(1)
  if (!row) return undefined
  const { access_grants: grant, users: host, households: home, units: unit } = row
  // Leaving and deleting revoke grants, but could miss one made at that very moment.
  const hostLivesHere =
    host.status === 'active' &&
    host.householdId === home.id &&
    !home.endedAt &&
    !home.livesElsewhere
  return {
    grant,
    unit,
    isBacked: hostLivesHere && (grant.holderType === 'visitor' || grant.entryId !== null)
  }
}

function refusalOf(
  ctx: Context,
  { grant, unit, isBacked }: Match,
  point: AccessPoint
): ScanRefusal | null {
  if (!isBacked) return 'revoked'
  return (
    scanRefusal(grant, point.id, ctx.now, ctx.building.timeZone) ??
    (mayOpen(point, unit.floor) ? null : 'wrong_door')
  )
}

/** False if the status is no longer `from`, so one of several parallel scans wins. */
async function moveStatus(
  ctx: Context,
  { id }: GrantRow,
  from: GrantRow['status'],
  to: GrantRow['status']
): Promise<boolean> {
  const moved = await ctx.db
    .update(accessGrants)
    .set({ status: to })
    .where(and(eq(accessGrants.id, id), eq(accessGrants.status, from)))
    .returning()
  return moved.length > 0
}

async function announceFirstEntry(
  ctx: Context,
  grant: GrantRow,
  point: AccessPoint
): Promise<void> {
  const first = await ctx.db
    .update(accessGrants)
    .set({ arrivedAt: ctx.now })
    .where(and(eq(accessGrants.id, grant.id), isNull(accessGrants.arrivedAt)))
    .returning()
  if (first.length === 0) return
  const link = grant.holderType === 'visitor' ? `/visitors/${grant.id}` : '/keycards'
  await notify(
    ctx,
    { user: grant.hostUserId },
    { topic: 'visitors', title: `${grant.holderName} has arrived`, body: point.name, link }
  )
  diaryChanged(ctx, grant.hostUserId)
}

/** The desk lets people in itself; an unattended gate opens its door. Call it outside a transaction. */
export async function scan(
  ctx: ActorContext,
  { code, accessPointId }: ScanInput
): Promise<Verdict> {
  const channel = ctx.actor.role === 'gate' ? 'gate' : 'desk'
  await limitRate(ctx, `scan ${ctx.actor.id}`, SCANS[channel])
  const point = await readPoint(ctx, accessPointId)
  if (channel === 'gate' && point.id !== (await pairedDoor(ctx)).id)
    throw new Refusal('forbidden', 'This device is paired with another door.')

  const match = await findGrant(ctx, code)
  if (!match) {
    await logAttempt(ctx, { accessPointId, channel }, 'unknown')
    return { admitted: false, reason: 'unknown' }
  }
  const { grant, unit } = match
  const attempt = {
    accessPointId,
    channel,
    grantId: grant.id,
    householdId: grant.householdId
  } as const
  const holder =
    channel === 'desk'
      ? { name: grant.holderName, unitNumber: unit.number, from: grant.from, to: grant.to }
      : undefined

  let reason = refusalOf(ctx, match, point)
  if (!reason && grant.singleEntry && !(await moveStatus(ctx, grant, 'active', 'used')))
    reason = 'used'
  if (reason) {
    await logAttempt(ctx, attempt, reason)
    return { admitted: false, reason, holder }
  }

  try {
    await (channel === 'gate'
      ? openDoor(ctx, point, attempt)
      : logAttempt(ctx, attempt, 'admitted'))
  } catch (error) {
    if (grant.singleEntry) await moveStatus(ctx, grant, 'used', 'active')
    throw error
  }
  await transaction(ctx, (ctx) => announceFirstEntry(ctx, grant, point))
  return { admitted: true, holder }
}
