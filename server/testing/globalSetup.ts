import { openDatabase } from '@/db/open'
import { ensureDemo } from '@/server/demo/seed'

import { START } from './clock'
import { scratchStorage } from './storage'

/** Seeds the demo once; each test server starts from a copy. */
export default async function seedTemplate() {
  const storage = await scratchStorage()
  const database = await openDatabase(storage)
  await ensureDemo(database, START).finally(() => database.close())
  process.env.TEST_TEMPLATE = storage.name
  return storage.remove
}
