import { beforeEach, expect, test } from 'vitest'

import { runHook } from '@/server/core/feature'
import { ny, useTestServer } from '@/server/testing'
import { amountsBilled, orderFor, ticketOf } from '@/server/testing/dining'

const server = useTestServer({ fresh: true })
let me, desk, tenant

beforeEach(async () => {
  ;[me, desk, tenant] = await Promise.all(['new', 'desk', 'tenant'].map(server.as))
})

const place = async (...options) => me.post('/orders', await orderFor(me, ...options))
const move = ({ id }, status, reason?) =>
  desk.send('POST', `/queue/order/${id}/status`, { status, reason })
const onHome = async (who) => (await who.get('/home')).items.filter(({ kind }) => kind === 'order')
const dishesFor = async (who) =>
  (await who.get('/home')).recommendations.filter(({ refType }) => refType === 'dish')

test('an order is priced by the server, billed once, and followed live to the door', async () => {
  const socket = await me.socket()
  const body = await orderFor(me, 'Avocado toast', { mode: 'delivery', notes: 'No radish' })
  body.lines[0] = { ...body.lines[0], qty: 2, price: 1 }
  const send = () => me.send('POST', '/orders', body, { 'idempotency-key': 'once' })
  const [{ body: order }, repeat] = [await send(), await send()]

  expect(repeat.body.id).toBe(order.id)
  expect(order).toMatchObject({
    title: 'Breakfast delivery',
    total: 2600,
    forTime: ny('01-06 08:20'),
    payment: 'unit_charge'
  })
  expect(await amountsBilled(server, me)).toEqual([2600])
  expect(await ticketOf(desk, order)).toMatchObject({
    title: 'Lobby Café: Breakfast delivery',
    detail: '2 × Avocado toast · No radish',
    unitNumber: '2C',
    nextStatuses: ['preparing', 'cancelled']
  })

  for (const status of ['preparing', 'ready', 'delivered']) await move(order, status)
  for (const status of ['placed', 'preparing', 'ready', 'delivered'])
    expect(await socket.next('order.status')).toMatchObject({ id: order.id, status })
  expect((await me.get('/notifications')).items.map(({ title }) => title)).toContain(
    'Your order is on its way'
  )
  expect(await ticketOf(desk, order)).toBeUndefined()
  expect(await onHome(me)).toMatchObject([{ status: 'delivered', open: false }])
  server.clock.set(ny('01-07 00:00'))
  expect(await onHome(me)).toEqual([])
  expect((await me.get('/orders')).items).toMatchObject([{ id: order.id }])
})

test('a clash with the diet is refused by name until it is confirmed', async () => {
  const body = await orderFor(tenant, 'Grilled cheese')
  expect(await tenant.send('POST', '/orders', body)).toMatchObject({
    status: 422,
    body: { code: 'diet_clash', message: expect.stringContaining('dairy') }
  })
  body.lines[0].despiteDiet = true
  expect((await tenant.send('POST', '/orders', body)).status).toBe(201)
})

test('a member is refused "Charge to unit", both at first and for an unpaid order', async () => {
  const member = await server.as('member')
  expect(await member.get('/payment-options')).toEqual({ card: 'test', unit: false })
  expect((await member.send('POST', '/orders', await orderFor(member))).status).toBe(403)
  const { id } = await member.post(
    '/orders',
    await orderFor(member, undefined, { payWith: 'card' })
  )
  expect((await member.send('POST', `/orders/${id}/charge-to-unit`)).status).toBe(403)
  expect(await amountsBilled(server, member)).toEqual([])
})

test('a resident can cancel with a refund until the kitchen starts', async () => {
  const [first, second] = [await place(), await place()]
  await me.post(`/orders/${first.id}/cancel`)
  await me.post(`/orders/${first.id}/cancel`)
  await move(second, 'preparing')

  expect(await me.send('POST', `/orders/${second.id}/cancel`)).toMatchObject({
    status: 409,
    body: { message: 'This order is being prepared, so it cannot be cancelled.' }
  })
  expect(await amountsBilled(server, me)).toEqual([1200, 1200, -1200])
  expect(await ticketOf(desk, first)).toBeUndefined()
})

test('staff cancel only with a reason, which stays on Home', async () => {
  const order = await place()
  await move(order, 'preparing')
  expect((await move(order, 'cancelled')).status).toBe(422)
  await move(order, 'cancelled', 'The oven broke')
  expect(await onHome(me)).toMatchObject([
    { status: 'cancelled', change: { reason: 'The oven broke' } }
  ])
  expect(await amountsBilled(server, me)).toEqual([1200, -1200])
})

test('bad orders are refused with their cause, and leave nothing behind', async () => {
  const good = await orderFor(me)
  const [line] = good.lines
  const elsewhere = await orderFor(me, 'Shrimp gyoza', { forTime: ny('01-06 13:00') }, 'Miso Bar')
  for (const [change, status, message] of [
    [{ lines: [] }, 400, 'at least one dish'],
    [{ lines: [line, line] }, 400, 'listed twice'],
    [{ lines: [{ ...line, qty: 21 }] }, 400, 'at most 20'],
    [{ lines: elsewhere.lines }, 404, 'dish'],
    [{ venueId: line.itemId }, 404, 'venue'],
    [elsewhere, 409, 'Shrimp gyoza is sold out'],
    [{ forTime: ny('01-06 18:00') }, 422, 'serves from 7:00\u00a0AM to 6:00\u00a0PM'],
    [{ forTime: ny('01-14 09:00') }, 422, '7 days ahead'],
    [{ expectedTotal: 1100 }, 409, 'now $12.00']
  ])
    expect(await me.send('POST', '/orders', { ...good, ...change })).toMatchObject({
      status,
      body: { message: expect.stringContaining(message) }
    })
  expect((await me.get('/orders')).items).toEqual([])
})

test('nobody else can see or touch an order', async () => {
  const { id } = await place(undefined, { payWith: 'card' })
  for (const path of ['', '/payment-page?returnTo=web'])
    expect((await tenant.send('GET', `/orders/${id}${path}`)).status).toBe(404)
  for (const action of ['pay', 'charge-to-unit', 'cancel'])
    expect(
      (await tenant.send('POST', `/orders/${id}/${action}`, { token: 'test_approve' })).status
    ).toBe(404)
})

test('leaving cancels unstarted orders, and deletion erases the notes', async () => {
  const { id } = await place(undefined, { notes: 'Knock twice' })
  await server.inTransaction(async (ctx) => {
    await runHook(ctx, 'userLeft', me.user)
    await runHook(ctx, 'userErased', me.user)
  })
  expect(await desk.get(`/orders/${id}`)).toMatchObject({ status: 'cancelled', notes: '' })
  expect(await amountsBilled(server, me)).toEqual([1200, -1200])
})

test('a dish is recommended from history, but not while ordered, sold out or retired', async () => {
  const titles = async () => (await dishesFor(tenant)).map(({ title }) => title)
  // The tenant's other habits rank higher.
  for (const { refType, refId } of (await tenant.get('/home')).recommendations)
    await tenant.put(`/recommendations/${refType}/${refId}`, { dismissed: refType !== 'dish' })
  const [udon] = await dishesFor(tenant)
  expect(udon).toMatchObject({ title: 'Mushroom udon', basis: 'history', price: 1600 })

  const body = await orderFor(tenant, udon.title, { forTime: ny('01-06 19:00') }, 'Miso Bar')
  const { id } = await tenant.post('/orders', body)
  expect(await titles()).not.toContain(udon.title)
  await tenant.post(`/orders/${id}/cancel`)
  await desk.patch(`/manage/dishes/${udon.refId}`, { available: false })
  expect(await titles()).not.toContain(udon.title)
  await desk.patch(`/manage/dishes/${udon.refId}`, { available: true })
  expect(await titles()).toContain(udon.title)
  await desk.patch(`/manage/dishes/${udon.refId}`, { contains: ['egg'] })
  expect(await titles()).not.toContain(udon.title)
  await desk.patch(`/manage/dishes/${udon.refId}`, { contains: [] })
  await desk.post(`/manage/venues/${body.venueId}/active`, { active: false })
  expect(await titles()).not.toContain(udon.title)
})

test('the demo resident has dinner coming, and dishes do not crowd their recommendations', async () => {
  const resident = await server.as('resident')
  expect(await onHome(resident)).toMatchObject([
    { title: 'Dinner delivery', venueName: 'Terrace Grill', start: ny('01-06 20:15'), total: 4250 }
  ])
  const { recommendations } = await resident.get('/home')
  expect(recommendations.slice(0, 2).map(({ title }) => title)).toEqual([
    'Game room',
    'Dog grooming'
  ])
  expect(await dishesFor(me)).toEqual([])
})
