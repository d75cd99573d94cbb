import fs from 'node:fs'
import path from 'node:path'

import type { Database } from '@/db/database'
import { openDatabase } from '@/db/open'
import { building } from '@/db/schema/building'
import type { Building } from '@/domain/contracts/auth'
import type { Settings } from '@/server/settings'

export const placeOf = (settings: Settings): string =>
  settings.DATABASE_URL ? 'the database at DATABASE_URL' : path.resolve(settings.DATA_DIR)

/** Closes the database when `work` ends, however it ends. */
export async function withDatabase(
  settings: Settings,
  work: (database: Database) => Promise<void>
): Promise<void> {
  const database = await openDatabase({
    databaseUrl: settings.DATABASE_URL,
    dataDir: settings.DATA_DIR
  }).catch((error: NodeJS.ErrnoException) => {
    // A refused connection has a code and no message.
    const cause = (error.cause as Error | undefined)?.message ?? (error.message || error.code)
    throw new Error(`Cannot open ${placeOf(settings)}: ${cause}`)
  })
  await work(database).finally(database.close)
}

export function withBuilding(
  settings: Settings,
  work: (database: Database, building: Building) => Promise<void>
): Promise<void> {
  const none = new Error(
    `There is no building in ${placeOf(settings)}. Run "concierge init" first, or run this in the building's folder.`
  )
  // Opening would create an empty database in what is probably the wrong folder.
  if (!settings.DATABASE_URL && !fs.existsSync(settings.DATA_DIR)) throw none
  return withDatabase(settings, async (database) => {
    const [found] = await database.db.select().from(building)
    if (!found) throw none
    await work(database, found)
  })
}

export function existingFile(file: string | undefined): string {
  if (!file) throw new Error('Name the file to read. Add --help to see how.')
  if (!fs.statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new Error(`There is no file ${path.resolve(file)}.`)
  return file
}
