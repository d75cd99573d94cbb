import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'

import { rangeFrom } from '@/domain/rules/slots'
import { addMinutes } from '@/domain/rules/time'

import { ny, postgresUrl } from './testing'
import { startProcess } from './testing/process'
import { scratchStorage } from './testing/storage'

const tally = (answers) =>
  answers.reduce((counts, key) => ({ ...counts, [key]: (counts[key] ?? 0) + 1 }), {})
const times = (count, send) => Promise.all(Array.from({ length: count }, (_, index) => send(index)))

describe.runIf(postgresUrl)('two processes on one PostgreSQL', () => {
  let storage, servers, people
  const via = (index, person = people[index % people.length]) =>
    servers[index % 2].holding(person.accessToken)

  beforeAll(async () => {
    // Empty, so that both race to migrate and seed it.
    storage = await scratchStorage()
    servers = await times(2, () => startProcess(storage))
    people = await Promise.all(
      ['resident', 'member', 'tenant', 'new', 'unit2a'].map(servers[0].signIn)
    )
  })
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()))
    await storage.remove()
  })

  test('200 simultaneous confirms for the last seat give one winner', async () => {
    const { id: amenityId } = await via(0).find('/amenities', 'Private cinema')
    const showing = { amenityId, start: ny('01-12 19:00'), end: ny('01-12 21:00'), confirm: true }
    await via(0).post('/reservations', { ...showing, seats: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] })

    const answers = await times(200, (index) =>
      via(index).send('POST', '/reservations', { ...showing, seats: [12] })
    )

    expect(tally(answers.map(({ status, body }) => body.message ?? status))).toEqual({
      201: 1,
      'Seat taken': 199
    })
  })

  test('50 racing for one room, with overlapping ranges, give one winner', async () => {
    const { id: amenityId } = await via(0).find('/amenities', 'Meeting room')
    const answers = await times(50, (index) =>
      via(index).send('POST', '/reservations', {
        amenityId,
        start: ny(index % 3 ? '01-12 10:00' : '01-12 10:30'),
        end: ny('01-12 11:00'),
        confirm: true
      })
    )
    expect(tally(answers.map(({ status }) => status))).toEqual({ 201: 1, 409: 49 })
  })

  test('a parcel logged on one process reaches a socket on the other', async () => {
    const socket = await via(1, people[3]).socket()
    const parcel = await via(0, await servers[0].signIn('desk')).post('/parcels', {
      unitId: people[3].user.unitId,
      carrier: 'DHL'
    })
    expect((await socket.next('parcel.updated')).id).toBe(parcel.id)
    socket.raw.close()
  })

  test('a grid that one process remembers shows a booking made on the other', async () => {
    const { id: amenityId } = await via(0).find('/amenities', 'Game room')
    const firstSlot = async () =>
      (await via(1).get(`/amenities/${amenityId}/slots?date=2027-01-12`)).items[0]
    const { start, end } = await firstSlot()
    await via(0).post('/reservations', { amenityId, start, end, confirm: true })
    expect((await firstSlot()).free).toBe(false)
  })

  test('no booking made during a move-out outlives it', async () => {
    const leaver = await servers[0].signIn('unit9a')
    const desk = via(0, await servers[0].signIn('desk'))
    const { id: amenityId } = await desk.find('/amenities', 'Game room')
    const book = (index) =>
      via(index, leaver).send('POST', '/reservations', {
        amenityId,
        ...rangeFrom(addMinutes(ny('02-01 10:00'), index * 1440), 60),
        confirm: true
      })
    const bookings = Array.from({ length: 30 }, (_, index) => book(index))
    await bookings[0]
    await vi.waitUntil(
      async () =>
        (await desk.send('POST', `/households/${leaver.user.householdId}/move-out`)).status === 200,
      { timeout: 60_000 }
    )

    const made = (await Promise.all(bookings)).filter(({ status }) => status === 201)
    const after = await Promise.all(made.map(({ body }) => desk.get(`/reservations/${body.id}`)))
    expect(tally(after.map(({ status }) => status))).toEqual({ cancelled: made.length })
  })

  test('of 50 parallel wrong codes, exactly 5 are compared', async () => {
    const target = 'guessed@example.com'
    const code = (await servers[0].requestCode(target)) === '000000' ? '111111' : '000000'
    const answers = await times(50, (index) =>
      servers[index % 2].anonymous.send('POST', '/auth/verify', { target, code })
    )
    // Only a guess that was compared is blamed on the field.
    expect(tally(answers.map(({ status, body }) => `${status} ${body.field}`))).toEqual({
      '400 code': 4,
      '423 code': 1,
      '423 undefined': 45
    })
  })
})
