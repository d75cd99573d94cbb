import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'

import { sqlState } from '@/db/database'
import { sendAhead } from '@/db/pipeline'
import { prepared } from '@/db/sql'
import { useTestServer } from '@/server/testing'

import { publish } from './events'

const server = useTestServer()

const DIVISION_BY_ZERO = '22012'
const addUnit = prepared(
  sql`insert into units (number, floor) values (${sql.placeholder('number')}, 1)`
)
const divideByZero = prepared(sql`select 1 / 0`)
const hasUnit = async (number) =>
  (await server.db.execute(sql`select from units where number = ${number}`)).rows.length > 0

test('a statement sent ahead is seen by the next one, and committed', async () => {
  const seen = await server.inTransaction(async ({ db }) => {
    await sendAhead(db, addUnit(db, { number: 'ahead' }))
    return (await db.execute(sql`select from units where number = 'ahead'`)).rows
  })
  expect(seen).toHaveLength(1)
  expect(await hasUnit('ahead')).toBe(true)
})

test.each([
  ['the commit', async () => {}],
  ['another statement', (db) => addUnit(db, { number: 'after' })]
])('one that fails before %s undoes the transaction, with its own error', async (_, next) => {
  const failure = await server
    .inTransaction(async ({ db }) => {
      await addUnit(db, { number: 'undone' })
      await sendAhead(db, divideByZero(db))
      await next(db)
    })
    .catch((error) => error)

  expect(sqlState(failure)).toBe(DIVISION_BY_ZERO)
  expect(await hasUnit('undone')).toBe(false)
  expect(await hasUnit('after')).toBe(false)
})

test('events that fill many payloads arrive once each, in order', async () => {
  const resident = await server.as('resident')
  const socket = await resident.socket()
  // Of every length, in four-byte characters, so that some payload is filled to its last bytes.
  const notices = Array.from({ length: 400 }, (_, index) => ({
    type: 'notification.new',
    id: String(index),
    title: 'Two\nlines',
    body: '📦'.repeat(index),
    link: '/'
  }))

  await server.inTransaction(async (ctx) => {
    for (const event of [...notices, notices[0], { type: 'diary.changed' }])
      publish(ctx, { user: resident.user.id }, event)
  })

  await socket.next('diary.changed')
  expect(socket.seen.filter(({ type }) => type === 'notification.new')).toEqual(notices)
})
