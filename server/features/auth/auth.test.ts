import { describe, expect, test, vi } from 'vitest'

import { SOCKET_UNAUTHENTICATED } from '@/domain/contracts/events'
import { useTestServer } from '@/server/testing'
import { httpClient } from '@/server/testing/client'

const server = useTestServer()
const post = (path, body) => server.anonymous.send('POST', path, body)
const ask = (email) => post('/auth/request-code', { email })
const verify = (target, code = server.codes.get(target)) => post('/auth/verify', { target, code })
const guess = (target) =>
  verify(target, server.codes.get(target) === '000000' ? '111111' : '000000')
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken })
const holding = ({ accessToken }) => httpClient(server.origin, async () => accessToken)

async function signIn(email) {
  await ask(email)
  return (await verify(email)).body
}

describe('codes', () => {
  test('an email matches without case or spaces, and a phone however it is typed', async () => {
    await ask('  Resident@Example.COM ')
    const byEmail = await verify('RESIDENT@example.com', server.codes.get('resident@example.com'))
    await post('/auth/request-code', { phone: '(202) 555-0141' })
    const byPhone = await verify('+1 202.555.0141', server.codes.get('+12025550141'))
    expect(byEmail.body.user).toMatchObject({
      status: 'active',
      unitNumber: '4B',
      id: byPhone.body.user.id
    })
  })

  test('known and unknown targets get the same answer, and nonsense a clear one', async () => {
    expect((await ask('nobody@example.com')).body).toEqual((await ask('tenant@example.com')).body)
    for (const typed of ['a@example.com,b@example.com', '12', ''])
      expect(await ask(typed)).toMatchObject({ status: 400 })
  })

  test('a code works once, for 10 minutes', async () => {
    await signIn('once@example.com')
    expect((await verify('once@example.com')).status).toBe(400)
    await ask('once@example.com')
    server.clock.advance(10)
    expect((await verify('once@example.com')).status).toBe(400)
  })

  test('the fifth wrong guess locks for 15 minutes, and asking again does not reset the count', async () => {
    const target = 'locked@example.com'
    const statuses = []
    for (let attempt = 0; attempt < 5; attempt++) {
      await ask(target)
      statuses.push((await guess(target)).status)
    }
    expect(statuses).toEqual([400, 400, 400, 400, 423])
    server.clock.advance(14)
    expect([(await verify(target)).status, (await ask(target)).status]).toEqual([423, 423])
    server.clock.advance(1)
    expect((await signIn(target)).user.status).toBe('pending')
  })

  test('asking too often for one target is refused, and leaves the last code good', async () => {
    const answers = []
    for (let count = 0; count < 21; count++) answers.push((await ask('eager@example.com')).status)
    expect(answers.slice(-2)).toEqual([200, 429])
    expect((await verify('eager@example.com')).status).toBe(200)
  })

  test('a code that did not go out is sent again by the worker', async () => {
    vi.spyOn(server.runtime.ports.codeSender, 'send').mockRejectedValueOnce(
      new Error('The mail server is down')
    )
    await ask('unlucky@example.com')
    await vi.waitUntil(async () => (await server.work(), server.codes.has('unlucky@example.com')), {
      timeout: 60_000
    })
    expect((await verify('unlucky@example.com')).status).toBe(200)
  })
})

describe('sessions', () => {
  test('an access token lasts 15 minutes, and a refresh replaces it', async () => {
    const first = await signIn('member@example.com')
    server.clock.advance(15)
    expect((await holding(first).send('GET', '/home')).status).toBe(401)
    expect((await holding((await refresh(first)).body).send('GET', '/home')).status).toBe(200)
  })

  test('a refresh whose answer was lost can be repeated for a minute', async () => {
    const first = await signIn('member@example.com')
    await refresh(first)
    server.clock.advance(0.9)
    expect((await refresh((await refresh(first)).body)).status).toBe(200)
  })

  test.each(['after a minute', 'once its successor is used'])(
    'reusing a refresh token %s ends the session',
    async (when) => {
      const first = await signIn('member@example.com')
      let latest = (await refresh(first)).body
      if (when === 'after a minute') server.clock.advance(1)
      else latest = (await refresh(latest)).body
      expect([
        (await refresh(first)).status,
        (await refresh(latest)).status,
        (await holding(latest).send('GET', '/me')).status
      ]).toEqual([401, 401, 401])
    }
  )

  test('signing out ends that device’s tokens and socket, and no other’s', async () => {
    const [phone, tablet] = [await signIn('tenant@example.com'), await signIn('tenant@example.com')]
    const socket = await holding(phone).socket()
    await holding(phone).post('/auth/sign-out')
    expect(await socket.closed).toBe(SOCKET_UNAUTHENTICATED)
    expect([(await refresh(phone)).status, (await refresh(tablet)).status]).toEqual([401, 200])
  })
})

describe('joining', () => {
  test('a new user waits, hears of the approval on their socket, and then has a Home', async () => {
    const [user, desk] = [await server.as('joiner'), await server.as('desk')]
    const waiting = await user.post('/me/onboarding', {
      name: 'Ada',
      unitNumber: '9d',
      role: 'tenant'
    })
    expect(waiting.status).toBe('pending')
    expect((await user.send('GET', '/home')).body.code).toBe('account_pending')
    const socket = await user.socket()

    const unit = await desk.find('/units?search=9d', '9D')
    await desk.post(`/pending-users/${waiting.id}/approve`, { unitId: unit.id, role: 'tenant' })

    await socket.next('account.changed')
    expect((await user.get('/home')).items).toEqual([])
    await desk.post('/parcels', { unitId: unit.id, carrier: 'UPS' })
    expect(await socket.next('parcel.updated')).toMatchObject({ status: 'at_desk' })
  })

  test('nobody signs up as staff, or starts a second household in a lived-in unit', async () => {
    const [user, desk] = [await server.as('second'), await server.as('desk')]
    const form = { name: 'Bo', unitNumber: '4B' }
    expect((await user.send('POST', '/me/onboarding', { ...form, role: 'staff' })).status).toBe(400)
    const { id } = await user.post('/me/onboarding', { ...form, role: 'resident' })
    const unit = await desk.find('/units?search=castellan', '4B')
    expect(
      (
        await desk.send('POST', `/pending-users/${id}/approve`, {
          unitId: unit.id,
          role: 'resident'
        })
      ).status
    ).toBe(409)
    expect(await desk.post(`/pending-users/${id}/reject`)).toMatchObject({
      status: 'pending',
      requestedUnit: null
    })
  })

  test('an owner who lives elsewhere sees nothing of the tenant’s', async () => {
    const [owner, desk] = [await server.as('landlord'), await server.as('desk')]
    await desk.post('/parcels', { unitId: owner.user.unitId, carrier: 'UPS' })
    expect(await owner.get('/home')).toMatchObject({ items: [], recommendations: [] })
    expect((await owner.send('GET', '/parcels')).status).toBe(403)
  })
})
