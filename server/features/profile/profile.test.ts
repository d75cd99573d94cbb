import { eq, sql } from 'drizzle-orm'
import { expect, test } from 'vitest'

import { charges, households } from '@/db/schema/people'
import { chargeHousehold, changeUser } from '@/server/features/people/service'
import { postgresUrl, useTestServer } from '@/server/testing'

const server = useTestServer({ fresh: true })

const charge = ({ user }, reference: string) =>
  server.inTransaction((ctx) =>
    chargeHousehold(ctx, {
      householdId: user.householdId,
      userId: user.id,
      description: reference,
      amount: 1500,
      reference
    })
  )

async function tablesHolding(text: string) {
  const { rows } = await server.db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`
  )
  const holding = []
  for (const { tablename } of rows) {
    const found = await server.db.execute(
      sql`select 1 from ${sql.identifier(tablename)} each where strpos(each::text, ${text}) > 0`
    )
    if (found.rows.length > 0) holding.push(tablename)
  }
  return holding
}

test('people change their own settings, but never their unit, role or permissions', async () => {
  const tenant = await server.as('tenant')
  const changes = { name: 'Priya R', mutedTopics: ['parcels'], inDirectory: false }
  expect(
    await tenant.patch('/me', { ...changes, dietaryTags: ['nut-free', 'nut-free'] })
  ).toMatchObject({ ...changes, dietaryTags: ['nut-free'] })
  await (await server.as('desk')).post('/parcels', { unitId: tenant.user.unitId, carrier: 'DHL' })
  expect((await tenant.get('/notifications')).items).toEqual([])

  for (const body of [
    {},
    { name: ' ' },
    { name: 'P', role: 'staff' },
    { permissions: ['manage'] },
    { unitId: tenant.user.unitId },
    { email: 'a@example.com' }
  ])
    expect((await tenant.send('PATCH', '/me', body)).status).toBe(400)
  expect(await (await server.as('waiting')).patch('/me', { name: 'Wanda' })).toMatchObject({
    name: 'Wanda',
    status: 'pending'
  })
})

test("a new contact counts only with its code, and never takes another account's", async () => {
  const tenant = await server.as('tenant')
  const target = '202 555 0188'
  await tenant.post('/me/contact/code', { target })
  const code = server.codes.get('+12025550188')
  const wrong = await tenant.send('PUT', '/me/contact', {
    target,
    code: code === '000000' ? '111111' : '000000'
  })
  expect(wrong.body.message).toContain('4 attempts left')
  expect((await tenant.get('/me')).user.phone).toBeNull()
  expect(await tenant.put('/me/contact', { target, code })).toMatchObject({ phone: '+12025550188' })

  const taken = 'resident@example.com'
  expect(await tenant.post('/me/contact/code', { target: taken })).toEqual({ ok: true })
  expect(
    (await tenant.send('PUT', '/me/contact', { target: taken, code: server.codes.get(taken) }))
      .status
  ).toBe(409)
})

test("charges are paged, and shown only to the household's residents and tenants", async () => {
  const newcomer = await server.as('new')
  for (const reference of ['a', 'b', 'c']) await charge(newcomer, reference)
  const first = await newcomer.get('/charges?limit=2')
  const rest = await newcomer.get(`/charges?after=${encodeURIComponent(first.next)}`)
  expect([...first.items, ...rest.items].map((each) => each.description).sort()).toEqual([
    'a',
    'b',
    'c'
  ])
  expect((await (await server.as('landlord')).get('/charges')).items).toEqual([])
  for (const name of ['member', 'desk'])
    expect((await (await server.as(name)).send('GET', '/charges')).status).toBe(403)
})

test("a member's deletion erases them and keeps their charges without the name", async () => {
  const [resident, member] = [await server.as('resident'), await server.as('member')]
  await charge(member, 'Pizza')
  await member.send('PATCH', '/me', { name: 'Theodore Erased' }, { 'idempotency-key': 'one' })
  await server.anonymous.post('/auth/request-code', { email: member.user.email })
  await member.send('DELETE', '/me', undefined, { 'idempotency-key': 'two' })

  expect((await member.send('GET', '/me')).status).toBe(401)
  expect(await tablesHolding('Theodore Erased')).toEqual([])
  // The limit on codes outlives the account by minutes, or deleting one would reset it.
  expect(await tablesHolding(member.user.email)).toEqual(['rate_limits'])
  expect(await resident.find('/household/entries', 'Theo Castellan')).toBeUndefined()
  expect((await resident.get('/charges')).items).toContainEqual(
    expect.objectContaining({ description: 'Pizza', userName: null })
  )
  expect((await server.as('member')).user).toMatchObject({ status: 'pending', name: '' })
})

test("the last resident's deletion ends the household and erases its entries", async () => {
  const resident = await server.as('resident')
  const { householdId } = resident.user
  await charge(resident, 'Flowers')
  await resident.delete('/me')

  const [household] = await server.db
    .select()
    .from(households)
    .where(eq(households.id, householdId))
  expect(household.endedAt).toBe(server.clock.now())
  expect((await server.as('member')).user).toMatchObject({ status: 'pending', householdId: null })
  for (const text of ['Iris Castellan', '+12025550141'])
    expect(await tablesHolding(text)).toEqual([])
  expect(await server.db.$count(charges, eq(charges.reference, 'Flowers'))).toBe(1)
})

test('staff and pending users can delete their accounts, but not the last manager', async () => {
  for (const name of ['porter', 'waiting'])
    expect(await (await server.as(name)).delete('/me')).toEqual({ ok: true })
  const answer = await (await server.as('desk')).send('DELETE', '/me')
  expect([answer.status, answer.body.message]).toEqual([
    409,
    expect.stringContaining('only manager')
  ])
})

test.runIf(postgresUrl)('of two managers who leave at once, one stays', async () => {
  const managers = [await server.as('desk'), await server.as('porter')]
  await server.inTransaction((ctx) =>
    changeUser(ctx, managers[1].user.id, { permissions: ['manage'] })
  )
  const answers = await Promise.all(managers.map((each) => each.send('DELETE', '/me')))
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409])
})
