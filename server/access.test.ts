import { eq } from 'drizzle-orm'
import { beforeAll, expect, test } from 'vitest'

import { users } from '@/db/schema/people'

import { routes, validCall } from './testing/routes'
import { active, addressOf, callers } from './testing/routes/entry'
import { describedRoutes, useScene } from './testing/routes/useScene'

const { server, scene } = useScene()

beforeAll(async () => {
  await server.db
    .update(users)
    .set({ status: 'disabled' })
    .where(eq(users.id, scene.disabled.user.id))
})

const refusals = {
  signedOut: '401 unauthenticated',
  pending: '403 account_pending',
  disabled: '403 account_disabled'
}

function expected({ may, notFound = [], alreadyLinked, demoRefusal }, caller) {
  if (may.includes(caller)) return demoRefusal ?? 'success'
  if (alreadyLinked && active.includes(caller)) return alreadyLinked
  return notFound.includes(caller) ? '404 not_found' : (refusals[caller] ?? '403 forbidden')
}

async function outcome(route, who, call) {
  const { method, path } = addressOf(route, call)
  const { status, body } = await who.send(method, path, call.body)
  return status < 300 ? 'success' : `${status} ${body.code}`
}

test('the table has an entry for every route, and no others', async () => {
  expect(Object.keys(routes).sort()).toEqual(Object.keys(await describedRoutes(scene)).sort())
})

test.each(Object.keys(routes))('%s', async (route) => {
  const entry = routes[route]
  const [first, ...others] = entry.may
  const { who, call } = await validCall(scene, route)
  const outcomes = {}

  // The same call then succeeds, which shows that it was valid and that no refusal spent it.
  for (const caller of callers.filter((each) => !entry.may.includes(each)))
    outcomes[caller] = await outcome(route, scene[caller], call)
  outcomes[first] = await outcome(route, who, call)
  for (const caller of others) {
    const own = await validCall(scene, route, caller)
    outcomes[caller] = await outcome(route, own.who, own.call)
  }

  expect(outcomes).toEqual(
    Object.fromEntries(callers.map((caller) => [caller, expected(entry, caller)]))
  )
})

test.each(callers)('the socket, for %s', async (caller) => {
  const socket = await scene[caller].socket()
  if (['signedOut', 'disabled', 'gate'].includes(caller)) expect(await socket.closed).toBe(4401)
  else expect(socket.seen[0]).toEqual({ type: 'ready' })
  socket.raw.close()
})
