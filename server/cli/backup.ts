import fs from 'node:fs'

import { countOf } from '@/domain/rules/wording'
import { backUp } from '@/server/backup/backUp'
import { readHeader } from '@/server/backup/file'
import { restore } from '@/server/backup/restore'
import { runningClock } from '@/server/ports/clock'
import { readBuildingSettings } from '@/server/settings'

import type { Command } from './command'
import { existingFile, placeOf, withBuilding, withDatabase } from './storage'

export const backupCommand: Command = {
  summary: 'Save the whole building, photos included, in one file',
  file: '[file]',
  details: 'With the embedded database, stop the server first. PostgreSQL is saved while it runs.',
  async run(invocation) {
    const createdAt = runningClock().now()
    const file =
      invocation.file ?? `concierge-${createdAt.slice(0, 19).replaceAll(':', '')}Z.backup`
    if (fs.existsSync(file)) throw new Error(`${file} exists already. Choose another name.`)
    await withBuilding(readBuildingSettings(process.env), async (database, { name }) => {
      const rows = await backUp(database, file, { building: name, createdAt })
      console.log(
        `Saved ${name} (${countOf(rows, 'row')}) in ${file}. It holds personal data: keep it private.`
      )
    })
  }
}

export const restoreCommand: Command = {
  summary: 'Bring a building back from a backup, into either kind of database',
  file: '<file>',
  details: 'Stop the server first. A damaged file changes nothing.',
  options: { replace: { type: 'boolean', about: 'Erase the building that is there now' } },
  async run(invocation) {
    const settings = readBuildingSettings(process.env)
    const file = existingFile(invocation.file)
    const { building, createdAt } = await readHeader(file)
    await withDatabase(settings, async (database) => {
      const { rows, foreignTables } = await restore(database, file, {
        replace: invocation.options.replace === true
      })
      for (const table of foreignTables)
        console.log(`Left out "${table}", which is not one of this program's tables.`)
      console.log(
        `Restored ${building} (${countOf(rows, 'row')}) as of ${createdAt} in ${placeOf(settings)}.`
      )
    })
  }
}
