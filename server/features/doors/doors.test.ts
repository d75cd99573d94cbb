import { randomUUID } from 'node:crypto'

import { beforeAll, describe, expect, test, vi } from 'vitest'

import { useTestServer } from '@/server/testing'

const names = ({ items }) => items.map(({ name }) => name)

describe('with a controller', () => {
  const open = vi.fn(async () => 'opened')
  const server = useTestServer({ ports: { doorController: { open } } })
  let me, desk
  beforeAll(async () => void ([me, desk] = await Promise.all(['resident', 'desk'].map(server.as))))

  async function tap(name) {
    server.clock.advance(1)
    const door = await desk.find('/manage/access-points', name)
    const { status } = await me.send('POST', `/access-points/${door.id}/open`)
    return [status, (await desk.get('/access-log')).items[0].outcome]
  }

  test('a resident has the common doors and their own floor; an owner elsewhere has none', async () => {
    expect(names(await me.get('/access-points'))).toEqual([
      'Front gate',
      'Lobby',
      'Garage',
      'Gym',
      'Elevator to floor 1',
      'Elevator to floor 4'
    ])
    expect((await (await server.as('landlord')).send('GET', '/access-points')).status).toBe(403)
    expect((await me.send('GET', '/access-log')).status).toBe(403)
    expect((await me.send('POST', `/access-points/${randomUUID()}/open`)).status).toBe(404)
  })

  test('each attempt is logged, and the controller is asked once, and only if it is allowed', async () => {
    expect(await tap('Gym')).toEqual([200, 'opened'])
    expect(await tap('Elevator to floor 7')).toEqual([403, 'not_allowed'])
    open.mockResolvedValueOnce('refused')
    expect(await tap('Lobby')).toEqual([409, 'refused'])
    open.mockRejectedValueOnce(new Error('Timed out'))
    expect(await tap('Lobby')).toEqual([502, 'no_answer'])
    await server.work()

    expect(open.mock.calls.map(([{ name }]) => name)).toEqual(['Gym', 'Lobby', 'Lobby'])
    expect((await me.get('/access-points')).lastUsedId).toBe(
      (await me.find('/access-points', 'Gym')).id
    )
    expect((await desk.get('/access-log?limit=1')).items).toMatchObject([
      { userName: 'Maya Castellan', unitNumber: '4B', accessPointName: 'Lobby' }
    ])
  })

  test('a manager adds an elevator’s floors, and doing it again adds only new ones', async () => {
    const lift = { name: 'Lift B', lowestFloor: -1, highestFloor: 4, commonFloors: [-1] }
    expect((await desk.post('/access-points/elevator', lift)).items).toHaveLength(6)
    expect(names(await desk.post('/access-points/elevator', { ...lift, highestFloor: 5 }))).toEqual(
      ['Lift B to floor 5']
    )
    expect(names(await me.get('/access-points')).filter((name) => name.startsWith('Lift'))).toEqual(
      ['Lift B to floor -1', 'Lift B to floor 4']
    )
    expect(
      (await desk.send('POST', '/access-points/elevator', { ...lift, highestFloor: -2 })).status
    ).toBe(422)
    expect(
      (await (await server.as('porter')).send('POST', '/access-points/elevator', lift)).status
    ).toBe(403)
  })

  test('a door needs a name of its own, and a floor unless it is common', async () => {
    const pool = await desk.post('/access-points', { name: 'Pool' })
    for (const [method, path] of [
      ['POST', '/access-points'],
      ['PUT', `/access-points/${pool.id}`]
    ]) {
      expect(await desk.send(method, path, { name: 'lobby' })).toMatchObject({
        status: 409,
        body: { field: 'name' }
      })
      expect(await desk.send(method, path, { name: 'Spa', common: false })).toMatchObject({
        status: 422,
        body: { field: 'floor' }
      })
    }
  })

  test('a retired door keeps its log and opens for nobody', async () => {
    const gate = await desk.find('/manage/access-points', 'Front gate')
    expect(gate.activeGrants).toBe(2)
    await desk.put(`/access-points/${gate.id}/active`, { active: false })
    expect(await tap('Front gate')).toEqual([403, 'not_allowed'])
    const [pass] = (await me.get('/passes')).items
    expect(pass.doorNames).toEqual(['Lobby', 'Elevator to floor 4'])
    server.clock.set(pass.from)
    expect(
      (await desk.post('/gate/scan', { code: pass.code, accessPointId: gate.id })).reason
    ).toBe('wrong_door')
  })
})

describe('with no controller', () => {
  const server = useTestServer({ ports: { doorController: undefined } })

  test('doors say that they are not connected', async () => {
    const me = await server.as('resident')
    const { items, connected } = await me.get('/access-points')
    expect(connected).toBe(false)
    expect((await me.send('POST', `/access-points/${items[0].id}/open`)).body.code).toBe(
      'not_connected'
    )
  })
})
