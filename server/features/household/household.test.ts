import { expect, test } from 'vitest'

import { SOCKET_UNAUTHENTICATED } from '@/domain/contracts/events'
import { addMinutes, MINUTES_PER_DAY } from '@/domain/rules/time'
import { postgresUrl, useTestServer } from '@/server/testing'

const server = useTestServer()
const ENTRIES = '/household/entries'

async function invite(host, target: string, name = 'Sam Reed') {
  const { id } = await host.post(ENTRIES, { kind: 'family', name })
  const path = `${ENTRIES}/${id}`
  return { path, entry: await host.put(`${path}/invitation`, { target }) }
}
const invitationsOf = async (guest) => (await guest.get('/me/invitations')).items
const accept = (guest, { id }) => guest.send('POST', `/me/invitations/${id}/accept`)

test('an entry is added, edited and deleted, and the whole household hears of it', async () => {
  const resident = await server.as('resident')
  const socket = await (await server.as('member')).socket()
  const cat = await resident.post(ENTRIES, {
    kind: 'pet',
    name: 'Miso',
    details: { species: 'Cat', plate: 'X' }
  })
  await socket.next('diary.changed')
  expect(cat.details).toEqual({ species: 'Cat' })

  await resident.put(`${ENTRIES}/${cat.id}`, { ...cat, name: 'Mochi' })
  expect(await resident.find(`${ENTRIES}?kind=pet`, 'Mochi')).toMatchObject({ id: cat.id })
  expect(await resident.find(`${ENTRIES}?kind=kid`, 'Mochi')).toBeUndefined()
  await resident.delete(`${ENTRIES}/${cat.id}`)
  expect((await resident.send('GET', `${ENTRIES}/${cat.id}`)).status).toBe(404)
})

test.each([
  [{ kind: 'vehicle', name: 'Van' }, 400, 'Enter the plate.'],
  [{ kind: 'pet', name: 'Rex', details: { species: ' ' } }, 400, 'Enter the species.'],
  [{ kind: 'boat', name: 'Ark' }, 400, 'Choose family'],
  [{ kind: 'kid', name: 'Ada', birthYear: 2030 }, 422, 'not come yet']
])('%j is refused', async (body, status, cause) => {
  const answer = await (await server.as('resident')).send('POST', ENTRIES, body)
  expect([answer.status, answer.body.message]).toEqual([status, expect.stringContaining(cause)])
})

test("a member changes pets and vehicles only, and another household's entry is not found", async () => {
  const [member, tenant] = [await server.as('member'), await server.as('tenant')]
  const path = `${ENTRIES}/${(await member.find(ENTRIES, 'Theo Castellan')).id}`
  const changes = [
    ['PUT', path, { kind: 'family', name: 'Boss' }],
    ['DELETE', path],
    ['PATCH', `${path}/member`, { mayIssueKeycards: true }],
    ['DELETE', `${path}/member`],
    ['PUT', `${path}/invitation`, { target: 'pal@example.com' }],
    ['DELETE', `${path}/invitation`]
  ]
  for (const change of changes) {
    expect((await member.send(...change)).status).toBe(403)
    expect((await tenant.send(...change)).status).toBe(404)
  }
  expect((await tenant.send('GET', path)).status).toBe(404)
  expect((await member.send('POST', ENTRIES, { kind: 'staff', name: 'Pal' })).status).toBe(403)
  const bike = { kind: 'vehicle', name: 'Scooter', details: { plate: 'M 1' } }
  expect((await member.send('POST', ENTRIES, bike)).status).toBe(201)
})

test("someone who accepts before onboarding becomes a member under the entry's name", async () => {
  const tenant = await server.as('tenant')
  const { path } = await invite(tenant, ' Sam@Example.com ')
  const sam = await server.as('sam')
  const [invitation] = await invitationsOf(sam)
  expect(invitation).toEqual({
    id: invitation.id,
    name: 'Sam Reed',
    unitNumber: '7A',
    invitedBy: 'Priya Raman'
  })
  expect((await accept(await server.as('stranger'), invitation)).status).toBe(404)

  expect((await accept(sam, invitation)).body).toMatchObject({
    name: 'Sam Reed',
    role: 'member',
    status: 'active',
    householdId: tenant.user.householdId
  })
  expect(await tenant.patch(`${path}/member`, { mayIssueKeycards: true })).toMatchObject({
    userId: sam.user.id,
    invited: null,
    mayIssueKeycards: true
  })
})

test.each([
  ['removed', '/member'],
  ['deleted', '']
])('a member who is %s loses access at once', async (name, suffix) => {
  const [host, guest] = [await server.as('unit2a'), await server.as(name)]
  const { path } = await invite(host, guest.user.email)
  await accept(guest, (await invitationsOf(guest))[0])
  const socket = await guest.socket()

  await host.delete(path + suffix)
  expect(await socket.closed).toBe(SOCKET_UNAUTHENTICATED)
  expect((await guest.send('GET', '/home')).status).toBe(401)
  expect((await server.as(name)).user).toMatchObject({ status: 'pending', householdId: null })
})

test('inviting reveals no account, and pulls nobody out of their household', async () => {
  const [host, neighbour] = [await server.as('unit2d'), await server.as('unit3a')]
  const known = await invite(host, neighbour.user.email)
  const unknown = await invite(host, '(202) 555-0177')
  expect(unknown.entry).toEqual({ ...known.entry, id: unknown.entry.id, invited: '+12025550177' })

  expect(await invitationsOf(neighbour)).toEqual([])
  expect((await accept(neighbour, known.entry)).status).toBe(409)
})

test.runIf(postgresUrl)('accepting two invitations at once joins one household', async () => {
  const guest = await server.as('torn')
  for (const host of ['unit4a', 'unit4d']) await invite(await server.as(host), guest.user.email)
  const answers = await Promise.all((await invitationsOf(guest)).map((each) => accept(guest, each)))
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409])
})

test('an invitation ends when declined, withdrawn, expired, or its sender has gone', async () => {
  const [host, guest] = [await server.as('unit3c'), await server.as('guest')]
  const endings = [
    (_, { id }) => guest.post(`/me/invitations/${id}/decline`),
    (path) => host.delete(`${path}/invitation`),
    () => server.clock.set(addMinutes(server.clock.now(), 30 * MINUTES_PER_DAY)),
    () => host.delete('/me')
  ]
  for (const end of endings) {
    const { path } = await invite(host, guest.user.email)
    const [invitation] = await invitationsOf(guest)
    await end(path, invitation)
    expect(await invitationsOf(guest)).toEqual([])
    expect((await accept(guest, invitation)).status).toBe(404)
  }
})
