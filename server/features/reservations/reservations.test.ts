import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, test } from 'vitest'

import { charges } from '@/db/schema/people'
import { ny, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })
let me, other, desk, room, cinema

beforeEach(async () => {
  ;[me, other, desk] = await Promise.all(['new', 'tenant', 'desk'].map(server.as))
  room = await me.find('/amenities', 'Meeting room')
  cinema = await me.find('/amenities', 'Private cinema')
})

const times = (from, to) => ({ start: ny(`01-12 ${from}`), end: ny(`01-12 ${to}`) })
const reserve = (who, from, to, extra = {}, headers = {}) =>
  who.send(
    'POST',
    '/reservations',
    { amenityId: room.id, ...times(from, to), confirm: true, ...extra },
    headers
  )
const book = async (...details) => (await reserve(...details)).body
const seat = (who, seats, extra = {}, headers = {}) =>
  reserve(who, '19:00', '21:00', { amenityId: cinema.id, seats, ...extra }, headers)
const isFree = async (from) =>
  (await other.get(`/amenities/${room.id}/slots?date=2027-01-12`)).items.find(
    ({ start }) => start === ny(`01-12 ${from}`)
  ).free
const notices = async (who) => (await who.get('/notifications')).items.map(({ title }) => title)

describe('slots', () => {
  test('a room taken from 10 to 11 can be booked on either side, but not at 10:30', async () => {
    expect(await isFree('10:30')).toBe(true)
    expect((await reserve(me, '10:00', '11:00')).status).toBe(201)
    expect(await isFree('10:30')).toBe(false)
    expect(await reserve(other, '10:30', '11:00')).toMatchObject({
      status: 409,
      body: { code: 'slot_taken' }
    })
    expect([
      (await reserve(other, '09:30', '10:00')).status,
      (await reserve(other, '11:00', '11:30')).status
    ]).toEqual([201, 201])
  })

  test('a hold keeps others out for five minutes, and no job is needed to free it', async () => {
    const hold = await book(me, '10:00', '11:00', { confirm: false })
    expect([await isFree('10:00'), (await reserve(other, '10:00', '10:30')).status]).toEqual([
      false,
      409
    ])
    const ownGrid = await me.get(`/amenities/${room.id}/slots?date=2027-01-12&ownHold=free`)
    expect(ownGrid.items.every(({ free }) => free)).toBe(true)
    server.clock.advance(5)
    expect(await isFree('10:00')).toBe(true)
    expect((await me.send('POST', `/reservations/${hold.id}/confirm`)).body.code).toBe(
      'hold_expired'
    )
    expect((await reserve(other, '10:00', '10:30')).status).toBe(201)
  })

  test('a second hold replaces the first, unless it is refused', async () => {
    await book(other, '15:00', '16:00')
    await book(me, '10:00', '11:00', { confirm: false })
    await book(me, '12:00', '13:00', { confirm: false })
    await book(me, '15:00', '16:00', { confirm: false })
    expect([await isFree('10:00'), await isFree('12:00')]).toEqual([true, false])
  })

  test('seats are claimed at Confirm, and a resend returns the first booking', async () => {
    const [mine, theirs] = [
      (await seat(me, [7], { confirm: false })).body,
      (await seat(other, [7], { confirm: false })).body
    ]
    await other.post(`/reservations/${theirs.id}/confirm`)
    expect((await me.send('POST', `/reservations/${mine.id}/confirm`)).body.message).toBe(
      'Seat taken'
    )

    const key = { 'idempotency-key': 'one' }
    const [first, resent] = await Promise.all([seat(me, [8], {}, key), seat(me, [8], {}, key)])
    expect(resent).toMatchObject({ status: 201, body: first.body })
    expect((await seat(me, [9], {}, key)).status).toBe(422)
    expect((await seat(me, [13])).body.message).toBe('Seats are numbered from 1 to 12.')
  })

  test('seats on either side of a taken one can be booked together', async () => {
    await seat(other, [2])
    expect((await seat(me, [1, 3])).status).toBe(201)
  })
})

describe('changes', () => {
  test('a move to a taken slot leaves the old one, and a move that works frees it', async () => {
    const { id } = await book(me, '10:00', '11:00')
    await book(other, '14:00', '15:00')
    expect(
      (await me.send('POST', `/reservations/${id}/move`, times('14:30', '15:30'))).status
    ).toBe(409)
    expect(await isFree('10:00')).toBe(false)
    await me.post(`/reservations/${id}/move`, times('10:30', '11:30'))
    expect([await isFree('10:00'), await isFree('11:00')]).toEqual([true, false])
  })

  test('Undo restores the same record while its slot is free, and says so when it is not', async () => {
    const { id } = await book(me, '10:00', '11:00')
    await me.post(`/reservations/${id}/cancel`)
    expect(await me.post(`/reservations/${id}/restore`)).toMatchObject({ id, status: 'confirmed' })
    await me.post(`/reservations/${id}/cancel`)
    await book(other, '10:30', '11:00')
    expect(await me.send('POST', `/reservations/${id}/restore`)).toMatchObject({
      status: 409,
      body: { message: 'That time is already taken.' }
    })
  })

  test('what staff cancel stays on Home with the reason until it is seen, and cannot be undone', async () => {
    const { id } = await book(me, '10:00', '11:00')
    server.clock.set(ny('01-07 09:00'))
    expect((await desk.send('POST', `/reservations/${id}/cancel`)).status).toBe(422)
    await desk.post(`/reservations/${id}/cancel`, { reason: 'A leak' })

    expect((await me.get('/home')).items).toMatchObject([
      {
        id,
        status: 'cancelled',
        start: ny('01-12 10:00'),
        change: { type: 'cancelled', reason: 'A leak' }
      }
    ])
    expect(await notices(me)).toEqual(['Meeting room cancelled'])
    expect((await me.send('POST', `/reservations/${id}/restore`)).status).toBe(422)
    await me.post(`/diary/reservation/${id}/acknowledge`)
    expect((await me.get('/home')).items).toEqual([])
  })

  test('after two unseen moves by staff, the old time is the one the resident knew', async () => {
    const { id } = await book(me, '10:00', '11:00')
    await desk.post(`/reservations/${id}/move`, { ...times('12:00', '13:00'), reason: 'Cleaning' })
    const moved = await desk.post(`/reservations/${id}/move`, {
      ...times('14:00', '15:00'),
      reason: 'Still cleaning'
    })
    expect(moved.change).toEqual({
      type: 'moved',
      previousStart: ny('01-12 10:00'),
      reason: 'Still cleaning'
    })
  })

  test('another household finds nothing at a reservation’s routes', async () => {
    const { id } = await book(me, '10:00', '11:00')
    const posts = ['confirm', 'move', 'cancel', 'restore'].map((verb) =>
      other.send('POST', `/reservations/${id}/${verb}`, times('12:00', '13:00'))
    )
    const gets = [
      `/reservations/${id}`,
      `/reservations/${id}/again`,
      `/diary/reservation/${id}`,
      `/diary/reservation/${id}/calendar`
    ].map((path) => other.send('GET', path))
    expect(new Set((await Promise.all([...posts, ...gets])).map(({ status }) => status))).toEqual(
      new Set([404])
    )
  })
})

describe('with time', () => {
  test('a reminder comes once, for the new time of a moved booking and never for a cancelled one', async () => {
    const [moved, cancelled] = [await book(me, '10:00', '10:30'), await book(me, '10:30', '11:00')]
    await me.post(`/reservations/${moved.id}/move`, times('15:00', '16:00'))
    await me.post(`/reservations/${cancelled.id}/cancel`)
    for (const time of ['09:45', '14:00', '14:30']) {
      server.clock.set(ny(`01-12 ${time}`))
      await Promise.all([server.work(), server.work()])
    }
    expect(await notices(me)).toEqual(['Meeting room at 3:00\u00a0PM'])
  })

  test('catering is charged once, when the booking ends, at the server’s price', async () => {
    await book(me, '10:00', '11:00', {
      cateringItems: [{ id: room.catering[0].id, qty: 2, price: 1 }]
    })
    const amounts = []
    for (const time of ['10:59', '11:00', '11:30']) {
      server.clock.set(ny(`01-12 ${time}`))
      await server.work()
      amounts.push(
        (
          await server.db.select().from(charges).where(eq(charges.householdId, me.user.householdId))
        ).map(({ amount }) => amount)
      )
    }
    expect(amounts).toEqual([[], [3600], [3600]])
  })
})
