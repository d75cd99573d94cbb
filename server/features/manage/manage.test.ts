import { parse } from 'csv-parse/sync'
import { beforeAll, describe, expect, test } from 'vitest'

import { SOCKET_UNAUTHENTICATED } from '@/domain/contracts/events'
import { manageContract } from '@/domain/contracts/manage'
import { chargeHousehold } from '@/server/features/people/service'
import { ny, postgresUrl, useTestServer } from '@/server/testing'

const server = useTestServer()
let desk

beforeAll(async () => {
  desk = await server.as('desk')
})

test('every route is closed to residents and to staff who do not manage', async () => {
  for (const who of [await server.as('resident'), await server.as('porter')]) {
    for (const route of Object.keys(manageContract)) {
      const [method, path] = route.replace(/:\w+/g, desk.user.id).split(' ')
      expect([route, (await who.send(method, path)).status]).toEqual([route, 403])
    }
  }
})

describe('units', () => {
  test('an empty unit can be retired and brought back, and keeps its number meanwhile', async () => {
    const { id } = await desk.post('/units', { number: 'PH1', floor: 10 })
    await desk.post(`/units/${id}/retire`)
    expect(await desk.find('/units', 'PH1')).toBeUndefined()
    expect(await desk.find('/retired-units', 'PH1')).toBeDefined()
    expect(await desk.send('POST', '/units', { number: ' ph1', floor: 1 })).toMatchObject({
      status: 409,
      body: { field: 'number' }
    })
    await desk.post(`/units/${id}/restore`)
    expect(await desk.find('/units', 'PH1')).toMatchObject({ floor: 10 })
  })

  test('an occupied unit can be renumbered, which its people hear of, but not retired', async () => {
    const tenant = await server.as('tenant')
    const path = `/units/${tenant.user.unitId}`
    const socket = await tenant.socket()
    expect((await desk.send('POST', `${path}/retire`)).status).toBe(409)
    expect((await desk.send('PUT', path, { number: '4B', floor: 7 })).status).toBe(409)
    await desk.put(path, { number: '0701', floor: 7 })
    await socket.next('account.changed')
    expect(await desk.get(path)).toMatchObject({
      number: '0701',
      households: [
        { livesElsewhere: false, people: [{ name: 'Priya Raman', role: 'tenant' }] },
        { livesElsewhere: true, people: [{ name: 'Walter Ames' }] }
      ]
    })
  })
})

describe('staff', () => {
  const hire = async (name, canManage = false) => {
    await desk.post('/staff', { name, contact: ` ${name.toUpperCase()}@example.com`, canManage })
    return server.as(name)
  }

  test('the manage switch holds at once, and removal ends sessions and assignments', async () => {
    const ana = await hire('ana')
    const socket = await ana.socket()
    const [task] = (await ana.get('/queue')).items
    await ana.post(`/queue/${task.kind}/${task.id}/assign`, { assigneeId: ana.user.id })
    expect((await ana.send('GET', '/staff')).status).toBe(403)
    await desk.patch(`/staff/${ana.user.id}`, { canManage: true })
    expect(await ana.find('/staff', 'ana')).toBeDefined()

    await desk.delete(`/staff/${ana.user.id}`)

    expect(await socket.closed).toBe(SOCKET_UNAUTHENTICATED)
    expect((await ana.send('GET', '/queue')).status).toBe(401)
    expect((await desk.get('/queue')).items[0]).toMatchObject({ id: task.id, assigneeId: null })
    expect((await hire('ana')).user).toMatchObject({
      id: ana.user.id,
      status: 'active',
      permissions: []
    })
  })

  test('nobody changes their own access, and no account in use is taken over', async () => {
    const resident = await server.as('resident')
    for (const [id, status] of [
      [desk.user.id, 422],
      [resident.user.id, 404]
    ]) {
      expect((await desk.send('PATCH', `/staff/${id}`, { canManage: false })).status).toBe(status)
      expect((await desk.send('DELETE', `/staff/${id}`)).status).toBe(status)
    }
    for (const [contact, status] of [
      ['(202) 555-0141', 409],
      ['desk@example.com', 409],
      ['nonsense', 400]
    ])
      expect(await desk.send('POST', '/staff', { name: 'X', contact })).toMatchObject({
        status,
        body: { field: 'contact' }
      })
  })

  test.runIf(postgresUrl)('of two managers who remove each other at once, one stays', async () => {
    const [bo, cy] = [await hire('bo', true), await hire('cy', true)]
    await Promise.all([bo.token(), cy.token()])
    const answers = await Promise.all([
      bo.send('DELETE', `/staff/${cy.user.id}`),
      cy.send('DELETE', `/staff/${bo.user.id}`)
    ])
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1)
  })
})

describe('charges', () => {
  test('the export covers whole building days, and no text in it is a formula', async () => {
    const { householdId, id: userId } = (await server.as('new')).user
    const charged = [
      ['02-28 23:59', 'Too early', 1],
      ['03-01 00:00', '=SUM(A1), "Café"', 1250],
      ['03-31 23:59', 'Wash;+1', -5],
      ['04-01 00:00', 'Too late', 1]
    ]
    for (const [time, description, amount] of charged) {
      server.clock.set(ny(time))
      await server.inTransaction((ctx) =>
        chargeHousehold(ctx, { householdId, userId, description, amount, reference: time })
      )
    }
    expect(
      parse(await desk.get('/charges.csv?from=2027-03-01&to=2027-03-31'), { columns: true })
    ).toMatchObject([
      {
        Date: '2027-03-01',
        Unit: '2C',
        Person: 'Noah Whitfield',
        Description: `'=SUM(A1), "Café"`,
        Amount: '12.50',
        Currency: 'USD'
      },
      { Date: '2027-03-31', Description: "Wash;'+1", Amount: '-0.05' }
    ])
  })

  test.each([
    'from=2027-03-02&to=2027-03-01',
    'from=2025-01-01&to=2027-01-01',
    'from=x&to=2027-02-30',
    ''
  ])('the period "%s" is refused', async (query) => {
    expect((await desk.send('GET', `/charges.csv?${query}`)).status).toBe(400)
  })
})
