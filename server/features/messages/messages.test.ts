import { beforeEach, expect, test } from 'vitest'

import { runHook } from '@/server/core/feature'
import { postgresUrl, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })
let maya, priya, noah, desk, porter

beforeEach(async () => {
  ;[maya, priya, noah, desk, porter] = await Promise.all(
    ['resident', 'tenant', 'new', 'desk', 'porter'].map(server.as)
  )
})

const path = (peer) => `/conversations/${peer.user?.id ?? peer}`
const say = (from, peer, body, extra = {}) =>
  from.post(`${path(peer)}/messages`, { body, ...extra })
const attempt = (from, peer, body = 'Hello') =>
  from.send('POST', `${path(peer)}/messages`, { body })
const bodies = async (who, peer) =>
  (await who.get(`${path(peer)}/messages`)).items.map(({ body }) => body)
const unread = async (who) => (await who.get('/messages/unread')).count
const read = (who, peer, { sentAt }) => who.post(`${path(peer)}/read`, { upTo: sentAt })
async function notices(who, minutesLater = 1) {
  server.clock.advance(minutesLater)
  await server.work()
  return (await who.get('/notifications')).items.filter(({ link }) => link.startsWith('/messages'))
}

test('the demo leaves one unread message from the desk', async () => {
  expect((await maya.get('/conversations')).items).toMatchObject([
    { peerId: 'desk', name: 'Front desk', unread: 1 }
  ])
  expect([await unread(maya), await unread(noah), await unread(desk)]).toEqual([1, 0, 0])
})

test('all staff share a resident’s thread, live, and one reads it for all', async () => {
  const [atDesk, atHome] = [await porter.socket(), await noah.socket()]
  const asked = await say(noah, 'desk', 'Is the pool open?')
  expect(await atDesk.next('message.new')).toMatchObject({
    id: asked.id,
    conversationId: asked.conversationId
  })
  expect((await desk.get('/conversations')).items[0]).toMatchObject({
    name: 'Noah Whitfield',
    unitNumber: '2C',
    preview: 'Is the pool open?',
    unread: 1
  })

  await read(porter, noah, asked)
  expect(await unread(desk)).toBe(0)
  const answer = await say(desk, noah, 'Until nine.')
  await atHome.next('message.new')
  expect((await atHome.next('message.new')).id).toBe(answer.id)
  expect((await noah.get('/conversations/desk/messages')).items).toMatchObject([
    { senderName: 'Elena Marsh', mine: false },
    { mine: true }
  ])
  expect(await bodies(priya, 'desk')).toEqual([])
})

test('neighbours are reached through the directory, and nobody else sees what they say', async () => {
  expect((await attempt(maya, noah)).status).toBe(404)
  expect((await maya.send('GET', path(noah))).status).toBe(404)
  expect((await attempt(maya, maya)).status).toBe(404)
  await say(noah, maya, 'Hello, neighbour')
  await say(maya, noah, 'Welcome')

  expect(await maya.get(path(noah))).toMatchObject({ name: 'Noah Whitfield', unitNumber: null })
  expect((await maya.get('/conversations')).items[0]).toMatchObject({
    peerId: noah.user.id,
    unitNumber: null,
    unread: 1
  })
  expect(await bodies(noah, maya)).toEqual(['Welcome', 'Hello, neighbour'])
  expect(await bodies(priya, maya)).toEqual([])
  expect(await bodies(desk, noah)).toEqual([])
  expect(await bodies(await server.as('member'), 'desk')).toEqual([])
})

test('a block stops both from writing, and is not revealed to the blocked', async () => {
  await say(priya, maya, 'Hello')
  await maya.put(`/blocks/${priya.user.id}`, { blocked: true })
  expect((await attempt(priya, maya)).body.message).toBe('Maya Castellan cannot be reached.')
  expect((await attempt(maya, priya)).body.message).toBe('Unblock Priya Raman first.')
  expect(await priya.get(path(maya))).toMatchObject({ blocked: false, reachable: false })
  await maya.put(`/blocks/${priya.user.id}`, { blocked: false })
  expect((await attempt(priya, maya)).status).toBe(201)
})

test('a pending user reaches the desk and nobody else', async () => {
  const pending = await server.as('stranger')
  await say(pending, 'desk', 'I have just moved in.')
  await say(desk, pending, 'Welcome!')
  expect(await unread(pending)).toBe(1)
  expect((await attempt(pending, maya)).body.code).toBe('account_pending')
  expect((await pending.send('GET', `${path(maya)}/messages`)).body.code).toBe('account_pending')
})

test('messages of one moment keep their order across pages, and reading stops where it is told', async () => {
  const sent = []
  for (const body of ['1', '2', '3', '4', '5']) sent.push(await say(priya, maya, body))
  const first = await maya.get(`${path(priya)}/messages?limit=3`)
  const rest = await maya.get(`${path(priya)}/messages?after=${first.next}`)
  expect([...first.items, ...rest.items].map(({ body }) => body).join('')).toBe('54321')

  const before = await unread(maya)
  await read(maya, priya, sent[2])
  await read(maya, priya, sent[0])
  expect(await unread(maya)).toBe(before - 3)
  await read(maya, priya, { sentAt: '2100-01-01T00:00:00Z' })
  await say(priya, maya, '6')
  expect(await unread(maya)).toBe(before - 4)
})

test('a message repeated long after is still one message', async () => {
  const first = await say(noah, 'desk', 'Once', { clientKey: 'a' })
  server.clock.advance(10 * 24 * 60)
  await server.work()
  expect((await say(noah, 'desk', 'Once', { clientKey: 'a' })).id).toBe(first.id)
  expect(await bodies(noah, 'desk')).toEqual(['Once'])
})

test.runIf(postgresUrl)('simultaneous first messages make one conversation', async () => {
  const keys = ['a', 'a', 'a', 'b', 'c']
  const sent = await Promise.all(
    keys.flatMap((clientKey) => [
      say(maya, priya, 'Hi', { clientKey }),
      say(priya, maya, 'Hi', { clientKey })
    ])
  )
  expect(new Set(sent.map(({ conversationId }) => conversationId)).size).toBe(1)
  expect(await bodies(maya, priya)).toHaveLength(6)
})

test('a run of messages gives one notification, and one read at once gives none', async () => {
  await read(maya, priya, await say(priya, maya, 'Seen at once'))
  expect(await notices(maya)).toEqual([])

  for (const body of ['First', 'Second', 'Third']) await say(priya, maya, body)
  expect(await notices(maya, 20)).toMatchObject([
    { title: 'Priya Raman', body: 'First', link: `/messages/with/${priya.user.id}` }
  ])
  const last = await say(priya, maya, 'Still there?')
  expect(await notices(maya)).toMatchObject([{ body: 'Still there?' }])
  await read(maya, priya, last)
  expect(await notices(maya)).toEqual([])
  expect(await notices(priya)).toEqual([])
})

test('bad input and a flood are refused with the cause', async () => {
  for (const body of [' ', 'x'.repeat(4001), 'a\0b'])
    expect((await attempt(noah, 'desk', body)).status).toBe(400)
  expect((await attempt(noah, 'nobody')).status).toBe(400)
  expect((await attempt(desk, 'desk')).status).toBe(404)
  expect((await attempt(desk, crypto.randomUUID())).status).toBe(404)
  for (let count = 0; count < 300; count++) await say(noah, 'desk', 'Hello')
  expect((await attempt(noah, 'desk')).status).toBe(429)
})

test('deleting an account erases its conversations and what others were told of them', async () => {
  await say(priya, maya, 'Private')
  await say(priya, 'desk', 'Private')
  expect(await notices(maya)).toHaveLength(1)
  await server.inTransaction((ctx) => runHook(ctx, 'userErased', priya.user))
  expect(await notices(maya)).toEqual([])
  for (const who of [maya, desk])
    expect(JSON.stringify(await who.get('/conversations'))).not.toContain('Private')
})
