import { beforeEach, expect, test } from 'vitest'

import { runHook } from '@/server/core/feature'
import { ny, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })
let me, desk, gate, evening

beforeEach(async () => {
  ;[me, desk] = await Promise.all(['resident', 'desk'].map(server.as))
  gate = await me.find('/access-points', 'Front gate')
  evening = {
    guestName: 'Ada',
    from: ny('01-06 18:00'),
    to: ny('01-06 20:00'),
    accessPointIds: [gate.id]
  }
})

async function scanAt(time, { code }, accessPointId = gate.id) {
  server.clock.set(ny(time))
  const { admitted, reason } = await desk.post('/gate/scan', { code, accessPointId })
  return admitted ? 'admitted' : reason
}
const onHome = async (who, { id }) => (await who.get('/home')).items.find((item) => item.id === id)

test('a pass admits throughout its window, and alerts the host once', async () => {
  const pass = await me.post('/passes', evening)
  const verdicts = []
  for (const time of ['17:55', '18:05', '19:00', '20:00', '20:05'])
    verdicts.push(await scanAt(`01-06 ${time}`, pass))

  expect(verdicts).toEqual(['early', 'admitted', 'admitted', 'expired', 'expired'])
  expect(
    (await me.get('/notifications')).items.filter(({ title }) => title === 'Ada has arrived')
  ).toHaveLength(1)
  await server.work()
  expect(await onHome(me, pass)).toMatchObject({
    kind: 'pass',
    status: 'expired',
    arrivedAt: ny('01-06 18:05'),
    doorNames: ['Front gate']
  })
})

test('a pass is refused at another door, and at once when revoked', async () => {
  const pass = await me.post('/passes', evening)
  expect(await scanAt('01-06 18:00', pass, (await me.find('/access-points', 'Gym')).id)).toBe(
    'wrong_door'
  )
  expect(
    await scanAt('01-06 18:00', {
      code: `${pass.code.slice(0, 5)}-${pass.code.slice(5)} `.toLowerCase()
    })
  ).toBe('admitted')
  await me.post(`/passes/${pass.id}/revoke`)
  expect(await scanAt('01-06 18:00', pass)).toBe('revoked')
  expect(await scanAt('01-06 18:00', { code: 'https://example.com/menu' })).toBe('unknown')
  expect(await onHome(me, pass)).toBeUndefined()
  expect(
    (await me.send('POST', `/passes/${pass.id}/extend`, { to: ny('01-06 21:00') })).status
  ).toBe(409)
})

test('a pass that ran out is extended with the same code, up to 7 days from its start', async () => {
  const pass = await me.post('/passes', evening)
  expect(await scanAt('01-06 20:05', pass)).toBe('expired')
  await server.work()
  const extend = (time) => me.send('POST', `/passes/${pass.id}/extend`, { to: ny(time) })
  expect((await extend('01-13 18:01')).status).toBe(422)
  expect((await extend('01-13 18:00')).body).toMatchObject({ code: pass.code, status: 'active' })
  expect((await extend('01-12 18:00')).status).toBe(422)
  expect(await scanAt('01-13 17:59', pass)).toBe('admitted')
})

test('bad passes are refused with the field at fault', async () => {
  const otherFloor = await desk.find('/access-points', 'Elevator to floor 7')
  const faults = [
    ['to', { to: evening.from }],
    ['to', { to: ny('01-13 18:01') }],
    ['to', { from: ny('01-05 18:00'), to: ny('01-05 20:00') }],
    ['from', { from: '2029-01-01T10:00:00Z', to: '2029-01-01T11:00:00Z' }],
    ['accessPointIds', { accessPointIds: [] }],
    ['accessPointIds', { accessPointIds: [otherFloor.id] }],
    ['guestName', { guestName: ' ' }],
    ['guestPhone', { guestPhone: '12' }]
  ]
  for (const [field, fault] of faults)
    expect((await me.send('POST', '/passes', { ...evening, ...fault })).body.field).toBe(field)
  expect((await me.post('/passes', { ...evening, guestPhone: '(202) 555-0177' })).guestPhone).toBe(
    '+12025550177'
  )
})

test('a pass is its host’s alone', async () => {
  const pass = await me.post('/passes', evening)
  for (const other of await Promise.all(['member', 'tenant'].map(server.as))) {
    expect((await other.get('/passes')).items).toEqual([])
    expect(await onHome(other, pass)).toBeUndefined()
    expect((await other.send('GET', `/passes/${pass.id}`)).status).toBe(404)
    for (const action of ['extend', 'revoke'])
      expect(
        (await other.send('POST', `/passes/${pass.id}/${action}`, { to: ny('01-06 21:00') })).status
      ).toBe(404)
  }
})

test('the visitor’s page needs no account, escapes the name and tells nothing of the household', async () => {
  const floor = await me.find('/access-points', 'Elevator to floor 4')
  const pass = await me.post('/passes', {
    ...evening,
    guestName: '<b>Ada</b>',
    accessPointIds: [floor.id]
  })
  expect(pass.url).toBe(`${server.origin}/visit/${pass.code}`)
  const page = () => server.anonymous.get(`/visit/${pass.code}`)

  expect(await page()).toMatch(/&#60;b&#62;Ada.*6:00\u00a0PM.*<svg/s)
  expect(await page()).not.toMatch(/<b>|Maya|Castellan|\b4B\b|floor/)
  await me.post(`/passes/${pass.id}/revoke`)
  expect(await page()).toContain('no longer valid')
  expect(await page()).not.toMatch(/<svg|Ada/)
  expect((await server.anonymous.send('GET', '/visit/0000000000')).status).toBe(404)
})

test('a pass ends with its host’s access, and its guest is erased with the account', async () => {
  const pass = await me.post('/passes', evening)
  await server.inTransaction((ctx) => runHook(ctx, 'userLeft', me.user))
  expect(await scanAt('01-06 18:30', pass)).toBe('revoked')
  await server.inTransaction((ctx) => runHook(ctx, 'userErased', me.user))
  expect((await desk.get('/access-log')).items[0]).toMatchObject({
    holderName: '',
    outcome: 'revoked'
  })
})
