import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { accessGrants } from '@/db/schema/access'
import { householdEntries } from '@/db/schema/people'
import type { PageQuery } from '@/domain/contracts/fields'
import type { Keycard, KeycardInput } from '@/domain/contracts/keycards'
import { expiryProblem, lastDayOf, visitorPath } from '@/domain/rules/grants'
import type { Schedule } from '@/domain/rules/grants'
import { dateIn, dayRange } from '@/domain/rules/time'
import type { HouseholdContext } from '@/server/core/context'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { enforce, found, Refusal } from '@/server/core/refusal'
import { doorNames, enforceOwnDoors, expireGrants } from '@/server/features/doors/service'
import { entriesOf } from '@/server/features/people/service'

/** Reading needs the permission too: whoever sees a card's code can hand it on. */
async function enforceMayIssue({ db, actor }: HouseholdContext): Promise<void> {
  if (actor.role !== 'member') return
  const allowing = await db.$count(
    householdEntries,
    and(
      eq(householdEntries.householdId, actor.householdId),
      eq(householdEntries.userId, actor.id),
      eq(householdEntries.mayIssueKeycards, true)
    )
  )
  if (allowing === 0)
    throw new Refusal(
      'forbidden',
      'A resident of your household must first allow you to issue keycards.'
    )
}

export async function listKeycards(
  ctx: HouseholdContext,
  origin: string,
  query: PageQuery,
  where?: SQL
): Promise<Page<Keycard>> {
  await enforceMayIssue(ctx)
  const pages = paging(query, { by: accessGrants.from, id: accessGrants.id, direction: 'desc' })
  const rows = await ctx.db
    // Nested, since Drizzle would otherwise drop the table names inside the subquery.
    .select({ ...getTableColumns(accessGrants), doorNames: sql<string[]>`${doorNames}` })
    .from(accessGrants)
    .where(
      and(
        eq(accessGrants.holderType, 'keycard'),
        eq(accessGrants.householdId, ctx.actor.householdId),
        where,
        pages.where
      )
    )
    .orderBy(pages.orderBy)
    .limit(pages.limit)
  const cards = rows.map((row) => ({
    ...row,
    ...(row.schedule as Schedule),
    expiresOn: lastDayOf(row, ctx.building.timeZone),
    url: origin + visitorPath(row.code)
  }))
  return pages.page(cards, (card) => card.from)
}

export const readKeycard = async (
  ctx: HouseholdContext,
  origin: string,
  id: string
): Promise<Keycard> =>
  found(
    (await listKeycards(ctx, origin, { limit: 1 }, eq(accessGrants.id, id))).items[0],
    'keycard'
  )

/** Gives the id of the card. */
export async function issueKeycard(
  ctx: HouseholdContext,
  { entryId, expiresOn, accessPointIds, cardNumber, weekdays, ...hours }: KeycardInput
): Promise<string> {
  const {
    actor,
    now,
    building: { timeZone }
  } = ctx
  await enforceMayIssue(ctx)
  const staff = await entriesOf(ctx, actor.householdId, 'staff')
  const holder = found(
    staff.find(({ id }) => id === entryId),
    'member of your household’s staff'
  )
  enforce(expiryProblem(expiresOn, dateIn(now, timeZone)), 'expiresOn')
  await enforceOwnDoors(ctx, accessPointIds)
  // Frees the number of a card that has only just run out.
  if (cardNumber) await expireGrants(ctx)
  const [card] = await ctx.db
    .insert(accessGrants)
    .values({
      holderType: 'keycard',
      holderName: holder.name,
      hostUserId: actor.id,
      householdId: actor.householdId,
      entryId,
      accessPointIds,
      from: now,
      to: dayRange(expiresOn, timeZone).end,
      schedule: { ...hours, weekdays: [...new Set(weekdays)].sort() },
      cardNumber: cardNumber || null
    })
    .onConflictDoNothing()
    .returning()
  if (!card) throw new Refusal('conflict', 'That card number is already in use.', 'cardNumber')
  return card.id
}
