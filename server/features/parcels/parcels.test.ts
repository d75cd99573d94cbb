import { beforeEach, expect, test } from 'vitest'

import { ny, useTestServer } from '@/server/testing'

const PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=='

const server = useTestServer({ fresh: true })
let me, desk, stranger

beforeEach(async () => {
  ;[me, desk, stranger] = await Promise.all(['new', 'desk', 'tenant'].map(server.as))
})

const log = (extra = {}) =>
  desk.post('/parcels', { unitId: me.user.unitId, carrier: 'UPS', ...extra })
const onHome = async (who) =>
  (await who.get('/home')).items.filter((item) => item.kind === 'parcel')

test('a logged parcel reaches the household’s socket and list, and nobody else’s', async () => {
  const [mine, theirs] = [await me.socket(), await stranger.socket()]
  const parcel = await log()

  expect(await mine.next('parcel.updated')).toMatchObject({ id: parcel.id, status: 'at_desk' })
  expect(await mine.next('notification.new')).toMatchObject({ link: `/diary/parcel/${parcel.id}` })
  expect((await me.get('/parcels')).items).toMatchObject([{ id: parcel.id, direction: 'arrived' }])

  const own = await log({ unitId: stranger.user.unitId })
  expect((await theirs.next('parcel.updated')).id).toBe(own.id)
})

test('an expected parcel that comes a day early stays one row, with its instruction', async () => {
  const expected = await me.post('/parcels/expected', {
    carrier: 'UPS',
    expectedOn: '2027-01-08',
    handling: 'fridge',
    instructions: 'refrigerate'
  })
  server.clock.set(ny('01-07 10:00'))
  const offered = await desk.get(`/desk/parcels?status=expected&unitId=${me.user.unitId}`)
  expect(offered.items).toMatchObject([{ id: expected.id, instructions: 'refrigerate' }])

  await log({ expectedId: expected.id })

  expect((await me.get('/parcels?direction=arrived')).items).toMatchObject([
    {
      id: expected.id,
      instructions: 'refrigerate',
      handlingStatus: 'requested',
      arrivedAt: ny('01-07 10:00')
    }
  ])
  expect((await me.get('/parcels?direction=expected')).items).toEqual([])
})

test('of three parcels two are collected: Home shows one, and the two record who and when', async () => {
  const parcels = [await log(), await log(), await log()]
  server.clock.set(ny('01-06 18:00'))
  const released = await desk.post('/parcels/release', {
    ids: [parcels[0].id, parcels[1].id],
    collectedBy: 'Theo'
  })

  const record = { status: 'collected', collectedBy: 'Theo', collectedAt: ny('01-06 18:00') }
  expect(released.items).toMatchObject([record, record])
  expect(await onHome(me)).toMatchObject([{ id: parcels[2].id }])
  expect(
    (
      await desk.send('POST', '/parcels/release', {
        ids: parcels.map(({ id }) => id),
        collectedBy: 'Sam'
      })
    ).status
  ).toBe(409)
  expect(await onHome(me)).toHaveLength(1)
})

test('a handling request is a task until the desk has done it', async () => {
  const { id } = await log()
  await me.post('/parcels/handling', { ids: [id], handling: 'deliver' })
  const task = (await desk.get('/queue?kind=parcel')).items.find((each) => each.id === id)
  expect(task).toMatchObject({ title: 'Deliver to door: UPS parcel', unitNumber: '2C' })

  await desk.post(`/queue/parcel/${id}/status`, { status: 'done' })

  expect(await me.get(`/diary/parcel/${id}`)).toMatchObject({
    status: 'delivered',
    handlingStatus: 'done'
  })
  expect(await onHome(me)).toEqual([])
})

test('a corrected unit takes the parcel, its photo and its notice from the wrong household', async () => {
  const { id, photoUrl } = await log({ photo: PNG })
  expect((await me.send('GET', photoUrl)).headers.get('content-type')).toBe('image/png')
  expect((await stranger.send('GET', photoUrl)).status).toBe(404)
  expect(
    (await stranger.send('POST', '/parcels/handling', { ids: [id], handling: 'hold' })).status
  ).toBe(404)

  await desk.post(`/parcels/${id}/unit`, { unitId: stranger.user.unitId })

  expect((await me.send('GET', photoUrl)).status).toBe(404)
  expect((await me.get('/notifications')).items).toEqual([])
  expect(await onHome(stranger)).toMatchObject([{ id }])
})

test('a photo that is not a picture is refused, and logs nothing', async () => {
  const answer = await desk.send('POST', '/parcels', {
    unitId: me.user.unitId,
    carrier: 'UPS',
    photo: btoa('<svg/>')
  })
  expect(answer).toMatchObject({ status: 400, body: { field: 'photo' } })
  expect(await onHome(me)).toEqual([])
})

test('pages neither skip nor repeat parcels that arrived at the same moment', async () => {
  for (let count = 0; count < 5; count++) await log()
  const first = await me.get('/parcels?limit=3')
  const second = await me.get(`/parcels?limit=3&after=${encodeURIComponent(first.next)}`)
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(5)
  expect(second.next).toBeUndefined()
})
