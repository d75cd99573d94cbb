import AsyncStorage from '@react-native-async-storage/async-storage'

import { building, fakeServer, refusal, resident } from '@/app/testing/fakeServer'

import { accountStorage } from '../accountStorage'
import { deviceOnline } from '../connection'
import { account, saveSession } from '../session'

import { request } from './request'

const session = (name) => ({
  accessToken: name,
  refreshToken: `${name}-refresh`,
  user: resident,
  building
})
const onlyFresh = ({ headers }) =>
  headers.Authorization === 'Bearer fresh'
    ? { items: [] }
    : Promise.reject(refusal(401, 'unauthenticated'))
const logParcel = () => request('POST /parcels', { body: { unitId: 'unit', carrier: 'UPS' } })

beforeEach(async () => {
  deviceOnline.set(true)
  await saveSession(session('stale'))
})

test('requests that meet a 401 together share one refresh', async () => {
  const server = fakeServer({ 'GET /parcels': onlyFresh, 'POST /auth/refresh': session('fresh') })
  await Promise.all([1, 2, 3].map(() => request('GET /parcels')))
  expect(server.sent('POST /auth/refresh')).toHaveLength(1)
})

test('a refresh that gets no answer signs nobody out', async () => {
  fakeServer({ 'GET /parcels': onlyFresh })
  await expect(request('GET /parcels')).rejects.toMatchObject({ code: 'offline' })
  expect(account.get()).toBeTruthy()
})

test('a refused refresh signs out and clears what the account stored', async () => {
  fakeServer({ 'GET /parcels': onlyFresh, 'POST /auth/refresh': onlyFresh })
  await accountStorage(resident.id).setItem('cache', 'private')
  await expect(request('GET /parcels')).rejects.toMatchObject({ code: 'unauthenticated' })
  await accountStorage(resident.id).setItem('cache', 'late')
  expect(account.get()).toBeNull()
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('account'))).toEqual([])
})

test.each([
  ['account_pending', 'pending'],
  ['forbidden', 'active']
])('a 403 %s leaves the account %s', async (code, status) => {
  fakeServer({ 'GET /parcels': () => Promise.reject(refusal(403, code)) })
  await expect(request('GET /parcels')).rejects.toMatchObject({ code })
  expect(account.get().user.status).toBe(status)
})

test('a write made offline fails and is never sent', async () => {
  const server = fakeServer({ 'POST /parcels': {} })
  deviceOnline.set(false)
  await expect(logParcel()).rejects.toMatchObject({ code: 'offline' })
  deviceOnline.set(true)
  expect(server.requests).toEqual([])
})

test('a write keeps its key until it is answered, and no longer', async () => {
  const server = fakeServer({})
  await logParcel().catch(() => {})
  server.answers['POST /parcels'] = {}
  await logParcel()
  await logParcel()
  const [lost, resent, next] = server.requests.map(({ headers }) => headers['Idempotency-Key'])
  expect([resent === lost, next === lost]).toEqual([true, false])
})
