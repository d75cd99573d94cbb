import { randomUUID } from 'node:crypto'

import { beforeEach, describe, expect, test } from 'vitest'

import { users } from '@/db/schema/people'
import { runHook } from '@/server/core/feature'
import { ny, postgresUrl, START, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })
let me, tenant, desk

beforeEach(async () => {
  ;[me, tenant, desk] = await Promise.all(['new', 'tenant', 'desk'].map(server.as))
})

const quiz = {
  title: 'Quiz night',
  kind: 'inhouse',
  capacity: 3,
  start: ny('01-09 22:00'),
  end: ny('01-09 23:00')
}
const add = (extra = {}) => desk.post('/events', { ...quiz, ...extra })
const book = (who, event, spots = 1) => who.send('PUT', `/events/${event.id}/booking`, { spots })
const invite = (event, to = tenant, from = me) =>
  from.send('POST', `/events/${event.id}/invites`, { userId: to.user.id })
const onHome = async (who, event) =>
  (await who.get('/home')).items.filter((item) => item.refId === event.id)
const notices = async (who) => (await who.get('/notifications')).items
const bookedOf = async (event) => (await desk.get(`/events/${event.id}`)).booked

describe('booking', () => {
  test('spots are booked, changed and freed within the capacity', async () => {
    const event = await add()
    const first = await book(me, event, 2)
    expect(await onHome(me, event)).toMatchObject([{ kind: 'event', spots: 2 }])
    expect(await book(tenant, event, 2)).toMatchObject({
      status: 409,
      body: { code: 'sold_out', message: 'Only 1 spot left.' }
    })
    await book(me, event, 3)
    expect((await book(tenant, event)).body.message).toBe('This event is full.')

    await me.delete(`/events/${event.id}/booking`)
    await me.delete(`/events/${event.id}/booking`)
    expect([await bookedOf(event), await onHome(me, event)]).toEqual([0, []])
    expect((await book(me, event)).body.id).toBe(first.body.id)
    expect((await tenant.send('GET', `/diary/event/${first.body.id}`)).status).toBe(404)
  })

  test.runIf(postgresUrl)('50 people racing for the last spot give one booking', async () => {
    const event = await add()
    await book(me, event, 2)
    const names = Array.from({ length: 50 }, (_, index) => `racer${index}`)
    await server.db.insert(users).values(
      names.map((name) => ({
        name,
        email: `${name}@example.com`,
        role: 'member',
        status: 'active',
        householdId: me.user.householdId,
        createdAt: START
      }))
    )
    const racers = await Promise.all(names.map(server.as))
    await Promise.all(racers.map((racer) => racer.token()))

    const answers = await Promise.all(racers.map((racer) => book(racer, event)))

    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)])
    expect(await bookedOf(event)).toBe(3)
  })

  test('a booking is reminded once, and an event that is over is neither listed nor bookable', async () => {
    const event = await add({ kind: 'nearby' })
    await book(me, event)
    expect(await me.find('/events?kind=nearby', quiz.title)).toMatchObject({ mySpots: 1 })
    expect(await me.find('/events?kind=promo', quiz.title)).toBeUndefined()
    server.clock.set(ny('01-09 21:05'))
    await server.work()
    await book(me, event, 2)
    await server.work()
    expect(await notices(me)).toMatchObject([{ title: 'Quiz night at 10:00\u00a0PM' }])

    server.clock.set(quiz.end)
    expect(await me.find('/events', quiz.title)).toBeUndefined()
    expect((await book(tenant, event)).body.message).toBe('This event is over.')
  })

  test('bad input and the wrong role are refused', async () => {
    const event = await add()
    const refusedField = async (extra) =>
      (await desk.send('POST', '/events', { ...quiz, ...extra })).body.field
    expect(await refusedField({ start: ny('01-05 10:00') })).toBe('start')
    expect(await refusedField({ end: quiz.start })).toBe('end')
    expect(await refusedField({ capacity: 2 ** 40 })).toBe('capacity')
    for (const spots of [0, 11, 1.5]) expect((await book(me, event, spots)).status).toBe(400)
    expect((await book(me, { id: randomUUID() })).status).toBe(404)
    expect((await book(await server.as('landlord'), event)).status).toBe(403)
    expect((await me.send('POST', '/events', quiz)).status).toBe(403)
    expect((await me.send('POST', `/events/${event.id}/cancel`, { reason: 'No' })).status).toBe(403)
  })

  test('someone who leaves frees their spots and takes back their invites', async () => {
    const event = await add()
    await book(me, event, 2)
    await invite(event)
    await server.inTransaction(async (ctx) => {
      await runHook(ctx, 'userLeft', me.user)
      await runHook(ctx, 'userErased', me.user)
    })
    expect([await bookedOf(event), await onHome(tenant, event), await notices(tenant)]).toEqual([
      0,
      [],
      []
    ])
  })
})

describe('invites', () => {
  test('the invitee is notified, and accepting turns the invite into a booking', async () => {
    const [event, socket] = [await add(), await tenant.socket()]
    const { id } = (await invite(event)).body
    expect(await socket.next('invite.new')).toMatchObject({ id, eventId: event.id })
    expect(await notices(tenant)).toMatchObject([
      { title: 'Noah Whitfield invited you', link: `/diary/invite/${id}` }
    ])
    expect(await onHome(tenant, event)).toMatchObject([
      { kind: 'invite', fromName: 'Noah Whitfield' }
    ])
    expect((await me.send('POST', `/invites/${id}/accept`)).status).toBe(404)
    expect((await me.send('POST', `/invites/${id}/decline`)).status).toBe(404)

    await tenant.post(`/invites/${id}/accept`)
    await tenant.post(`/invites/${id}/accept`)

    expect(await onHome(tenant, event)).toMatchObject([{ kind: 'event', spots: 1 }])
    expect(await bookedOf(event)).toBe(1)
  })

  test('a full event leaves the invite unanswered, and a declined one is not sent again', async () => {
    const event = await add()
    const { id } = (await invite(event)).body
    await book(me, event, 3)
    expect((await tenant.send('POST', `/invites/${id}/accept`)).body.code).toBe('sold_out')
    expect(await onHome(tenant, event)).toMatchObject([{ status: 'sent' }])
    await tenant.post(`/invites/${id}/decline`)
    expect((await invite(event)).status).toBe(409)
    expect(await onHome(tenant, event)).toEqual([])
  })

  test('only someone in the directory who has not blocked the sender can be invited', async () => {
    const event = await add()
    expect((await invite(event, me, tenant)).status).toBe(404)
    await tenant.put(`/blocks/${me.user.id}`, { blocked: true })
    expect((await invite(event)).status).toBe(404)
  })
})

describe('changes by staff', () => {
  test('a move needs a reason, shows on Home and moves the reminder', async () => {
    const event = await add()
    await book(me, event, 2)
    const moved = { ...quiz, start: ny('01-12 22:00'), end: ny('01-12 23:00') }
    expect((await desk.send('PUT', `/events/${event.id}`, moved)).body.field).toBe('reason')
    expect(
      (await desk.send('PUT', `/events/${event.id}`, { ...quiz, capacity: 1 })).body.field
    ).toBe('capacity')
    await desk.put(`/events/${event.id}`, { ...moved, reason: 'The host is ill' })
    expect(await onHome(me, event)).toMatchObject([
      { start: moved.start, change: { type: 'moved', previousStart: quiz.start } }
    ])

    server.clock.set(ny('01-12 21:30'))
    await server.work()
    expect((await notices(me)).map(({ title }) => title)).toEqual([
      'Quiz night at 10:00\u00a0PM',
      'Quiz night moved'
    ])
  })

  test('a cancelled event stays on Home with its reason until seen, and its invites go', async () => {
    const event = await add()
    const booking = (await book(me, event)).body
    await invite(event)
    await desk.post(`/events/${event.id}/cancel`, { reason: 'A leak' })
    expect(await onHome(me, event)).toMatchObject([
      { status: 'cancelled', change: { reason: 'A leak' } }
    ])
    await me.post(`/diary/event/${booking.id}/acknowledge`)
    expect([await onHome(me, event), await onHome(tenant, event)]).toEqual([[], []])
    expect((await book(tenant, event)).body.message).toBe('This event was cancelled.')
  })
})

describe('recommendations', () => {
  const suggested = async () =>
    (await me.get('/home')).recommendations.filter(
      ({ title }) => title.toLowerCase() === 'quiz night'
    )

  async function attendOnce() {
    await book(me, await add({ start: ny('01-06 10:00'), end: ny('01-06 11:00') }))
    server.clock.set(ny('01-06 12:00'))
    await server.work()
  }

  test('the next event of a title that the user has booked before is offered first', async () => {
    await attendOnce()
    const next = await add({ title: 'quiz night' })
    await add({ start: ny('01-16 22:00'), end: ny('01-16 23:00') })
    expect((await me.get('/home')).recommendations[0]).toMatchObject({
      refType: 'event',
      refId: next.id,
      reason: 'You have booked it before',
      slot: { start: quiz.start, end: quiz.end }
    })
    expect(await suggested()).toHaveLength(1)
  })

  test('history follows an event into a title and out of it', async () => {
    await attendOnce()
    const event = await add({ title: 'Trivia' })
    const isFromHistoryAs = async (title) => {
      await desk.put(`/events/${event.id}`, { ...quiz, title })
      const { recommendations } = await me.get('/home')
      return recommendations.some(({ refId, basis }) => refId === event.id && basis === 'history')
    }
    expect(await isFromHistoryAs('Quiz night')).toBe(true)
    expect(await isFromHistoryAs('Trivia')).toBe(false)
  })

  test.each([
    ['full', (event) => book(tenant, event, 3)],
    ['booked', (event) => book(me, event)],
    ['cancelled', (event) => desk.post(`/events/${event.id}/cancel`, { reason: 'A leak' })],
    ['under way', () => server.clock.set(ny('01-09 22:10'))],
    ['clashing', async () => book(me, await add({ title: 'Chess' }))]
  ])('an event that is %s is not', async (_, spoil) => {
    await attendOnce()
    const event = await add()
    expect(await suggested()).toHaveLength(1)
    await spoil(event)
    expect(await suggested()).toEqual([])
  })
})
