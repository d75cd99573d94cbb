import { beforeAll, expect, test } from 'vitest'

import { ny, postgresUrl, useTestServer } from '@/server/testing'

const server = useTestServer()
let desk, me, neighbour

beforeAll(async () => {
  ;[desk, me, neighbour] = await Promise.all(['desk', 'new', 'tenant'].map(server.as))
})

const common = { description: '', icon: 'leaf', openHour: 8, closeHour: 22, active: true }
const addAmenity = (extra = {}) =>
  desk.post('/amenities', {
    ...common,
    name: 'Studio',
    type: 'room',
    capacity: 8,
    slotMin: 60,
    catering: [],
    ...extra
  })
const addService = () =>
  desk.post('/services', {
    ...common,
    name: 'Plant care',
    durationMin: 60,
    price: 500,
    jobsPerSlot: 2,
    forKind: null,
    forSpecies: null
  })
const slot = (amenity, hour) => ({
  amenityId: amenity.id,
  start: ny(`01-08 ${hour}:00`),
  end: ny(`01-08 ${hour + 1}:00`),
  confirm: true
})
const book = (amenity, hour, extra = {}) =>
  me.post('/reservations', { ...slot(amenity, hour), ...extra })
const statusOf = async ({ kind, id }) =>
  (await desk.get(`/${kind === 'request' ? 'service-request' : kind}s/${id}`)).status
const cancel = { count: 1, reason: 'Repairs' }

test('a new amenity is announced and bookable, and a booking keeps its catering as priced', async () => {
  const socket = await me.socket()
  const studio = await addAmenity({ catering: [{ name: 'Tea', price: 250, contains: [] }] })
  await socket.next('catalog.changed')
  const { id } = await book(studio, 10, { cateringItems: [{ id: studio.catering[0].id, qty: 2 }] })

  const changed = await desk.put(`/amenities/${studio.id}`, {
    ...studio,
    slotMin: 90,
    catering: [{ ...studio.catering[0], price: 900 }]
  })

  expect(changed.catering[0].id).toBe(studio.catering[0].id)
  expect(await me.get(`/reservations/${id}`)).toMatchObject({
    status: 'confirmed',
    cateringItems: [{ price: 250 }]
  })
  const { items } = await me.get(`/amenities/${studio.id}/slots?date=2027-01-08`)
  expect(items.filter(({ free }) => !free)).toMatchObject([{ start: ny('01-08 09:30') }])
})

test('retiring lists the bookings, cancels them with the reason, and can be undone', async () => {
  const studio = await addAmenity({ name: 'Sauna' })
  const booking = await book(studio, 10)
  const hold = await book(studio, 12, { confirm: false })
  const retired = { ...studio, active: false }
  expect((await desk.post(`/amenities/${studio.id}/affected`, retired)).items).toMatchObject([
    { id: booking.id, who: 'Noah Whitfield · 2C' }
  ])
  expect((await desk.send('PUT', `/amenities/${studio.id}`, retired)).status).toBe(409)
  expect(await me.find('/amenities', 'Sauna')).toBeDefined()

  await desk.put(`/amenities/${studio.id}`, { ...retired, cancel })

  expect(await me.find('/amenities', 'Sauna')).toBeUndefined()
  expect(await desk.find('/catalog/amenities', 'Sauna')).toMatchObject({ active: false })
  expect(await me.find('/home', 'Sauna')).toMatchObject({
    change: { type: 'cancelled', reason: 'Repairs' }
  })
  expect(await statusOf(hold)).toBe('cancelled')
  await desk.put(`/amenities/${studio.id}`, studio)
  expect((await book(studio, 10)).status).toBe('confirmed')
})

test.each([
  ['fewer seats', { capacity: 4 }, ['confirmed', 'cancelled']],
  ['shorter hours', { openHour: 11 }, ['cancelled', 'confirmed']],
  ['another type', { type: 'room' }, ['cancelled', 'cancelled']]
])('%s cancels only the bookings that no longer fit', async (_, edit, statuses) => {
  const cinema = await addAmenity({ type: 'cinema' })
  const bookings = [
    await book(cinema, 10, { seats: [4] }),
    await book(cinema, 12, { seats: [4, 5] })
  ]
  await desk.put(`/amenities/${cinema.id}`, { ...cinema, ...edit, cancel: { ...cancel, count: 2 } })
  expect(await Promise.all(bookings.map(statusOf))).toEqual(statuses)
})

test('a booking made after the preview stops the change', async () => {
  const studio = await addAmenity()
  const bookings = [await book(studio, 10), await book(studio, 11)]
  const answer = await desk.send('PUT', `/amenities/${studio.id}`, {
    ...studio,
    active: false,
    cancel
  })
  expect(answer).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('2 bookings') }
  })
  expect(await Promise.all(bookings.map(statusOf))).toEqual(['confirmed', 'confirmed'])
})

test.runIf(postgresUrl)('no booking survives a retirement that it races with', async () => {
  const studio = await addAmenity()
  const tryBooking = (hour) => neighbour.send('POST', '/reservations', slot(studio, hour))
  await Promise.all([
    ...[8, 9, 10].map(tryBooking),
    desk.put(`/amenities/${studio.id}`, {
      ...studio,
      active: false,
      cancel: { ...cancel, count: 9 }
    }),
    ...[11, 12, 13].map(tryBooking)
  ])
  const { items } = await neighbour.get('/reservations')
  expect(
    items.filter((each) => each.amenityId === studio.id && each.status !== 'cancelled')
  ).toEqual([])
})

test('fewer jobs per slot cancels the excess, and retiring spares work in progress', async () => {
  const service = await addService()
  const ask = async (who) =>
    (await who.post('/service-requests', { serviceId: service.id, slotStart: ny('01-08 10:00') }))
      .created[0]
  const requests = [await ask(me), await ask(neighbour)]
  await desk.post(`/queue/request/${requests[1].id}/status`, { status: 'in_progress' })
  const smaller = { ...service, jobsPerSlot: 1 }
  expect((await desk.post(`/services/${service.id}/affected`, smaller)).items).toMatchObject([
    { id: requests[0].id, who: 'Noah Whitfield · 2C' }
  ])

  await desk.put(`/services/${service.id}`, { ...smaller, cancel })
  await desk.put(`/services/${service.id}`, { ...smaller, active: false })

  expect(await Promise.all(requests.map(statusOf))).toEqual(['cancelled', 'in_progress'])
  expect(await me.find('/services', 'Plant care')).toBeUndefined()
})

test('bad input names its field, and an unknown id is not found', async () => {
  const studio = await addAmenity()
  for (const [field, value] of [
    ['closeHour', 8],
    ['capacity', 0],
    ['slotMin', 0],
    ['name', ' ']
  ])
    expect(
      await desk.send('PUT', `/amenities/${studio.id}`, { ...studio, [field]: value })
    ).toMatchObject({ status: 400, body: { field } })
  expect((await desk.send('PUT', `/amenities/${me.user.id}`, studio)).status).toBe(404)
})
