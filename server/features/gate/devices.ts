import { eq } from 'drizzle-orm'

import { accessPoints, gateDevices } from '@/db/schema/access'
import { users } from '@/db/schema/people'
import { only } from '@/db/sql'
import type { SignedIn } from '@/domain/contracts/auth'
import type { AccessPoint } from '@/domain/contracts/doors'
import type { PageQuery } from '@/domain/contracts/fields'
import type { GateDevice, PairingInput } from '@/domain/contracts/gate'
import type { ActorContext, Context } from '@/server/core/context'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { enforce, found } from '@/server/core/refusal'
import { endSessions, startSession } from '@/server/features/auth/service'
import { readPoint } from '@/server/features/doors/service'
import { changeUser } from '@/server/features/people/service'

export async function pairedDoor(ctx: ActorContext): Promise<AccessPoint> {
  const [device] = await ctx.db
    .select()
    .from(gateDevices)
    .where(eq(gateDevices.userId, ctx.actor.id))
  return readPoint(ctx, found(device, 'gate device').accessPointId)
}

export async function listDevices(ctx: Context, query: PageQuery): Promise<Page<GateDevice>> {
  const pages = paging(query, { by: users.createdAt, id: users.id, direction: 'desc' })
  const rows = await ctx.db
    .select({
      id: users.id,
      name: users.name,
      pairedAt: users.createdAt,
      accessPointName: accessPoints.name
    })
    .from(gateDevices)
    .innerJoin(users, eq(users.id, gateDevices.userId))
    .innerJoin(accessPoints, eq(accessPoints.id, gateDevices.accessPointId))
    .where(pages.where)
    .orderBy(pages.orderBy)
    .limit(pages.limit)
  return pages.page(rows, (row) => row.pairedAt)
}

/** The device's user has no email or phone, so this session is the only way to be it. */
export async function pairDevice(
  ctx: Context,
  { name, accessPointId }: PairingInput
): Promise<SignedIn> {
  enforce(!(await readPoint(ctx, accessPointId)).active && 'That door is retired.', 'accessPointId')
  const { id } = only(
    await ctx.db
      .insert(users)
      .values({ name, role: 'gate', status: 'active', createdAt: ctx.now })
      .returning()
  )
  await ctx.db.insert(gateDevices).values({ userId: id, accessPointId })
  return startSession(ctx, id)
}

/** Its user stays, for the log. */
export async function unpairDevice(ctx: Context, id: string): Promise<void> {
  found(
    (await ctx.db.delete(gateDevices).where(eq(gateDevices.userId, id)).returning())[0],
    'gate device'
  )
  await changeUser(ctx, id, { status: 'disabled' })
  await endSessions(ctx, id)
}
