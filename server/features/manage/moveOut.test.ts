import { beforeEach, expect, test } from 'vitest'

import { SOCKET_UNAUTHENTICATED } from '@/domain/contracts/events'
import { startSession } from '@/server/features/auth/service'
import { ny, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })
let desk, owner, member, path

beforeEach(async () => {
  ;[desk, owner, member] = await Promise.all(['desk', 'resident', 'member'].map(server.as))
  path = `/households/${owner.user.householdId}`
})

const idsOf = (items) => items.map(({ id }) => id)
const logParcel = () => desk.post('/parcels', { unitId: owner.user.unitId, carrier: 'UPS' })

async function bookRoom(who) {
  const room = await who.find('/amenities', 'Meeting room')
  return who.post('/reservations', {
    amenityId: room.id,
    start: ny('03-02 10:00'),
    end: ny('03-02 11:00'),
    confirm: true
  })
}

test('the preview changes nothing, and says what the move-out then does', async () => {
  const [booking, parcel] = [await bookRoom(member), await logParcel()]
  await owner.post('/parcels/handling', { ids: [parcel.id], handling: 'deliver' })
  const { items } = await owner.get('/home')

  const preview = await desk.get(`${path}/move-out`)

  expect((await owner.get('/home')).items).toEqual(items)
  expect(preview.people).toMatchObject([{ name: 'Maya Castellan' }, { name: 'Theo Castellan' }])
  expect(preview.cancelled).toContainEqual(
    expect.objectContaining({ id: booking.id, who: 'Theo Castellan' })
  )
  expect(preview.remaining).toContainEqual(expect.objectContaining({ id: parcel.id, who: '' }))

  await desk.post(`${path}/move-out`)

  const bookings = preview.cancelled.filter(
    ({ kind }) => kind === 'reservation' || kind === 'request'
  )
  expect(bookings.length).toBeGreaterThan(2)
  for (const { kind, id } of bookings)
    expect(
      (await desk.get(`/${kind === 'request' ? 'service-request' : kind}s/${id}`)).status
    ).toBe('cancelled')
  expect(idsOf((await desk.get('/queue?kind=parcel')).items)).not.toContain(parcel.id)
  expect(
    (await desk.post('/parcels/release', { ids: [parcel.id], collectedBy: 'Maya' })).items
  ).toHaveLength(1)
  expect((await desk.send('POST', `${path}/move-out`)).status).toBe(404)
})

test('the old household’s tokens and sockets are dead', async () => {
  const { refreshToken } = await server.inTransaction((ctx) => startSession(ctx, owner.user.id))
  const sockets = [await owner.socket(), await member.socket()]

  await desk.post(`${path}/move-out`)

  for (const { closed } of sockets) expect(await closed).toBe(SOCKET_UNAUTHENTICATED)
  for (const who of [owner, member]) expect((await who.send('GET', '/me')).status).toBe(401)
  expect((await server.anonymous.send('POST', '/auth/refresh', { refreshToken })).status).toBe(401)
  expect((await (await server.as('resident')).send('GET', '/home')).body.code).toBe(
    'account_pending'
  )
})

async function grantAccess() {
  const [door] = (await owner.get('/access-points')).items
  const accessPointIds = [door.id]
  const pass = await member.post('/passes', {
    guestName: 'Sam',
    from: ny('01-06 08:00'),
    to: ny('01-07 08:00'),
    accessPointIds
  })
  const keycard = await owner.post('/keycards', {
    entryId: (await owner.find('/household/entries', 'Jo Park')).id,
    weekdays: [3],
    startTime: '07:00',
    endTime: '18:00',
    expiresOn: '2027-06-01',
    cardNumber: 'MOVEOUT1',
    accessPointIds
  })
  return { door, pass, keycard }
}

test('the old household’s passes and keycards are dead', async () => {
  const { door, pass, keycard } = await grantAccess()
  const scanAll = () =>
    Promise.all(
      [pass.code, keycard.code, keycard.cardNumber].map((code) =>
        desk.post('/gate/scan', { code, accessPointId: door.id })
      )
    )
  expect(idsOf((await desk.get(`${path}/move-out`)).cancelled)).toContain(pass.id)
  expect(await scanAll()).toMatchObject(Array(3).fill({ admitted: true }))

  await desk.post(`${path}/move-out`)

  expect(await scanAll()).toMatchObject(Array(3).fill({ admitted: false }))
})

test('the next household reads nothing of the last', async () => {
  const { pass, keycard } = await grantAccess()
  await logParcel()
  const { items } = await owner.get('/home')
  await desk.post(`${path}/move-out`)
  const next = await server.as('next')
  await next.post('/me/onboarding', { name: 'Nia', unitNumber: '4B', role: 'resident' })
  await desk.post(`/pending-users/${next.user.id}/approve`, {
    unitId: owner.user.unitId,
    role: 'resident'
  })

  for (const list of [
    '/home',
    '/parcels',
    '/reservations',
    '/service-requests',
    '/household/entries',
    '/passes',
    '/keycards'
  ])
    expect([list, (await next.get(list)).items]).toEqual([list, []])
  for (const { kind, id } of items)
    expect([kind, (await next.send('GET', `/diary/${kind}/${id}`)).status]).toEqual([kind, 404])
  for (const record of [`/passes/${pass.id}`, `/keycards/${keycard.id}`])
    expect((await next.send('GET', record)).status).toBe(404)
})

test('a tenant’s move-out leaves the owner who lives elsewhere', async () => {
  const [tenant, landlord] = [await server.as('tenant'), await server.as('landlord')]
  await desk.post(`/households/${tenant.user.householdId}/move-out`)
  expect((await landlord.get('/me')).user).toMatchObject({ status: 'active', unitNumber: '7A' })
})

test('one person can leave a household, unless they are its only resident', async () => {
  const booking = await bookRoom(member)
  expect((await desk.send('DELETE', `${path}/people/${owner.user.id}`)).status).toBe(422)
  expect((await desk.send('DELETE', `${path}/people/${desk.user.id}`)).status).toBe(404)

  await desk.delete(`${path}/people/${member.user.id}`)

  expect((await member.send('GET', '/me')).status).toBe(401)
  expect((await desk.get(`/reservations/${booking.id}`)).status).toBe('cancelled')
  expect((await owner.send('GET', '/home')).status).toBe(200)
})
