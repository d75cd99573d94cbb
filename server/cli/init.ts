import { sql } from 'drizzle-orm'

import type { Db } from '@/db/database'
import { building } from '@/db/schema/building'
import { users } from '@/db/schema/people'
import { newSecret } from '@/server/core/secrets'
import { runningClock } from '@/server/ports/clock'
import { readBuildingSettings } from '@/server/settings'
import type { Settings } from '@/server/settings'

import type { Command, Invocation } from './command'
import { describeBuilding, describeManager, questions } from './initAnswers'
import type { Manager } from './initAnswers'
import { placeOf, withBuilding, withDatabase } from './storage'

async function appoint(db: Db, { name, channel, target }: Manager): Promise<void> {
  const manager = {
    name,
    role: 'staff' as const,
    status: 'active' as const,
    permissions: ['manage'],
    requestedUnit: null
  }
  const appointed = await db
    .insert(users)
    .values({ ...manager, [channel]: target, createdAt: runningClock().now() })
    .onConflictDoUpdate({
      target: users[channel],
      set: manager,
      setWhere: sql`${users.householdId} is null`
    })
    .returning()
  if (appointed.length === 0)
    throw new Error(
      `${target} belongs to a resident. Give the manager another one. Nothing was changed.`
    )
}

async function setUp(settings: Settings, options: Invocation['options']): Promise<void> {
  const details = await describeBuilding(options)
  const manager = await describeManager(options, details)
  await withDatabase(settings, (database) =>
    database.transaction(async (db) => {
      const added = await db
        .insert(building)
        .values({ ...details, secret: newSecret() })
        .onConflictDoNothing()
        .returning()
      if (added.length === 0)
        throw new Error(
          `There is already a building in ${placeOf(settings)}. To change its details, add --update.`
        )
      await appoint(db, manager)
    })
  )
  console.log(
    `${details.name} is set up in ${placeOf(settings)}. Its manager signs in as ${manager.target}.`
  )
  console.log('Next: "concierge import" with your spreadsheet, then "concierge serve".')
}

async function update(settings: Settings, options: Invocation['options']): Promise<void> {
  if (!Object.keys(questions).some((key) => key in options))
    throw new Error('Say what to change, such as --update --name "Elm Court".')
  await withBuilding(settings, async (database, present) => {
    const details = await describeBuilding(options, present)
    if (details.currency !== present.currency)
      throw new Error('--currency: It cannot change, since prices and charges are kept in it.')
    const manager =
      'manager' in options || 'manager-name' in options
        ? await describeManager(options, details)
        : undefined
    await database.transaction(async (db) => {
      await db.update(building).set(details)
      if (manager) await appoint(db, manager)
    })
    if (manager) console.log(`${manager.name} is a manager, and signs in as ${manager.target}.`)
    console.log(`${details.name} is updated. Restart any server that is running.`)
  })
}

export const initCommand: Command = {
  summary: 'Set up your building and its first manager',
  details: 'At a terminal it asks for whatever is not given as an option.',
  options: {
    ...Object.fromEntries(
      Object.entries(questions).map(([key, about]) => [key, { type: 'string' as const, about }])
    ),
    update: {
      type: 'boolean',
      about: 'Change the given details of a building, or add a manager to it'
    }
  },
  run: ({ options }) =>
    (options.update ? update : setUp)(readBuildingSettings(process.env), options)
}
