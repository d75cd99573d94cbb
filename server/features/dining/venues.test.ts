import { expect, test } from 'vitest'

import { useTestServer } from '@/server/testing'
import { amountsBilled, orderFor } from '@/server/testing/dining'

const server = useTestServer({ fresh: true })

const deli = { name: 'Deli', description: '', openHour: 6, closeHour: 24, deliveryFee: 100 }
const bagel = { name: 'Bagel', description: '', section: 'Bread', price: 400, contains: ['gluten'] }

test('a manager opens a venue, and a later price leaves earlier orders as they were', async () => {
  const [desk, me] = await Promise.all(['desk', 'new'].map(server.as))
  const socket = await me.socket()
  const venue = await desk.post('/manage/venues', deli)
  const dish = await desk.post(`/manage/venues/${venue.id}/dishes`, bagel)
  await socket.next('catalog.changed')
  const { id } = await me.post('/orders', await orderFor(me, 'Bagel', { mode: 'delivery' }, 'Deli'))

  await desk.put(`/manage/venues/${venue.id}`, { ...deli, deliveryFee: 900 })
  expect(
    await desk.patch(`/manage/dishes/${dish.id}`, { price: 500, active: false })
  ).toMatchObject({ ...bagel, price: 500 })

  expect(await me.get(`/orders/${id}`)).toMatchObject({
    total: 500,
    lines: [{ name: 'Bagel', price: 400 }]
  })
  expect(await me.get(`/venues/${venue.id}`)).toMatchObject({ deliveryFee: 900, dishes: [] })
  expect((await desk.get(`/manage/venues/${venue.id}/dishes`)).items).toMatchObject([
    { active: false }
  ])
  expect(
    (await desk.get(`/manage/venues/${venue.id}/orders?itemId=${dish.id}`)).items
  ).toMatchObject([{ id }])
  expect((await desk.get(`/manage/venues/${venue.id}/orders?itemId=${id}`)).items).toEqual([])
})

test('retiring a venue refunds what is unstarted, and keeps the rest and the history', async () => {
  const [desk, me] = await Promise.all(['desk', 'new'].map(server.as))
  const body = await orderFor(me)
  const [waiting, cooking] = [await me.post('/orders', body), await me.post('/orders', body)]
  await desk.post(`/queue/order/${cooking.id}/status`, { status: 'preparing' })

  await desk.post(`/manage/venues/${body.venueId}/active`, { active: false })

  expect(await me.get(`/orders/${waiting.id}`)).toMatchObject({
    status: 'cancelled',
    change: { reason: 'Lobby Café no longer takes orders.' }
  })
  expect((await me.get(`/orders/${cooking.id}`)).status).toBe('preparing')
  expect(await amountsBilled(server, me)).toEqual([1200, 1200, -1200])
  expect(await me.find('/venues', 'Lobby Café')).toBeUndefined()
  expect((await me.send('POST', '/orders', body)).status).toBe(422)

  await desk.post(`/manage/venues/${body.venueId}/active`, { active: true })
  expect((await me.send('POST', '/orders', body)).status).toBe(201)
})

test('only a manager changes the catalog, and only to something valid', async () => {
  const [desk, porter, me] = await Promise.all(['desk', 'porter', 'new'].map(server.as))
  for (const who of [porter, me])
    expect((await who.send('POST', '/manage/venues', deli)).status).toBe(403)
  expect(await desk.send('POST', '/manage/venues', { ...deli, closeHour: 6 })).toMatchObject({
    status: 400,
    body: { field: 'closeHour' }
  })
  const { id } = await desk.post('/manage/venues', deli)
  for (const change of [
    { price: -1 },
    { price: 1.5 },
    { price: 1e9 },
    { contains: ['kryptonite'] },
    { name: ' ' }
  ])
    expect(
      (await desk.send('POST', `/manage/venues/${id}/dishes`, { ...bagel, ...change })).status
    ).toBe(400)
  expect((await desk.send('POST', `/manage/venues/${me.user.id}/dishes`, bagel)).status).toBe(404)
})
