import { beforeEach, expect, test, vi } from 'vitest'

import { ny, START, useTestServer } from '@/server/testing'
import { httpClient } from '@/server/testing/client'

const open = vi.fn(async () => 'opened')
const server = useTestServer({ fresh: true, ports: { doorController: { open } } })
let me, desk, door, device, deviceId, scanning

beforeEach(async () => {
  open.mockClear()
  ;[me, desk] = await Promise.all(['new', 'desk'].map(server.as))
  door = await me.find('/access-points', 'Front gate')
  const { accessToken, user } = await desk.post('/gate/pair', {
    name: 'Tablet',
    accessPointId: door.id
  })
  device = httpClient(server.origin, async () => accessToken)
  deviceId = user.id
  const { code } = await me.post('/passes', {
    guestName: 'Ada',
    from: START,
    to: ny('01-06 20:00'),
    accessPointIds: [door.id],
    singleEntry: true
  })
  scanning = { code, accessPointId: door.id }
})

test('a failed opening neither spends a single-entry pass nor alerts the host', async () => {
  open.mockRejectedValueOnce(new Error('Timed out')).mockResolvedValueOnce('refused')
  expect((await device.send('POST', '/gate/scan', scanning)).status).toBe(502)
  expect((await device.send('POST', '/gate/scan', scanning)).status).toBe(409)
  expect((await me.get('/notifications')).items).toEqual([])

  expect(await device.post('/gate/scan', scanning)).toEqual({ admitted: true })
  expect(await device.post('/gate/scan', scanning)).toEqual({ admitted: false, reason: 'used' })
  expect(open).toHaveBeenCalledTimes(3)
  expect((await me.get('/notifications')).items).toMatchObject([{ title: 'Ada has arrived' }])
})

test('parallel scans of a single-entry pass admit one', async () => {
  const verdicts = await Promise.all(
    Array.from({ length: 20 }, () => device.post('/gate/scan', scanning))
  )
  expect(verdicts.filter(({ admitted }) => admitted)).toHaveLength(1)
  expect(open).toHaveBeenCalledTimes(1)
})

test('the desk is told whose guest it is, and opens nothing', async () => {
  expect(await desk.post('/gate/scan', scanning)).toMatchObject({
    admitted: true,
    holder: { name: 'Ada', unitNumber: '2C' }
  })
  expect(open).not.toHaveBeenCalled()
  expect((await me.send('POST', '/gate/scan', scanning)).status).toBe(403)
})

test('a gate device can only scan, at its own door, until it is unpaired', async () => {
  const lobby = await me.find('/access-points', 'Lobby')
  expect(
    (await device.send('POST', '/gate/scan', { ...scanning, accessPointId: lobby.id })).status
  ).toBe(403)
  for (const path of ['/home', '/access-log', '/access-points', '/gate/devices'])
    expect((await device.send('GET', path)).status).toBe(403)
  expect(
    (
      await (
        await server.as('porter')
      ).send('POST', '/gate/pair', { name: 'Mine', accessPointId: door.id })
    ).status
  ).toBe(403)
  expect((await desk.send('DELETE', `/gate/devices/${me.user.id}`)).status).toBe(404)

  await desk.delete(`/gate/devices/${deviceId}`)
  expect((await device.send('POST', '/gate/scan', scanning)).status).toBe(401)
  expect((await desk.get('/gate/devices')).items).toEqual([])
})

test('scans are rate-limited', async () => {
  for (let count = 0; count < 30; count++)
    await device.post('/gate/scan', { ...scanning, code: 'MISTYPED' })
  expect((await device.send('POST', '/gate/scan', scanning)).status).toBe(429)
  server.clock.advance(1)
  expect((await device.post('/gate/scan', scanning)).admitted).toBe(true)
})
