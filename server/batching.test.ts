import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'

import { asked, batched } from '@/db/batch'
import { useTestServer } from '@/server/testing'

const server = useTestServer()

test('simultaneous callers share statements, and each gets its own row', async () => {
  const echo = batched(
    { word: 'text' },
    sql`${asked('word')} as word, (select gen_random_uuid()) as statement`
  )
  const words = Array.from({ length: 70 }, (_, index) => `'"\\ ${(index * 37) % 50}`)
  const rows = await Promise.all(words.map((word) => echo(server.db, { word })))
  expect(rows.map(({ word }) => word)).toEqual(words)
  expect(new Set(rows.map(({ statement }) => statement)).size).toBe(3)
})

test('Homes asked for together are the Homes asked for alone, and a bad token among them gets none', async () => {
  const people = await Promise.all(['resident', 'member', 'tenant', 'new', 'unit2a'].map(server.as))
  const alone = []
  for (const person of people) alone.push(await person.get('/home'))

  const [stranger, ...together] = await Promise.all([
    people[0].send('GET', '/home', undefined, { authorization: 'Bearer wrong' }),
    ...[...people, ...people].map((person) => person.get('/home'))
  ])
  expect(together).toEqual([...alone, ...alone])
  expect(stranger.status).toBe(401)
})
