import { eq, sql } from 'drizzle-orm'

import { units } from '@/db/schema/building'
import { households } from '@/db/schema/people'
import { only } from '@/db/sql'
import type { User } from '@/domain/contracts/auth'
import type { DiaryItemBase } from '@/domain/contracts/diaryItem'
import type { AffectedItem, MoveOutPreview } from '@/domain/contracts/manage'
import { keepsAHead } from '@/domain/rules/moveOut'
import { transaction } from '@/server/core/context'
import type { Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { enforce, found } from '@/server/core/refusal'
import { readForViewer } from '@/server/features/diary/service'
import { listedItems } from '@/server/features/home/sources'
import {
  endHousehold,
  lockHousehold,
  removeFromHousehold
} from '@/server/features/household/service'

import { peopleOf } from './units'

const NOBODY = { id: null, name: '' }

const diaryOf = readForViewer<{ listed: DiaryItemBase[] }>(sql`${listedItems} as listed`)

/** What is still ahead in these people's diaries, by id. */
async function itemsAhead(
  ctx: Context,
  householdId: string,
  people: User[]
): Promise<Map<string, AffectedItem>> {
  const items = new Map<string, AffectedItem>()
  // Nobody's diary comes first, which gives what belongs to the household as a whole.
  const diaries = await Promise.all(
    [NOBODY, ...people].map(async ({ id: userId, name: who }) => ({
      who,
      ...(await diaryOf(ctx, { userId, householdId }))
    }))
  )
  for (const { who, listed } of diaries) {
    for (const item of listed) {
      const isAhead =
        item.status !== 'cancelled' && (item.open || (item.end ?? item.start) > ctx.now)
      if (isAhead && !items.has(item.id)) items.set(item.id, { ...item, who })
    }
  }
  return items
}

function announce(ctx: Context): void {
  publish(ctx, 'staff', { type: 'catalog.changed' })
  publish(ctx, 'staff', { type: 'queue.changed' })
}

export async function moveOut(ctx: Context, id: string): Promise<void> {
  await lockHousehold(ctx, id, 'update')
  await endHousehold(ctx, id)
  announce(ctx)
}

/** Carries a preview out of its transaction, which rolls that back. */
class Rehearsal extends Error {
  constructor(readonly preview: MoveOutPreview) {
    super('The move-out was only rehearsed.')
  }
}

async function rehearse(ctx: Context, id: string): Promise<never> {
  await lockHousehold(ctx, id, 'update')
  const { unitNumber } = only(
    await ctx.db
      .select({ unitNumber: units.number })
      .from(households)
      .innerJoin(units, eq(units.id, households.unitId))
      .where(eq(households.id, id))
  )
  const people = await peopleOf(ctx, id)
  const before = [...(await itemsAhead(ctx, id, people)).values()].sort((a, b) =>
    a.start.localeCompare(b.start)
  )
  await moveOut(ctx, id)
  const after = await itemsAhead(ctx, id, people)
  throw new Rehearsal({
    unitNumber,
    people,
    cancelled: before.filter((item) => !after.has(item.id)),
    remaining: before.filter((item) => after.has(item.id))
  })
}

/** Does the move-out and takes it back, so the preview follows each feature's own rules. */
export const previewMoveOut = (ctx: Context, id: string): Promise<MoveOutPreview> =>
  transaction(ctx, (ctx) => rehearse(ctx, id)).catch((error: unknown) => {
    if (error instanceof Rehearsal) return error.preview
    throw error
  })

export async function removePerson(
  ctx: Context,
  householdId: string,
  userId: string
): Promise<void> {
  await lockHousehold(ctx, householdId, 'update')
  const people = await peopleOf(ctx, householdId)
  found(
    people.find(({ id }) => id === userId),
    'person'
  )
  enforce(
    !keepsAHead(people, userId) &&
      'A household needs a resident or a tenant. Move the whole household out instead.'
  )
  await removeFromHousehold(ctx, { id: userId, householdId })
  announce(ctx)
}
