import { eq } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'

import { householdEntries } from '@/db/schema/people'
import { runHook } from '@/server/core/feature'
import { ny, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })
let me, desk, gate, nights

beforeEach(async () => {
  ;[me, desk] = await Promise.all(['resident', 'desk'].map(server.as))
  gate = await me.find('/access-points', 'Front gate')
  const walker = await me.find('/household/entries?kind=staff', 'Jo Park')
  nights = {
    entryId: walker.id,
    weekdays: [5],
    startTime: '22:00',
    endTime: '06:00',
    expiresOn: '2027-01-22',
    accessPointIds: [gate.id]
  }
})

async function scanAt(time, code) {
  server.clock.set(ny(time))
  const { admitted, reason } = await desk.post('/gate/scan', { code, accessPointId: gate.id })
  return admitted ? 'admitted' : reason
}

test('Friday nights run into Saturday morning, through the last day', async () => {
  const card = await me.post('/keycards', nights)
  expect(card).toMatchObject({
    holderName: 'Jo Park',
    expiresOn: '2027-01-22',
    doorNames: ['Front gate']
  })
  const verdicts = []
  for (const time of ['01-09 02:00', '01-15 02:00', '01-16 22:30', '01-22 23:59', '01-23 00:00'])
    verdicts.push(await scanAt(time, card.code))
  expect(verdicts).toEqual(['admitted', 'outside_hours', 'outside_hours', 'admitted', 'expired'])
})

test('its holder’s page names the last day, not the midnight after it', async () => {
  const { code } = await me.post('/keycards', nights)
  expect(await server.anonymous.get(`/visit/${code}`)).toContain('Last day: Fri 22 Jan 2027')
  server.clock.set(ny('01-23 00:00'))
  expect(await server.anonymous.get(`/visit/${code}`)).toContain('This keycard has expired.')
})

test('a card number works like the code, and is free again once revoked', async () => {
  const numbered = { ...nights, cardNumber: '04:a1:b2:c3' }
  const first = await me.post('/keycards', numbered)
  expect(await me.send('POST', '/keycards', numbered)).toMatchObject({
    status: 409,
    body: { field: 'cardNumber' }
  })
  await me.post(`/keycards/${first.id}/revoke`)
  expect(await scanAt('01-08 23:00', '04A1B2C3')).toBe('revoked')
  await me.post('/keycards', numbered)
  expect(await scanAt('01-08 23:00', '04 a1 b2 c3')).toBe('admitted')
})

test('bad keycards are refused with the field at fault', async () => {
  for (const fault of [
    { expiresOn: '2028-01-06' },
    { expiresOn: '2027-01-05' },
    { weekdays: [] },
    { startTime: '24:00' },
    { cardNumber: '12' }
  ])
    expect((await me.send('POST', '/keycards', { ...nights, ...fault })).body.field).toBe(
      Object.keys(fault)[0]
    )
  const dog = await me.find('/household/entries?kind=pet', 'Biscuit')
  expect((await me.send('POST', '/keycards', { ...nights, entryId: dog.id })).status).toBe(404)
})

test('a member needs the switch, and another household finds nothing', async () => {
  const [member, tenant] = await Promise.all(['member', 'tenant'].map(server.as))
  expect((await member.send('POST', '/keycards', nights)).status).toBe(403)
  expect((await member.send('GET', '/keycards')).status).toBe(403)
  await server.db
    .update(householdEntries)
    .set({ mayIssueKeycards: true })
    .where(eq(householdEntries.userId, member.user.id))
  const card = await member.post('/keycards', nights)

  expect((await me.get('/keycards')).items[0].id).toBe(card.id)
  expect((await tenant.get('/keycards')).items).toEqual([])
  expect((await tenant.send('POST', '/keycards', nights)).status).toBe(404)
  expect((await tenant.send('POST', `/keycards/${card.id}/revoke`)).status).toBe(404)
  expect(
    (await member.send('POST', `/passes/${card.id}/extend`, { to: ny('01-07 10:00') })).status
  ).toBe(404)
})

test('deleting the entry revokes its keycards', async () => {
  const card = await me.post('/keycards', nights)
  await server.inTransaction((ctx) => runHook(ctx, 'entryDeleted', { id: nights.entryId }))
  expect(await scanAt('01-08 23:00', card.code)).toBe('revoked')
  expect((await me.get('/keycards')).items.map(({ status }) => status)).toEqual([
    'revoked',
    'revoked'
  ])
})
