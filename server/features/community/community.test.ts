import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, test } from 'vitest'

import { users } from '@/db/schema/people'
import { runHook } from '@/server/core/feature'
import { ny, postgresUrl, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })
let owner, member, tenant, landlord, desk

beforeEach(async () => {
  ;[owner, member, tenant, landlord, desk] = await Promise.all(
    ['resident', 'member', 'tenant', 'landlord', 'desk'].map(server.as)
  )
})

const notices = async (who) => (await who.get('/notifications')).items

test('an update reaches every household, and withdrawing it takes the notice back', async () => {
  const socket = await owner.socket()
  const input = { topic: 'policy', title: 'Bicycles', body: 'Use the **side** door.' }
  expect((await owner.send('POST', '/updates', input)).status).toBe(403)
  const { id } = await desk.post('/updates', input)

  await socket.next('community.changed')
  expect(await notices(landlord)).toMatchObject([
    { body: 'Bicycles', link: `/community/updates/${id}` }
  ])
  const first = await landlord.get('/updates?limit=1')
  expect(first.items).toMatchObject([{ id }])
  expect((await landlord.get(`/updates?limit=1&after=${first.next}`)).items[0].id).not.toBe(id)
  expect(await landlord.get(`/updates/${id}`)).toMatchObject(input)
  expect((await owner.send('POST', `/threads/${id}/replies`, { body: 'No' })).status).toBe(404)

  await desk.delete(`/updates/${id}`)
  expect(await notices(landlord)).toEqual([])
})

describe('polls', () => {
  const input = {
    question: 'Paint the lobby?',
    options: ['Yes', 'No'],
    closesAt: ny('01-08 20:00'),
    tenantsMayVote: true
  }
  const open = (extra = {}) => desk.post('/polls', { ...input, ...extra })
  const vote = (who, poll, optionIndex = 0) =>
    who.send('POST', `/polls/${poll.id}/votes`, { optionIndex })
  const read = (who, poll) => who.get(`/polls/${poll.id}`)

  test('the first vote of a unit stands, and results show after voting or closing', async () => {
    const poll = await open()
    expect((await vote(member, poll, 1)).body).toMatchObject({ ballot: 'voted', counts: [0, 1] })
    expect(await vote(owner, poll)).toMatchObject({
      status: 409,
      body: { message: 'Your unit has voted' }
    })
    expect(await read(tenant, poll)).toMatchObject({ ballot: 'open', counts: null })

    server.clock.set(input.closesAt)
    expect((await vote(tenant, poll)).body.message).toBe('This poll has closed.')
    expect((await desk.send('DELETE', `/polls/${poll.id}`)).status).toBe(422)
    expect(await read(tenant, poll)).toMatchObject({ ballot: 'closed', counts: [0, 1] })
  })

  test('a tenant and an owner who lives elsewhere share their unit’s vote', async () => {
    const poll = await open()
    await vote(tenant, poll)
    expect((await vote(landlord, poll)).status).toBe(409)
  })

  test('an owners’ poll takes owners and their members, but no tenant’s household', async () => {
    const poll = await open({ tenantsMayVote: false })
    const lodger = await server.as('lodger')
    await server.db
      .update(users)
      .set({ role: 'member', status: 'active', householdId: tenant.user.householdId })
      .where(eq(users.id, lodger.user.id))
    const statuses = []
    for (const who of [tenant, lodger, desk, landlord, member])
      statuses.push((await vote(who, poll)).status)
    expect(statuses).toEqual([403, 403, 403, 201, 201])
    expect(await read(tenant, poll)).toMatchObject({ ballot: 'owners_only', counts: null })
  })

  test.runIf(postgresUrl)('two members voting at the same moment give one vote', async () => {
    for (let round = 0; round < 10; round++) {
      const poll = await open()
      const answers = await Promise.all([vote(owner, poll, 0), vote(member, poll, 1)])
      expect(answers.map(({ status }) => status).sort()).toEqual([201, 409])
      expect((await read(desk, poll)).counts).toEqual(
        answers.map(({ status }) => Number(status === 201))
      )
    }
  })

  test('bad input names its field', async () => {
    const refusedField = async (extra) =>
      (await desk.send('POST', '/polls', { ...input, ...extra })).body.field
    expect(await refusedField({ options: ['Yes'] })).toBe('options')
    expect(await refusedField({ options: ['Yes', ' yes'] })).toBe('options.1')
    expect(await refusedField({ closesAt: ny('01-05 20:00') })).toBe('closesAt')
    const poll = await open()
    for (const index of [-1, 2, 2 ** 40])
      expect((await vote(owner, poll, index)).body.field).toBe('optionIndex')
  })
})

describe('forum', () => {
  const start = (who = owner) =>
    who.post('/threads', { title: 'Ladder', body: 'Can I borrow one?' })
  const reply = (who, thread, body) => who.post(`/threads/${thread.id}/replies`, { body })
  const bodies = async (who, thread) =>
    (await who.get(`/threads/${thread.id}/replies`)).items.map(({ body }) => body)
  const reported = async (post) =>
    (await desk.get('/desk/reported-posts')).items.find(({ id }) => id === post.id)

  test('replies keep their order and notify the author; an owner elsewhere has no forum', async () => {
    const thread = await start()
    for (const body of ['1', '2', '3', '4']) await reply(tenant, thread, body)
    expect(await bodies(member, thread)).toEqual(['1', '2', '3', '4'])
    expect((await member.get('/threads')).items[0]).toMatchObject({ id: thread.id, replyCount: 4 })
    expect((await notices(owner))[0].link).toBe(`/community/threads/${thread.id}`)
    expect((await landlord.send('GET', '/threads')).status).toBe(403)
  })

  test('posts by someone whom the reader blocked are hidden from that reader only', async () => {
    const [mine, theirs] = [await start(), await start(tenant)]
    await owner.put(`/blocks/${tenant.user.id}`, { blocked: true })
    await reply(tenant, mine, 'Mine is free')
    const listed = (await owner.get('/threads')).items.filter(({ title }) => title === 'Ladder')
    expect(listed).toMatchObject([{ id: mine.id, replyCount: 0 }])
    expect((await owner.send('GET', `/threads/${theirs.id}`)).status).toBe(404)
    expect([await bodies(owner, mine), await notices(owner)]).toEqual([[], []])
    expect(await bodies(member, mine)).toEqual(['Mine is free'])
  })

  test('a reported post goes to staff, who dismiss the report or remove the post', async () => {
    const thread = await start()
    const post = await reply(tenant, thread, 'Buy my ladders')
    for (const who of [owner, owner, member])
      await who.post(`/posts/${post.id}/report`, { reason: 'spam' })
    expect(await reported(post)).toMatchObject({ reasons: ['spam', 'spam'] })
    expect(await notices(desk)).toHaveLength(1)
    expect((await owner.send('GET', '/desk/reported-posts')).status).toBe(403)
    expect((await owner.send('DELETE', `/posts/${post.id}`)).status).toBe(404)

    await desk.delete(`/posts/${post.id}/reports`)
    expect([await reported(post), await bodies(owner, thread)]).toEqual([
      undefined,
      ['Buy my ladders']
    ])
    await desk.delete(`/posts/${post.id}`)
    expect(await bodies(owner, thread)).toEqual([])
    expect(await notices(tenant)).toMatchObject([{ title: 'The front desk removed your reply' }])
  })

  test('deleting an account erases its words and keeps other people’s replies', async () => {
    const [answered, lonely] = [await start(), await start()]
    await reply(tenant, answered, 'Mine is free')
    await reply(owner, answered, 'Thanks')
    await server.inTransaction((ctx) => runHook(ctx, 'userErased', owner.user))
    expect(await tenant.get(`/threads/${answered.id}`)).toMatchObject({
      title: 'Deleted post',
      body: '',
      authorName: null
    })
    expect(await bodies(tenant, answered)).toEqual(['Mine is free'])
    expect((await tenant.send('GET', `/threads/${lonely.id}`)).status).toBe(404)
  })
})
