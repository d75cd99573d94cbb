import type { Database } from './database'
import { migrate } from './migrate'
import { openPostgres } from './postgres'

export type Storage = { databaseUrl?: string; dataDir: string }

/** Opens PostgreSQL if there is a URL, else the embedded database, and brings it up to date. */
export async function openDatabase({ databaseUrl, dataDir }: Storage): Promise<Database> {
  const database = databaseUrl
    ? openPostgres(databaseUrl)
    : await (await import('./embedded')).openEmbedded(dataDir)
  try {
    await migrate(database)
  } catch (error) {
    await database.close()
    throw error
  }
  return database
}
