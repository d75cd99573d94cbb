import { eq } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'

import { householdEntries } from '@/db/schema/people'
import { runHook } from '@/server/core/feature'
import { ny, START, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })
let me, member, desk, stranger, car

beforeEach(async () => {
  ;[me, member, desk, stranger] = await Promise.all(
    ['resident', 'member', 'desk', 'tenant'].map(server.as)
  )
  car = { vehicleEntryId: (await me.get('/valet')).vehicles[0].id, pickupPoint: 'Front entrance' }
})

const call = (who = me, extra = {}) => who.send('POST', '/valet-requests', { ...car, ...extra })
const move = (id, status, reason?) =>
  desk.send('POST', `/queue/valet/${id}/status`, { status, reason })
const jobs = async () => (await desk.get('/queue?kind=valet')).items
const onHome = async () => (await me.get('/home')).items.filter(({ kind }) => kind === 'valet')

test('a called car is a job for the valet, and is followed live until it is picked up', async () => {
  expect(await me.get('/valet')).toMatchObject({
    vehicles: [{ name: 'Blue Volvo', called: false }],
    pickupPoints: ['Front entrance', 'Garage exit']
  })
  const socket = await me.socket()
  const { id } = (await call()).body
  expect(await jobs()).toMatchObject([
    { id, title: 'Valet: Blue Volvo', detail: 'KLM 4821 · Front entrance', due: START }
  ])
  expect((await me.send('POST', `/valet-requests/${id}/close`)).status).toBe(409)

  await move(id, 'retrieving')
  server.clock.advance(6)
  await move(id, 'ready')

  for (const status of ['requested', 'retrieving', 'ready'])
    expect(await socket.next('valet.status')).toMatchObject({ id, status })
  expect(await onHome()).toMatchObject([{ status: 'ready', readyAt: ny('01-06 08:06') }])
  expect((await me.get('/notifications')).items[0]).toMatchObject({
    title: 'Your car is ready',
    link: `/diary/valet/${id}`
  })
  await me.post(`/valet-requests/${id}/close`)
  expect([await onHome(), await jobs()]).toEqual([[], []])
})

test('a vehicle has one open request, however many people call it at once', async () => {
  const answers = await Promise.all([me, member, me, member].map((who) => call(who)))
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409])
  expect((await member.get('/valet')).vehicles).toMatchObject([{ called: true }])
})

test('cancelling frees the vehicle, and tells the valet who is already fetching it', async () => {
  const { id } = (await call()).body
  await move(id, 'retrieving')
  await me.post(`/valet-requests/${id}/cancel`)
  expect((await desk.get('/notifications')).items).toMatchObject([
    { title: 'Blue Volvo is no longer needed' }
  ])
  expect((await call(member, { at: ny('01-07 09:00') })).body).toMatchObject({
    start: ny('01-07 09:00')
  })
})

test('staff cancel only with a reason, which stays on Home', async () => {
  const { id } = (await call()).body
  expect((await move(id, 'cancelled')).status).toBe(422)
  await move(id, 'cancelled', 'Flat tyre')
  expect(await onHome()).toMatchObject([{ change: { type: 'cancelled', reason: 'Flat tyre' } }])
})

test('bad times and other households are refused', async () => {
  for (const at of [ny('01-06 07:59'), ny('02-06 08:00')])
    expect(await call(me, { at })).toMatchObject({ status: 422, body: { field: 'at' } })
  expect((await call(me, { pickupPoint: ' ' })).status).toBe(400)
  expect((await call(stranger)).status).toBe(404)
  const { id } = (await call()).body
  for (const [method, path] of [
    ['GET', ''],
    ['POST', '/cancel'],
    ['POST', '/close']
  ])
    expect((await stranger.send(method, `/valet-requests/${id}${path}`)).status).toBe(404)
})

test('leaving, or deleting the vehicle, cancels the request; deleting the account erases it', async () => {
  const theirs = (await call(member)).body
  await server.inTransaction((ctx) => runHook(ctx, 'userLeft', member.user))
  const mine = (await call()).body
  await server.inTransaction(async (ctx) => {
    await runHook(ctx, 'entryDeleted', { id: car.vehicleEntryId })
    await ctx.db.delete(householdEntries).where(eq(householdEntries.id, car.vehicleEntryId))
    await runHook(ctx, 'userErased', member.user)
  })
  expect(await me.get(`/valet-requests/${mine.id}`)).toMatchObject({
    status: 'cancelled',
    vehicleEntryId: null,
    vehicleName: 'Blue Volvo'
  })
  expect((await desk.send('GET', `/valet-requests/${theirs.id}`)).status).toBe(404)
})
