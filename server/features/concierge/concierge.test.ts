import { beforeEach, expect, test } from 'vitest'

import { runHook } from '@/server/core/feature'
import { ny, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })
const dinner = { title: 'Table for four', date: '2027-01-08', time: '19:30', notes: 'By a window' }
let me, desk, asked

beforeEach(async () => {
  ;[me, desk] = await Promise.all(['new', 'desk'].map(server.as))
  asked = await me.post('/concierge-requests', dinner)
})

const onHome = async () => (await me.get('/home')).items
const inQueue = async () => (await desk.get('/queue?kind=concierge')).items
const lastMessage = async () =>
  (await desk.get(`/conversations/${me.user.id}/messages`)).items[0].body
const setStatus = (body) => desk.send('POST', `/queue/concierge/${asked.id}/status`, body)
const cancel = (who) => who.send('POST', `/concierge-requests/${asked.id}/cancel`)

test('a request shows on Home, in the queue and in the desk’s thread', async () => {
  expect(await onHome()).toMatchObject([
    { kind: 'concierge', status: 'requested', start: ny('01-08 19:30') }
  ])
  expect(await inQueue()).toMatchObject([{ id: asked.id, unitNumber: '2C', detail: 'By a window' }])
  expect(await lastMessage()).toBe(
    'Please book: Table for four, Fri 8 Jan, 7:30\u00a0PM\nBy a window'
  )
})

test('once confirmed it leaves the queue at its time, and Home at the end of its day', async () => {
  await setStatus({ status: 'confirmed' })
  expect((await me.get('/notifications')).items).toMatchObject([
    { link: `/diary/concierge/${asked.id}` }
  ])
  server.clock.set(ny('01-08 20:00'))
  expect(await inQueue()).toEqual([])
  expect(await onHome()).toMatchObject([{ status: 'confirmed', open: false }])
  expect((await cancel(me)).status).toBe(409)
  server.clock.set(ny('01-09 00:00'))
  expect(await onHome()).toEqual([])
})

test('only its owner cancels it, and the desk is told', async () => {
  expect((await cancel(await server.as('tenant'))).status).toBe(404)
  expect((await cancel(me)).body.status).toBe('cancelled')
  expect([await onHome(), await inQueue()]).toEqual([[], []])
  expect(await lastMessage()).toMatch(/^Please cancel: Table for four/)
})

test('staff cancel with a reason, which stays on Home', async () => {
  expect((await setStatus({ status: 'cancelled' })).status).toBe(422)
  await setStatus({ status: 'cancelled', reason: 'Fully booked' })
  expect(await onHome()).toMatchObject([{ change: { type: 'cancelled', reason: 'Fully booked' } }])
})

test('a time that has passed, is too far off or is not a time is refused', async () => {
  const refusal = async (change) =>
    (await me.send('POST', '/concierge-requests', { ...dinner, ...change })).body
  expect(await refusal({ date: '2027-01-06', time: '07:00' })).toMatchObject({
    code: 'rule_broken',
    field: 'time'
  })
  expect(await refusal({ date: '2030-01-01' })).toMatchObject({
    code: 'rule_broken',
    field: 'date'
  })
  for (const time of ['25:00', '19:30:10'])
    expect(await refusal({ time })).toMatchObject({ code: 'invalid_input' })
})

test('leaving the household cancels it', async () => {
  await server.inTransaction((ctx) => runHook(ctx, 'userLeft', me.user))
  expect(await inQueue()).toEqual([])
})
