import { eq, isNull, sql } from 'drizzle-orm'

import type { Database, Db } from '@/db/database'
import { units } from '@/db/schema/building'
import { householdEntries, households, users } from '@/db/schema/people'
import type { Instant } from '@/domain/rules/time'
import { joinParts } from '@/domain/rules/wording'
import { flushEvents } from '@/server/core/events'

import { readListings } from './listing'
import type { Problem } from './listing'
import { planPeople } from './planPeople'
import type { PeoplePlan } from './planPeople'
import { planUnits } from './planUnits'
import type { UnitRow } from './planUnits'
import { readSheet } from './sheet'

const ROWS_AT_ONCE = 1000
const SAMPLE_ROWS = 5

export type Outcome = {
  units: { added: number; alreadyThere: number }
  people: { added: number; alreadyThere: number }
  /** A few lines as they were understood, for the eye to check. */
  sample: string[]
  notes: string[]
  problems: Problem[]
}

async function inBatches<Row>(
  rows: Row[],
  insert: (batch: Row[]) => Promise<unknown>
): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_AT_ONCE)
    await insert(rows.slice(from, from + ROWS_AT_ONCE))
}

async function save(db: Db, newUnits: UnitRow[], plan: PeoplePlan, now: Instant): Promise<void> {
  await inBatches(newUnits, (batch) => db.insert(units).values(batch))
  await inBatches(plan.households, (batch) =>
    db.insert(households).values(batch.map((each) => ({ ...each, startedAt: now })))
  )
  await inBatches(
    plan.arrivals.filter(({ hasAccount }) => !hasAccount),
    (batch) =>
      db
        .insert(users)
        .values(batch.map((each) => ({ ...each, status: 'active' as const, createdAt: now })))
  )
  for (const { id, name, role, householdId } of plan.arrivals.filter(
    ({ hasAccount }) => hasAccount
  )) {
    await db
      .update(users)
      .set({ name, role, householdId, status: 'active', requestedUnit: null })
      .where(eq(users.id, id))
    await flushEvents(db, [
      { to: { user: id }, event: { type: 'account.changed' } },
      { to: 'staff', event: { type: 'queue.changed' } }
    ])
  }
  await inBatches(
    plan.arrivals.filter(({ role }) => role === 'member'),
    (batch) =>
      db.insert(householdEntries).values(
        batch.map(({ id, name, householdId }) => ({
          householdId,
          name,
          userId: id,
          kind: 'family' as const,
          createdAt: now
        }))
      )
  )
}

/** Works out what the file adds. With `write`, and only if no row has a problem, it adds all of it. */
export async function importResidents(
  database: Database,
  file: { name: string; bytes: Buffer },
  { phoneCountry, now, write }: { phoneCountry: string; now: Instant; write: boolean }
): Promise<Outcome> {
  const sheet = readSheet(file.name, file.bytes)
  const read = readListings(sheet.rows, phoneCountry)
  return database.transaction(async (db) => {
    // Approvals, move-outs and other imports wait, so that the plan still holds when it is saved.
    if (write)
      await db.execute(
        sql`lock table ${units}, ${households}, ${users} in share row exclusive mode`
      )
    const { listed, problems: unitProblems } = planUnits(
      read.listings,
      await db.select().from(units)
    )
    const plan = planPeople(listed, {
      households: await db.select().from(households).where(isNull(households.endedAt)),
      users: await db.select().from(users)
    })
    const newUnits = listed.filter(({ isNew }) => isNew).map(({ unit }) => unit)
    const problems = [...read.problems, ...unitProblems, ...plan.problems].sort(
      (a, b) => a.row - b.row
    )
    if (write && problems.length === 0) await save(db, newUnits, plan, now)
    return {
      units: { added: newUnits.length, alreadyThere: listed.length - newUnits.length },
      people: { added: plan.arrivals.length, alreadyThere: plan.alreadyThere },
      sample: read.listings
        .slice(0, SAMPLE_ROWS)
        .map(({ unit, floor, person }) =>
          joinParts(
            `Unit ${unit}`,
            floor !== null && `floor ${floor}`,
            person?.name,
            person?.email,
            person?.phone,
            person?.role
          )
        ),
      notes: [...sheet.notes, ...read.notes, ...plan.notes],
      problems
    }
  })
}
