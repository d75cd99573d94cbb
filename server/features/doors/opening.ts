import { eq } from 'drizzle-orm'

import { accessAttempts } from '@/db/schema/access'
import type { AccessPoint } from '@/domain/contracts/doors'
import { mayOpen } from '@/domain/rules/grants'
import type { ActorContext, HouseholdContext } from '@/server/core/context'
import { limitRate } from '@/server/core/rateLimit'
import { Refusal } from '@/server/core/refusal'

import { logAttempt } from './log'
import type { Attempt } from './log'
import { readPoint } from './points'

const TAPS = { max: 30, perMinutes: 1 }

/** Asks the controller once, and refuses unless it opened. Call it outside a transaction. */
export async function openDoor(
  ctx: ActorContext,
  { id, name, kind, floor }: AccessPoint,
  attempt: Attempt
): Promise<void> {
  const controller = ctx.ports.doorController
  // Logged first, so that a crash during the call still leaves a line.
  const lineId = await logAttempt(ctx, attempt, controller ? 'no_answer' : 'not_connected')
  if (!controller)
    throw new Refusal('not_connected', 'Doors are not connected to the app. Ask the front desk.')
  const outcome = await controller
    .open({ accessPointId: id, name, kind, floor })
    .catch((err: unknown) => {
      ctx.runtime.log.warn({ err, accessPointId: id }, 'A door did not answer')
      throw new Refusal('no_answer', `${name} did not answer. Try again, or ask the front desk.`)
    })
  await ctx.db.update(accessAttempts).set({ outcome }).where(eq(accessAttempts.id, lineId))
  if (outcome === 'refused')
    throw new Refusal('conflict', `${name} would not open. Ask the front desk.`)
}

export async function openOwnDoor(ctx: HouseholdContext, accessPointId: string): Promise<void> {
  const { id, householdId, floor } = ctx.actor
  await limitRate(ctx, `door ${id}`, TAPS)
  const point = await readPoint(ctx, accessPointId)
  const attempt = { accessPointId, householdId, channel: 'app' } as const
  if (mayOpen(point, floor)) return openDoor(ctx, point, attempt)
  await logAttempt(ctx, attempt, 'not_allowed')
  throw new Refusal('forbidden', 'Your access does not include that door.')
}
