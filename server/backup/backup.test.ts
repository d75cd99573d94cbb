import { randomBytes } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import zlib from 'node:zlib'

import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'

import { openDatabase } from '@/db/open'
import { schemaHistory } from '@/db/schemaHistory'
import { postgresUrl, START, useTestServer } from '@/server/testing'
import { scratchFolder } from '@/server/testing/commandLine'
import { scratchStorage } from '@/server/testing/storage'

import { backUp } from './backUp'
import { listTables } from './catalog'
import { restore } from './restore'

const server = useTestServer()

async function opened(template?: string) {
  const storage = await scratchStorage(template)
  const database = await openDatabase(storage)
  onTestFinished(() => database.close().then(storage.remove))
  return database
}

async function saved(database = server.runtime.database) {
  const file = path.join(scratchFolder(), 'backup')
  await backUp(database, file, { building: 'Alder House', createdAt: START })
  return file
}

const query = async ({ db }, statement: string) => (await db.execute(sql.raw(statement))).rows

async function contentsOf(database) {
  const contents = {
    keys: await query(
      database,
      `select conname from pg_constraint where contype in ('f', 'x') order by 1`
    )
  }
  for (const { name } of await listTables(database.db))
    contents[name] = (await query(database, `select md5(t::text) from "${name}" t`))
      .map(({ md5 }) => md5)
      .sort()
  return contents
}

test('every table comes back as it was, in the embedded database whichever it came from', async () => {
  const target = await openDatabase({ dataDir: ':memory:' })
  onTestFinished(target.close)
  expect((await restore(target, await saved(), { replace: false })).rows).toBeGreaterThan(100)
  expect(await contentsOf(target)).toEqual(await contentsOf(server.runtime.database))
})

test('a building is replaced only on request, and never by a bad file', async () => {
  const file = await saved()
  const target = await opened(process.env.TEST_TEMPLATE)
  await query(target, `update building set name = 'Elm Court'`)
  const before = await contentsOf(target)
  await expect(restore(target, file, { replace: false })).rejects.toThrow(
    'Elm Court is here already'
  )

  const whole = fs.readFileSync(file)
  const text = zlib.gunzipSync(whole).toString()
  for (const [content, message] of [
    [whole.subarray(0, -4), 'cut short'],
    [whole.subarray(0, whole.length / 2), 'cut short'],
    [zlib.gzipSync(text.replace(/\{"totalRows.*\n/, '')), 'cut short'],
    ['Unit,Floor\n', 'not a Residence Concierge backup'],
    ['', 'not a Residence Concierge backup'],
    [zlib.gzipSync('{"some":"thing"}\n'), 'not a Residence Concierge backup'],
    [zlib.gzipSync(text.replace('"version":1', '"version":2')), 'newer release'],
    [zlib.gzipSync(text.replace(/"migrations":\d+/, '"migrations":999')), 'newer release'],
    [zlib.gzipSync(text.replace('"muted_topics"', '"colour"')), 'users.colour']
  ]) {
    fs.writeFileSync(`${file}.bad`, content)
    await expect(restore(target, `${file}.bad`, { replace: true })).rejects.toThrow(message)
  }
  await query(target, 'create table ledger (amount integer)')
  await expect(restore(target, file, { replace: true })).rejects.toThrow(
    '"ledger" belongs to another program'
  )
  await query(target, 'drop table ledger')
  expect(await contentsOf(target)).toEqual(before)

  await restore(target, file, { replace: true })
  expect(await contentsOf(target)).toEqual(await contentsOf(server.runtime.database))
})

test('a later release restores an older backup, and its own tables are saved without being listed', async () => {
  const history = [
    ...schemaHistory(),
    [
      'alter table units rename floor to storey',
      'create table scans (id integer generated always as identity primary key, parent integer references scans, image bytea, note text, size integer generated always as (length(image)) stored)'
    ]
  ]
  const later = await opened()
  await restore(later, await saved(), { replace: false, history })
  expect(await query(later, `select storey from units where number = '4B'`)).toEqual([
    { storey: 4 }
  ])

  await later.db.execute(
    sql`insert into scans (parent, image, note) select 25, ${randomBytes(100_000)}::bytea, ${'"🐕"\n\\N\u2028'}::text from generate_series(1, 25)`
  )
  const before = await contentsOf(later)
  await restore(later, await saved(later), { replace: true, history })
  expect(await contentsOf(later)).toEqual(before)
  expect(await query(later, 'insert into scans default values returning id')).toEqual([{ id: 26 }])
})

test.runIf(postgresUrl)(
  'a running server blocks a restore, and its writes stay out of a backup under way',
  async () => {
    const { database } = server.runtime
    const before = await contentsOf(database)
    let saving
    await database.transaction(async (db) => {
      await query({ db }, 'lock table users')
      saving = saved()
      await expect
        .poll(
          () =>
            query(
              database,
              `select from pg_locks where not granted and relation = 'users'::regclass`
            ),
          { timeout: 60_000 }
        )
        .toHaveLength(1)
      await query({ db }, `update users set name = 'Changed'`)
    })
    const target = await opened()
    await restore(target, await saving, { replace: false })
    expect(await contentsOf(target)).toEqual(before)
    await expect(restore(database, await saving, { replace: true })).rejects.toThrow(
      'A server is running'
    )
  }
)
