import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { expect, onTestFinished, test, vi } from 'vitest'

import { addMinutes } from '@/domain/rules/time'

import { ny, postgresUrl } from './testing'
import { startProcess } from './testing/process'
import { scratchStorage } from './testing/storage'

// The embedded database takes seconds to recover, and has one writer, so fewer kills show as much.
const KILLS = postgresUrl ? 20 : 3
const WRITERS = 6
const WRITES_BETWEEN_FAULTS = 25
const patiently = { timeout: 120_000, interval: 20 }
const control = process.env.TEST_PG_CTL && JSON.parse(process.env.TEST_PG_CTL)

async function listAll(client, path) {
  const items = []
  for (let after = ''; after !== undefined;) {
    const page = await client.get(`${path}?limit=200&after=${encodeURIComponent(after)}`)
    items.push(...page.items)
    after = page.next
  }
  return items
}

/** Books, logs parcels and reads Home without pause, resending each write under its key until it is answered. */
async function underLoad() {
  const storage = await scratchStorage(process.env.TEST_TEMPLATE)
  const state = {
    server: await startProcess(storage),
    running: true,
    acknowledged: [],
    refusals: []
  }
  onTestFinished(async () => {
    state.running = false
    await state.server.stop('SIGKILL')
    await storage.remove()
  })
  const [resident, desk] = [await state.server.signIn('new'), await state.server.signIn('desk')]
  const as = (person) => state.server.holding(person.accessToken)
  const { id: amenityId } = await as(resident).find('/amenities', 'Game room')

  function write(turn) {
    const start = addMinutes(
      ny('01-12 10:00'),
      Math.floor(turn / 20) * 1440 + (Math.floor(turn / 2) % 10) * 60
    )
    const headers = { 'idempotency-key': `turn-${turn}` }
    return turn % 2
      ? as(resident).send(
          'POST',
          '/reservations',
          { amenityId, start, end: addMinutes(start, 60), confirm: true },
          headers
        )
      : as(desk).send(
          'POST',
          '/parcels',
          { unitId: resident.user.unitId, carrier: `Carrier ${turn}` },
          headers
        )
  }
  let turns = 0
  const writers = Array.from({ length: WRITERS }, async () => {
    while (state.running) {
      const turn = turns++
      const answer = await vi.waitUntil(
        () =>
          write(turn).then(
            (each) => each.status < 500 && each,
            () => false
          ),
        patiently
      )
      if (answer.status === 201) state.acknowledged.push(answer.body.id)
      else state.refusals.push(answer.body)
      if (turn % 5 === 0)
        await as(resident)
          .send('GET', '/home')
          .catch(() => null)
    }
  })

  return {
    state,
    storage,
    resident,
    desk,
    as,
    async progress() {
      const goal = state.acknowledged.length + WRITES_BETWEEN_FAULTS
      await vi.waitUntil(() => state.acknowledged.length >= goal, patiently)
    },
    async expectEachWriteOnce() {
      state.running = false
      await Promise.all(writers)
      const [parcels, reservations, notices] = await Promise.all(
        ['/parcels', '/reservations', '/notifications'].map((path) => listAll(as(resident), path))
      )
      expect(state.refusals).toEqual([])
      expect([...parcels, ...reservations].map(({ id }) => id).sort()).toEqual(
        state.acknowledged.sort()
      )
      expect(notices).toHaveLength(parcels.length)
    }
  }
}

test(
  `after ${KILLS} kills under load every acknowledged write is there once, and due work resumes`,
  { timeout: 600_000 },
  async () => {
    const load = await underLoad()
    for (let kill = 0; kill < KILLS; kill++) {
      await load.progress()
      await load.state.server.stop('SIGKILL')
      load.state.server = await startProcess(load.storage)
    }
    await load.expectEachWriteOnce()

    await load.state.server.stop('SIGKILL')
    load.state.server = await startProcess(load.storage, { DEMO_NOW: ny('01-12 09:30') })
    const later = load.as(await load.state.server.signIn('new'))
    await vi.waitUntil(() => later.find('/notifications', 'Game room at 10:00\u00a0AM'), patiently)
  }
)

// It restarts the database that all tests share, so the Vitest config runs this file last and alone.
test.runIf(control)(
  'after PostgreSQL crashes under load nothing is lost, and sockets hear again',
  async () => {
    const load = await underLoad()
    const before = await load.as(load.resident).socket()
    await load.progress()

    await promisify(execFile)(control[0], [...control.slice(1), '-m', 'immediate', 'restart'], {
      cwd: '/'
    })

    // Being dropped is what tells an app to reconnect and refetch.
    expect(await before.closed).toBe(1012)
    const after = await load.as(load.resident).socket()
    await after.next('parcel.updated')
    await load.progress()
    await load.expectEachWriteOnce()
  }
)
