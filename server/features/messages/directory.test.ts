import { beforeAll, expect, test } from 'vitest'

import { useTestServer } from '@/server/testing'

import { canReach } from './service'

const server = useTestServer()
let maya, priya, noah

beforeAll(async () => {
  ;[maya, priya, noah] = await Promise.all(['resident', 'tenant', 'new'].map(server.as))
})

const names = async (who, query = '') =>
  (await who.get(`/directory${query}`)).items.map(({ name }) => name)
const reaches = (from, to) => server.inTransaction((ctx) => canReach(ctx, from.user.id, to.user.id))

test('the directory holds the name and unit of others who opted in, and nothing else', async () => {
  expect((await maya.get('/directory?search=7a')).items).toEqual([
    { id: priya.user.id, name: 'Priya Raman', unitNumber: '7A' }
  ])
  expect(await names(maya, '?search=RAMAN')).toEqual(['Priya Raman'])
  expect(await names(maya, '?search=%25')).toEqual([])
  expect(await names(maya)).not.toContain('Noah Whitfield')
  expect(await names(maya)).not.toContain('Maya Castellan')
  expect([await reaches(noah, maya), await reaches(maya, noah)]).toEqual([true, false])
})

test('its pages join up into the whole list', async () => {
  const first = await maya.get('/directory?limit=4')
  const rest = await names(maya, `?after=${encodeURIComponent(first.next)}`)
  expect([...first.items.map(({ name }) => name), ...rest]).toEqual(await names(maya))
})

test.each(['stranger', 'landlord'])('%s, who does not live here, cannot read it', async (name) => {
  expect((await (await server.as(name)).send('GET', '/directory')).status).toBe(403)
})

test('a block hides each from the other until it is lifted', async () => {
  await maya.put(`/blocks/${priya.user.id}`, { blocked: true })
  expect(await names(maya)).not.toContain('Priya Raman')
  expect(await names(priya)).not.toContain('Maya Castellan')
  expect(await reaches(priya, maya)).toBe(false)
  expect((await maya.get('/blocks')).items).toEqual([{ id: priya.user.id, name: 'Priya Raman' }])

  await priya.put(`/blocks/${maya.user.id}`, { blocked: false })
  expect(await reaches(priya, maya)).toBe(false)
  await maya.put(`/blocks/${priya.user.id}`, { blocked: false })
  expect(await reaches(priya, maya)).toBe(true)
})

test('nobody blocks themselves, the desk or a person who does not exist', async () => {
  const block = async (id) => (await maya.send('PUT', `/blocks/${id}`, { blocked: true })).status
  expect(await block(maya.user.id)).toBe(422)
  expect(await block((await server.as('desk')).user.id)).toBe(422)
  expect(await block(crypto.randomUUID())).toBe(404)
})
