import { expect, test } from 'vitest'

import { jobs } from '@/db/schema/plumbing'
import { notify, withdrawNotices } from '@/server/features/notifications/service'
import { runDueJobs } from '@/server/jobs/worker'
import { signedGateway } from '@/server/ports/gateway'
import { useTestServer } from '@/server/testing'
import { startGateway } from '@/server/testing/outside'

import { pushingNotifier } from './service'

const server = useTestServer({ fresh: true })
const notice = { topic: 'parcels', title: 'A parcel', body: 'From UPS', link: '/parcels' }

async function setUp(answer) {
  const mock = await startGateway(answer)
  server.runtime.ports.notifier = pushingNotifier(signedGateway({ ...mock, clock: server.clock }))
  const me = await server.as('new')
  for (const deviceToken of ['old', 'current'])
    await me.post('/devices', { deviceToken, platform: 'ios' })
  const tell = (user = me.user.id) => server.inTransaction((ctx) => notify(ctx, { user }, notice))
  return { calls: mock.calls, me, tell }
}

test('a push is retried under one id, and a dead token is dropped', async () => {
  const answers = [{ status: 'busy' }, { status: 'sent', deadTokens: ['old'] }, { status: 'sent' }]
  const { calls, me, tell } = await setUp(() => answers.shift())
  await tell()
  expect((await me.get('/notifications')).items).toMatchObject([{ title: 'A parcel' }])
  await runDueJobs(server.runtime)
  server.clock.advance(1)
  await runDueJobs(server.runtime)
  expect(calls.map(({ id }) => id)).toEqual([calls[0].id, calls[0].id])
  expect(calls[1].data.devices).toHaveLength(2)

  await tell()
  await runDueJobs(server.runtime)
  expect(calls[2].data).toEqual({
    devices: [{ deviceToken: 'current', platform: 'ios' }],
    title: 'A parcel',
    body: 'From UPS',
    data: { link: '/parcels' }
  })
})

test('a push whose process died while sending is taken up when its lease ends', async () => {
  const { calls, tell } = await setUp(() => ({ status: 'sent' }))
  await tell()
  const [{ name }] = await server.db.select().from(jobs)
  await new Promise((claimed) => {
    const neverFinishing = { name, maxAttempts: 1, run: () => new Promise(claimed) }
    void runDueJobs({ ...server.runtime, features: [{ jobs: [neverFinishing] }] })
  })

  await runDueJobs(server.runtime)
  expect(calls).toEqual([])
  server.clock.advance(1)
  await runDueJobs(server.runtime)
  expect(calls).toMatchObject([{ data: { title: 'A parcel' } }])
  expect(await server.db.select().from(jobs)).toEqual([])
})

test('nothing is pushed without a device, once withdrawn, or after signing out', async () => {
  const { calls, me, tell } = await setUp(() => ({ status: 'sent' }))
  await tell((await server.as('tenant')).user.id)
  expect(await server.db.select().from(jobs)).toEqual([])
  await tell()
  await server.inTransaction((ctx) => withdrawNotices(ctx, { user: me.user.id }, notice.link))
  await runDueJobs(server.runtime)
  await tell()
  await me.post('/auth/sign-out')
  await runDueJobs(server.runtime)
  expect(calls).toEqual([])
})
