import { building } from '@/db/schema/building'
import { users } from '@/db/schema/people'
import { newSecret } from '@/server/core/secrets'
import { runningClock } from '@/server/ports/clock'
import { readBuildingSettings } from '@/server/settings'

import type { Command } from './command'
import { gatherAnswers, questions } from './initAnswers'
import { placeOf, withDatabase } from './storage'

export const initCommand: Command = {
  summary: 'Set up your building and its first manager',
  details: 'At a terminal it asks for whatever is not given as an option.',
  options: Object.fromEntries(
    Object.entries(questions).map(([key, about]) => [key, { type: 'string', about }])
  ),
  async run({ options }) {
    const settings = readBuildingSettings(process.env)
    const { building: details, manager } = await gatherAnswers(options)
    await withDatabase(settings, (database) =>
      database.transaction(async (db) => {
        const added = await db
          .insert(building)
          .values({ ...details, secret: newSecret() })
          .onConflictDoNothing()
          .returning()
        if (added.length === 0)
          throw new Error(
            `There is already a building in ${placeOf(settings)}. Nothing was changed.`
          )
        await db.insert(users).values({
          name: manager.name,
          [manager.channel]: manager.target,
          role: 'staff',
          status: 'active',
          permissions: ['manage'],
          createdAt: runningClock().now()
        })
      })
    )
    console.log(
      `${details.name} is set up in ${placeOf(settings)}. Its manager signs in as ${manager.target}.`
    )
    console.log('Next: "concierge import" with your spreadsheet, then "concierge serve".')
  }
}
