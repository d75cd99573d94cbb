import { eq } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'

import { charges } from '@/db/schema/people'
import { ny, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })
let me, other, desk, laundry

beforeEach(async () => {
  ;[me, other, desk] = await Promise.all(['new', 'tenant', 'desk'].map(server.as))
  laundry = await me.find('/services', 'Laundry pickup')
})

const on = (day) => ny(`01-${day} 13:00`)
const book = (who, day, extra = {}) =>
  who.post('/service-requests', { serviceId: laundry.id, slotStart: on(day), ...extra })
const fourThursdays = () => book(me, '07', { repeat: { freq: 'weekly', until: '2027-02-03' } })
const fill = (day) =>
  Promise.all(Array.from({ length: laundry.jobsPerSlot }, () => book(other, day)))
const days = (items) => items.map(({ start }) => start.slice(8, 10))

test('a full date is skipped, named everywhere, and can be booked into the series later', async () => {
  const [blocker] = await fill('21')
  const preview = await me.get(
    `/services/${laundry.id}/series?slotStart=${on('07')}&freq=weekly&until=2027-02-03`
  )
  expect(preview.dates.map(({ problem }) => problem)).toEqual([
    null,
    null,
    'That time is fully booked.',
    null
  ])

  const { created, skipped } = await fourThursdays()
  expect([days(created), skipped]).toEqual([
    ['07', '14', '28'],
    [{ slotStart: on('21'), reason: 'That time is fully booked.' }]
  ])
  expect((await me.get('/home')).items.map(({ series }) => series)).toMatchObject(
    [1, 2, 3].map((position) => ({ position, count: 3, skipped }))
  )

  await other.post(`/service-requests/${blocker.created[0].id}/cancel`)
  const filled = await book(me, '21', {
    fills: { seriesId: created[0].seriesId, slotStart: on('21') }
  })
  expect(filled.created[0].series).toMatchObject({ position: 3, count: 4, skipped: [] })
})

test.each([
  ['one', ['21']],
  ['later', ['21', '28']],
  ['all', ['14', '21', '28']]
])(
  'cancelling "%s" from the 21st takes %j, leaves the 7th, and can be undone',
  async (scope, expected) => {
    const { created } = await fourThursdays()
    server.clock.set(ny('01-07 14:00'))
    await desk.post(`/queue/request/${created[0].id}/status`, { status: 'done' })

    const { items } = await me.post(`/service-requests/${created[2].id}/cancel`, { scope })
    expect(days(items)).toEqual(expected)
    expect((await me.get(`/service-requests/${created[0].id}`)).status).toBe('done')

    await me.post('/service-requests/restore', { ids: items.map(({ id }) => id) })
    expect(days((await me.get('/home')).items)).toEqual(['07', '14', '21', '28'])
  }
)

test('a date that the resident skips is named by the series until it is restored', async () => {
  const { created } = await fourThursdays()
  const seriesNow = async () => (await me.get(`/service-requests/${created[3].id}`)).series
  await me.post(`/service-requests/${created[1].id}/cancel`)
  expect(await seriesNow()).toMatchObject({
    position: 3,
    count: 3,
    skipped: [{ slotStart: on('14') }]
  })
  await me.post('/service-requests/restore', { ids: [created[1].id] })
  expect(await seriesNow()).toMatchObject({ position: 4, count: 4, skipped: [] })
})

test('an Undo that no longer fits names the date and restores nothing', async () => {
  const { created } = await fourThursdays()
  await me.post(`/service-requests/${created[0].id}/cancel`, { scope: 'all' })
  await fill('21')
  const answer = await me.send('POST', '/service-requests/restore', {
    ids: created.map(({ id }) => id)
  })
  expect(answer).toMatchObject({
    status: 409,
    body: { message: 'Thu 21 Jan, 1:00\u00a0PM: That time is fully booked.' }
  })
  expect((await me.get('/home')).items).toEqual([])
})

test('a series has at most 12 dates', async () => {
  expect(
    (await book(me, '07', { repeat: { freq: 'weekly', until: '2027-12-31' } })).created
  ).toHaveLength(12)
})

test('a slot never takes more jobs than it has, however many ask at once', async () => {
  const answers = await Promise.all(
    Array.from({ length: 20 }, () =>
      me.send('POST', '/service-requests', { serviceId: laundry.id, slotStart: on('08') })
    )
  )
  expect(answers.map(({ status }) => status).sort()).toEqual([
    ...Array(3).fill(201),
    ...Array(17).fill(409)
  ])
})

test('"Book again" finds the next free slot on the same weekday and time', async () => {
  const [{ id }] = (await book(me, '07')).created
  await fill('14')
  server.clock.set(ny('01-09 09:00'))
  expect((await me.get(`/service-requests/${id}/again`)).start).toBe(on('21'))
})

test('"Book again" passes over the dates that the caller already has', async () => {
  const [{ id }] = (await fourThursdays()).created
  expect((await me.get(`/service-requests/${id}/again`)).start).toBe(ny('02-04 13:00'))
})

test('the desk assigns a request and finishes it, which charges the household once', async () => {
  const [{ id }] = (await book(me, '07', { notes: 'Two bags' })).created
  await desk.post(`/queue/request/${id}/assign`, { assigneeId: desk.user.id })
  const { items } = await desk.get('/queue')
  expect(items.map(({ due }) => due)).toEqual(items.map(({ due }) => due).sort())
  expect(items.find((task) => task.id === id)).toMatchObject({
    unitNumber: '2C',
    detail: 'Two bags',
    assigneeName: desk.user.name
  })

  await Promise.all(
    [1, 2].map(() => desk.send('POST', `/queue/request/${id}/status`, { status: 'done' }))
  )

  expect(
    await server.db.select().from(charges).where(eq(charges.householdId, me.user.householdId))
  ).toMatchObject([{ amount: 1800 }])
  expect((await me.send('POST', `/service-requests/${id}/cancel`)).body.message).toBe(
    'This request is already done.'
  )
})

test('another household can touch neither a request, its series nor its owner’s car', async () => {
  const {
    created: [{ id, seriesId }]
  } = await fourThursdays()
  const wash = (await (await server.as('resident')).get('/home')).items.find(
    ({ title }) => title === 'Car wash'
  )
  const answers = await Promise.all([
    other.send('GET', `/service-requests/${id}`),
    other.send('POST', `/service-requests/${id}/cancel`),
    other.send('POST', `/service-requests/${id}/move`, { slotStart: on('08') }),
    other.send('POST', '/service-requests/restore', { ids: [id] }),
    other.send('POST', '/service-requests', {
      serviceId: laundry.id,
      slotStart: on('08'),
      fills: { seriesId, slotStart: on('21') }
    }),
    other.send('POST', '/service-requests', {
      serviceId: wash.serviceId,
      slotStart: on('08'),
      entryId: wash.entryId
    })
  ])
  expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(404))
})
