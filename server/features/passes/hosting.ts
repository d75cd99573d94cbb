import { and, eq } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'
import { parsePhoneNumberFromString } from 'libphonenumber-js'
import type { CountryCode } from 'libphonenumber-js'

import { accessGrants } from '@/db/schema/access'
import { only } from '@/db/sql'
import type { Pass, PassInput } from '@/domain/contracts/passes'
import { passEndProblem } from '@/domain/rules/grants'
import { BOOKING_HORIZON_DAYS, isWithinHorizon } from '@/domain/rules/slots'
import { dateIn, MINUTES_PER_DAY } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'
import type { HouseholdContext } from '@/server/core/context'
import { limitRate } from '@/server/core/rateLimit'
import { enforce, found, Refusal } from '@/server/core/refusal'
import { diaryChanged } from '@/server/features/diary/service'
import { enforceOwnDoors, revokeGrants } from '@/server/features/doors/service'

import { isPass, passDiary } from './diary'

const NEW_PASSES = { max: 200, perMinutes: MINUTES_PER_DAY }

export const hostedBy = ({ actor }: HouseholdContext): SQL | undefined =>
  and(
    isPass,
    eq(accessGrants.hostUserId, actor.id),
    eq(accessGrants.householdId, actor.householdId)
  )

function parsePhone(ctx: HouseholdContext, typed: string): string {
  const phone = parsePhoneNumberFromString(typed, {
    defaultCountry: ctx.building.phoneCountry as CountryCode,
    extract: false
  })
  if (!phone?.isValid())
    throw new Refusal('invalid_input', 'That is not a valid phone number.', 'guestPhone')
  return phone.number
}

export async function makePass(
  ctx: HouseholdContext,
  { guestName, guestPhone, ...grant }: PassInput
): Promise<Pass> {
  const {
    actor,
    now,
    building: { timeZone }
  } = ctx
  enforce(passEndProblem(grant, now), 'to')
  enforce(
    grant.from > now &&
      !isWithinHorizon(dateIn(grant.from, timeZone), now, timeZone) &&
      `A pass must start within ${BOOKING_HORIZON_DAYS} days.`,
    'from'
  )
  await enforceOwnDoors(ctx, grant.accessPointIds)
  await limitRate(ctx, `pass ${actor.id}`, NEW_PASSES)
  const { id } = only(
    await ctx.db
      .insert(accessGrants)
      .values({
        ...grant,
        holderType: 'visitor',
        holderName: guestName,
        guestPhone: guestPhone ? parsePhone(ctx, guestPhone) : null,
        hostUserId: actor.id,
        householdId: actor.householdId
      })
      .returning()
  )
  diaryChanged(ctx, actor.id)
  return passDiary.read(ctx, id)
}

/** One that has run out can be extended too, for a guest who is late. */
export async function extendPass(ctx: HouseholdContext, id: string, to: Instant): Promise<Pass> {
  const isThis = eq(accessGrants.id, id)
  const pass = found(
    (
      await ctx.db
        .select()
        .from(accessGrants)
        .where(and(isThis, hostedBy(ctx)))
        .for('no key update')
    )[0],
    'pass'
  )
  if (pass.status === 'revoked' || pass.status === 'used')
    throw new Refusal('conflict', `This pass has been ${pass.status}. Make a new one.`)
  enforce(to < pass.to && 'Choose a time after the pass now ends.', 'to')
  enforce(passEndProblem({ from: pass.from, to }, ctx.now), 'to')
  await ctx.db.update(accessGrants).set({ to, status: 'active' }).where(isThis)
  diaryChanged(ctx, ctx.actor.id)
  return passDiary.read(ctx, id)
}

export async function revokePass(ctx: HouseholdContext, id: string): Promise<Pass> {
  await passDiary.readVisible(ctx, id)
  await revokeGrants(ctx, eq(accessGrants.id, id))
  return passDiary.read(ctx, id)
}
