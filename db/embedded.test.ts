import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { sql } from 'drizzle-orm'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'

import { migrate } from './migrate'
import { openDatabase } from './open'

const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'concierge-'))
let database

beforeAll(async () => void (database = await openDatabase({ dataDir })))
afterAll(async () => {
  await database.close()
  fs.rmSync(dataDir, { recursive: true })
})

test('a commit is synced to disk', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync')
  await database.db.execute(sql`insert into units (number, floor) values ('1A', 1)`)
  expect(fsync).toHaveBeenCalled()
})

test('a second opening of the folder is refused', async () => {
  await expect(openDatabase({ dataDir })).rejects.toThrow(/Another process is using the data/)
})

test('a database from a newer release is refused', async () => {
  await database.db.execute(sql`insert into schema_migrations values (999)`)
  await expect(migrate(database)).rejects.toThrow(/newer release/)
})
