import { expect, test } from 'vitest'

import { addMinutes, MINUTES_PER_DAY } from '@/domain/rules/time'
import { useTestServer } from '@/server/testing'

const server = useTestServer()
const crash = { message: 'TypeError', platform: 'ios', appVersion: '0.1.0' }
const report = (body) => server.anonymous.send('POST', '/diagnostics', { ...crash, ...body })

test('a report keeps nothing of its sender, and only a manager reads it', async () => {
  const resident = await server.as('resident')
  const { id, email } = resident.user
  await resident.post('/diagnostics', {
    ...crash,
    userId: id,
    message: `No user ${id}`,
    stack: `${email} at /ws?token=${await resident.token()}`
  })

  expect((await (await server.as('desk')).get('/diagnostics')).items).toEqual([
    {
      ...crash,
      id: expect.any(String),
      message: 'No user <id>',
      stack: '<email> at /ws',
      fatal: false,
      createdAt: server.clock.now()
    }
  ])
  expect((await (await server.as('porter')).send('GET', '/diagnostics')).status).toBe(403)
})

test('reports are limited in size and number, and pruned after 30 days', async () => {
  expect((await report({ message: 'x'.repeat(501) })).status).toBe(400)
  expect((await report({ stack: 'x'.repeat(40_000) })).status).toBe(413)
  server.clock.set(addMinutes(server.clock.now(), 60))
  for (let sent = 0; sent < 60; sent++) expect((await report({})).status).toBe(201)
  expect((await report({})).status).toBe(429)

  server.clock.set(addMinutes(server.clock.now(), 31 * MINUTES_PER_DAY))
  await server.work()
  expect((await (await server.as('desk')).get('/diagnostics')).items).toEqual([])
})
