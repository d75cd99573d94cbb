import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import ICAL from 'ical.js'
import { expect, test } from 'vitest'

import { amenities } from '@/db/schema/reservations'
import { addMinutes, overlaps } from '@/domain/rules/time'
import { ny, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })

const suggested = async (who, title) =>
  (await who.get('/home')).recommendations.find((each) => each.title === title)
const isSlotted = ({ refType }) => refType === 'amenity' || refType === 'service'

const take = (who, { refType, refId, slot }) =>
  refType === 'amenity'
    ? who.send('POST', '/reservations', { amenityId: refId, ...slot, confirm: true })
    : who.send('POST', '/service-requests', { serviceId: refId, slotStart: slot.start })

test('the diary is personal, but parcels are the household’s', async () => {
  const kindsOf = async (name) =>
    new Set((await (await server.as(name)).get('/home')).items.map(({ kind }) => kind))
  expect([...(await kindsOf('resident'))]).toEqual(
    expect.arrayContaining(['reservation', 'request', 'parcel'])
  )
  expect(await kindsOf('member')).toEqual(new Set(['parcel']))
  expect(await kindsOf('new')).toEqual(new Set())
})

test('recommendations follow history and the household, with their reasons', async () => {
  const resident = await server.as('resident')
  expect(await suggested(resident, 'Game room')).toMatchObject({
    reason: 'You book it most Saturdays',
    slot: { start: ny('01-09 16:00'), end: ny('01-09 17:00') }
  })
  expect(await suggested(await server.as('member'), 'Dog grooming')).toMatchObject({
    reason: 'For Biscuit',
    price: 6000
  })
  expect(await suggested(resident, 'Laundry pickup')).toBeUndefined()
})

test('a new user gets what is popular, and nothing for a pet or a car', async () => {
  const { recommendations } = await (await server.as('new')).get('/home')
  expect(recommendations.map(({ basis }) => basis)).toEqual(['popular', 'popular', 'popular'])
  expect(recommendations.map(({ title }) => title).join()).not.toMatch(/Dog|Car wash/)
})

test('a recommendation moves when its slot is taken, and goes when booked, dismissed or retired', async () => {
  const [resident, other] = [await server.as('resident'), await server.as('new')]
  const game = await suggested(resident, 'Game room')
  await take(other, game)
  const next = await suggested(resident, 'Game room')
  expect(next.slot.start).toBe(ny('01-16 16:00'))

  const { body: booking } = await take(resident, next)
  expect(await suggested(resident, 'Game room')).toBeUndefined()
  await resident.post(`/reservations/${booking.id}/cancel`)

  await resident.put(`/recommendations/amenity/${game.refId}`, { dismissed: true })
  expect(await suggested(resident, 'Game room')).toBeUndefined()
  await resident.put(`/recommendations/amenity/${game.refId}`, { dismissed: false })
  expect(await suggested(resident, 'Game room')).toEqual(next)

  await server.db.update(amenities).set({ active: false }).where(eq(amenities.id, game.refId))
  expect(await suggested(resident, 'Game room')).toBeUndefined()
})

test('whoever asks and whenever, every recommended slot can be booked and is clear of their diary', async () => {
  const people = await Promise.all(
    ['resident', 'member', 'tenant', 'new', 'unit2a', 'unit3c', 'unit8b'].map(server.as)
  )
  let booked = 0
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...people),
      fc.integer({ min: 0, max: 4000 }),
      async (who, minutes) => {
        server.clock.advance(minutes)
        const { items, recommendations } = await who.get('/home')
        expect(recommendations.length).toBeLessThanOrEqual(3)
        const busy = items
          .filter(({ timing }) => timing === 'timed')
          .map(({ start, end }) => ({ start, end: end ?? addMinutes(start, 1) }))
        for (const each of recommendations.filter(isSlotted)) {
          expect(busy.filter((range) => overlaps(range, each.slot))).toEqual([])
          expect((await take(who, each)).status).toBe(201)
          booked++
        }
      }
    ),
    { seed: 2027, numRuns: 80, endOnFailure: true }
  )
  expect(booked).toBeGreaterThan(40)
})

test('an item exports as a calendar entry with a stable id, and an all-day one keeps its date', async () => {
  const resident = await server.as('resident')
  const { items } = await resident.get('/home')
  const exported = async ({ kind, id }) =>
    new ICAL.Event(
      new ICAL.Component(
        ICAL.parse(await resident.get(`/diary/${kind}/${id}/calendar`))
      ).getFirstSubcomponent('vevent')
    )
  const cinema = items.find(({ title }) => title === 'Private cinema')
  const entry = await exported(cinema)
  expect([entry.summary, entry.startDate.toJSDate().toISOString(), entry.uid]).toEqual([
    'Private cinema',
    ny('01-06 19:00'),
    (await exported(cinema)).uid
  ])
  expect(
    (await exported(items.find(({ timing }) => timing === 'allDay'))).startDate.toString()
  ).toBe('2027-01-08')
})
