import fs from 'node:fs'

import type { Database } from '@/db/database'
import type { Building } from '@/domain/contracts/auth'
import { dateIn } from '@/domain/rules/time'
import { countOf } from '@/domain/rules/wording'
import { importTimetable } from '@/server/features/transit/service'
import { importResidents } from '@/server/import/residents'
import type { Outcome } from '@/server/import/residents'
import { runningClock } from '@/server/ports/clock'
import { readBuildingSettings } from '@/server/settings'

import { ask, atTerminal } from './ask'
import type { Command } from './command'
import { existingFile, withBuilding } from './storage'

function printPreview({ units, people, sample, notes }: Outcome): void {
  const section = (title: string, lines: string[]): string[] =>
    lines.length > 0 ? [title, ...lines.map((line) => `  ${line}`), ''] : []
  console.log(
    [
      ...section('The first rows read as:', sample),
      ...section('Check these:', notes),
      `Units: ${units.added} to add, ${units.alreadyThere} already there.`,
      `People: ${people.added} to add, ${people.alreadyThere} already there.`
    ].join('\n')
  )
}

function refuseProblems({ problems }: Outcome): void {
  if (problems.length === 0) return
  const lines = problems.map(({ row, cause }) => `  Row ${row}: ${cause}`)
  throw new Error(
    `\nNothing was imported. Mend ${countOf(problems.length, 'problem')}, then run this again:\n${lines.join('\n')}`
  )
}

async function importList(
  database: Database,
  { phoneCountry }: Building,
  name: string,
  yes: boolean
): Promise<void> {
  const file = { name, bytes: fs.readFileSync(name) }
  const attempt = (write: boolean): Promise<Outcome> =>
    importResidents(database, file, { phoneCountry, now: runningClock().now(), write })
  const preview = await attempt(false)
  printPreview(preview)
  refuseProblems(preview)
  if (preview.units.added + preview.people.added === 0) return console.log('Nothing to change.')
  if (!yes && !(atTerminal && /^y(es)?$/i.test(await ask('Import these? (yes/no)'))))
    return console.log('This was a preview. Add --yes to import.')
  refuseProblems(await attempt(true))
  console.log('Imported. These people need no approval when they first sign in.')
}

async function importFeed(database: Database, { timeZone }: Building, name: string): Promise<void> {
  let shown = ''
  const { stops, trips, firstDate, lastDate } = await importTimetable(
    database,
    fs.readFileSync(name),
    ({ step, fraction }) => {
      const line = `${step}: ${Math.floor(fraction * 10) * 10}%`
      if (line !== shown) console.log(line)
      shown = line
    }
  )
  console.log(
    `Imported ${countOf(stops, 'stop')} and ${countOf(trips, 'trip')}, for ${firstDate} to ${lastDate}.`
  )
  if (lastDate < dateIn(runningClock().now(), timeZone))
    console.log('This timetable has ended, so the app will show no departures. Get a newer one.')
}

export const importCommand: Command = {
  summary: 'Add units and residents from a spreadsheet, or load a transit timetable',
  file: '<file.csv | file.xlsx | gtfs.zip>',
  details: `A spreadsheet has a row per person, with the columns Unit, Floor, Name, Email, Phone,
Role (owner, tenant or member) and Lives elsewhere (yes or no). It is previewed first,
imported whole or not at all, and safe to import again. A GTFS zip replaces the timetable.`,
  options: { yes: { type: 'boolean', about: 'Import without asking' } },
  async run(invocation) {
    const file = existingFile(invocation.file)
    await withBuilding(readBuildingSettings(process.env), (database, building) =>
      /\.zip$/i.test(file)
        ? importFeed(database, building, file)
        : importList(database, building, file, invocation.options.yes === true)
    )
  }
}
