import { createHmac } from 'node:crypto'

import { beforeEach, expect, test } from 'vitest'

import { openDatabase } from '@/db/open'
import { buildApp } from '@/server/app'
import { postgresUrl, useTestServer } from '@/server/testing'
import { httpClient } from '@/server/testing/client'

const turn = { urls: ['turn:turn.invalid:3478'], secret: 'shared' }
const server = useTestServer({ fresh: true, turn })
const offer = { type: 'offer', sdp: 'v=0' }
let maya, priya, noah, desk, porter

beforeEach(async () => {
  ;[maya, priya, noah, desk, porter] = await Promise.all(
    ['resident', 'tenant', 'new', 'desk', 'porter'].map(server.as)
  )
})

const ring = (from, peerId) => from.post('/calls', { peerId })
const act = async (who, { id }, action) => (await who.send('POST', `/calls/${id}/${action}`)).status
const signal = (socket, { id }, content) =>
  socket.raw.send(JSON.stringify({ type: 'call.signal', id, signal: content }))
const lines = async (who, peerId) => (await who.get(`/conversations/${peerId}/messages`)).items

test('an answered call passes signals between its two parties only, and leaves no line', async () => {
  const [caller, callee, outsider] = await Promise.all(
    [maya, priya, noah].map((who) => who.socket())
  )
  const call = await ring(maya, priya.user.id)
  expect(await callee.next('call.ringing')).toMatchObject({ id: call.id, name: 'Maya Castellan' })
  signal(caller, call, offer)
  expect((await caller.next('error')).message).toMatch(/not been answered/)
  for (const who of [noah, desk, maya]) expect(await act(who, call, 'accept')).toBe(404)

  await act(priya, call, 'accept')
  signal(outsider, call, { ...offer, sdp: 'not theirs' })
  expect((await outsider.next('error')).message).toBe('That call was not found.')
  signal(callee, call, offer)
  expect((await caller.next('call.signal')).signal).toEqual(offer)

  expect(await act(noah, call, 'end')).toBe(404)
  await act(maya, call, 'end')
  expect((await callee.next('call.ended')).ending).toBe('ended')
  expect(await lines(priya, maya.user.id)).toEqual([])
})

test('a call to the desk rings all staff, and the first to answer takes it', async () => {
  const sockets = [await desk.socket(), await porter.socket()]
  const call = await ring(noah, 'desk')
  for (const socket of sockets)
    expect((await socket.next('call.ringing')).name).toBe('Noah Whitfield · 2C')
  const statuses = await Promise.all([desk, porter].map((who) => act(who, call, 'accept')))
  expect([...statuses].sort()).toEqual([200, 409])
  for (const socket of sockets) await socket.next('call.answered')
  expect(await act(statuses[0] === 200 ? porter : desk, call, 'end')).toBe(404)
})

test('a call that is declined, given up or rings out leaves a missed call in the thread', async () => {
  const caller = await maya.socket()
  await act(priya, await ring(maya, priya.user.id), 'end')
  expect((await caller.next('call.ended')).ending).toBe('declined')
  await act(maya, await ring(maya, priya.user.id), 'end')
  const last = await ring(maya, priya.user.id)
  server.clock.advance(1)
  expect(await act(priya, last, 'accept')).toBe(404)
  await server.work()
  expect(await lines(priya, maya.user.id)).toMatchObject(
    Array(3).fill({ kind: 'missed_call', mine: false })
  )
})

test('nobody rings a person whom they could not message', async () => {
  const attempt = async (from, peerId) => (await from.send('POST', '/calls', { peerId })).status
  await maya.post(`/conversations/${priya.user.id}/messages`, { body: 'Hello' })
  await priya.put(`/blocks/${maya.user.id}`, { blocked: true })
  expect(await attempt(maya, priya.user.id)).toBe(422)
  expect(await attempt(maya, noah.user.id)).toBe(404)
  expect(await attempt(await server.as('stranger'), 'desk')).toBe(403)
})

test('bad signals are refused with their cause, and the largest allowed gets through', async () => {
  const [caller, callee] = [await noah.socket(), await desk.socket()]
  const call = await ring(noah, 'desk')
  await act(desk, call, 'accept')
  for (const other of ['null', '7', '[]', '{}']) caller.raw.send(other)
  signal(caller, { id: 'x' }, offer)
  signal(caller, call, { type: 'offer' })
  signal(caller, call, { ...offer, sdp: '€'.repeat(3000) })
  for (const cause of [/needs the call’s id/, /needs the call’s id/, /at most 7000 bytes/])
    expect((await caller.next('error')).message).toMatch(cause)
  const sdp = '\0\ud800' + 'a'.repeat(6850)
  signal(caller, call, { ...offer, sdp })
  expect((await callee.next('call.signal')).signal.sdp).toBe(sdp)
})

test('TURN credentials are signed with the shared secret and expire', async () => {
  const [{ urls, username, credential }] = (await ring(noah, 'desk')).iceServers
  expect(urls).toEqual(turn.urls)
  expect(parseInt(username) * 1000).toBe(Date.parse(server.clock.now()) + 4 * 3_600_000)
  expect(credential).toBe(createHmac('sha1', 'shared').update(username).digest('base64'))
})

test.runIf(postgresUrl)(
  'a call crosses two servers, and one without TURN names no ICE server',
  async () => {
    const database = await openDatabase(server.storage)
    const { app } = await buildApp({ database, ports: server.runtime.ports, logLevel: 'error' })
    try {
      const elsewhere = httpClient(await app.listen({ host: '127.0.0.1', port: 0 }), priya.token)
      const [caller, callee] = [await maya.socket(), await elsewhere.socket()]
      await ring(maya, priya.user.id)
      const call = await callee.next('call.ringing')
      expect((await elsewhere.post(`/calls/${call.id}/accept`)).iceServers).toEqual([])
      signal(callee, call, offer)
      expect((await caller.next('call.signal')).signal).toEqual(offer)
    } finally {
      await app.close()
      await database.close()
    }
  }
)
