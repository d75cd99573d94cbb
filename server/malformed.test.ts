import net from 'node:net'
import { text } from 'node:stream/consumers'

import fc from 'fast-check'
import { beforeAll, describe, expect, test, vi } from 'vitest'

import { errorStatuses } from '@/domain/contracts/errors'

import { httpClient } from './testing/client'
import { routes, validCall } from './testing/routes'
import { addressOf } from './testing/routes/entry'
import { brokenBodies, deeplyNested, oddHeaders, spoil, strayValues } from './testing/routes/spoil'
import { describedRoutes, useScene } from './testing/routes/useScene'

const seed = Number(process.env.MALFORMED_SEED ?? 1)
const CASES_PER_ROUTE = Number(process.env.MALFORMED_CASES ?? 25)
const OVER_THE_LIMIT = 9_000_000

const { server, scene, clearRateLimits } = useScene()
let operations
beforeAll(async () => void (operations = await describedRoutes(scene)))

/** The same valid call always gives the same list, so a case can be picked by its place. */
function casesOf(route, call) {
  const { parameters = [] } = operations[route]
  const spoiled = (part, options?) =>
    call[part] === undefined
      ? []
      : spoil(call[part], part, options)
          .filter(({ path }) => part === 'body' || path !== part)
          .map(({ path, value, verdict }) => ({ name: path, verdict, [part]: value }))
  const stray = parameters
    .filter((parameter) => parameter.in === 'query')
    .flatMap(({ name }) =>
      strayValues.map((value) => ({
        name: `query.${name}`,
        query: { ...call.query, [name]: value }
      }))
    )
  const bodies = [
    ...brokenBodies.map((raw) => ({ name: 'broken JSON', verdict: 'refused', raw })),
    { name: 'oversized', verdict: 'refused', headers: { 'content-length': OVER_THE_LIMIT } },
    ...[deeplyNested, `{"extra":${deeplyNested}}`].map((raw) => ({
      name: 'nested',
      verdict: 'refused',
      raw,
      headers: { 'idempotency-key': 'nested' }
    }))
  ]
  return [
    ...spoiled('params', { typed: false }),
    ...spoiled('query', { typed: false }),
    ...spoiled('body'),
    ...stray,
    ...(route.startsWith('GET') ? [] : bodies),
    ...oddHeaders.map((headers) => ({ name: 'header', headers }))
  ]
}

// Injected, since fetch refuses to send some of these.
async function send(route, who, { raw, headers, ...call }) {
  const { method, path } = addressOf(route, call)
  const answer = await server.app.inject({
    method,
    url: path,
    payload: raw ?? JSON.stringify(call.body),
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${await who.token()}`,
      ...headers
    }
  })
  return {
    status: answer.statusCode,
    text: answer.body,
    isJson: /json/.test(answer.headers['content-type'])
  }
}

function faultIn(route, { status, text, isJson }, verdict) {
  if (status < 300) return verdict === 'refused' && 'accepted'
  // A visitor's link answers with a page, whatever is wrong with its code.
  if (!isJson) return !(route === 'GET /visit/:code' && status === 404) && 'not JSON'
  const { code, message } = JSON.parse(text)
  if (status >= 500 || errorStatuses[code] !== status || !message) return 'no clear refusal'
  return verdict === 'accepted' && `${status} ${code}` !== routes[route].demoRefusal && 'refused'
}

test.each(Object.keys(routes).map((route, index) => [route, index]))('%s', async (route, index) => {
  let valid = await validCall(scene, route)
  const all = casesOf(route, valid.call)
  const count = Math.min(CASES_PER_ROUTE, all.length)
  const [chosen] = fc.sample(fc.subarray([...all.keys()], { minLength: count, maxLength: count }), {
    seed: seed + index,
    numRuns: 1
  })
  const faults = []

  for (const place of chosen) {
    const { name, verdict, ...change } = casesOf(route, valid.call)[place]
    const answer = await send(route, valid.who, { ...valid.call, ...change })
    const fault = faultIn(route, answer, verdict)
    if (fault)
      faults.push(
        `${name} ${fault}: ${JSON.stringify(change).slice(0, 200)} gave ${answer.status} ${answer.text.slice(0, 120)}`
      )
    if (answer.status === 400) continue
    await clearRateLimits()
    // A write that went through may have spent its record.
    if (answer.status < 300 && !route.startsWith('GET')) valid = await validCall(scene, route)
  }

  expect(faults).toEqual([])
})

test.each([
  ['/reservations/%E0%A4%A', 'invalid_input'],
  ['/reservations/a/b/c', 'not_found']
])('the path %s gives %s', async (path, code) => {
  expect(await scene.resident.send('GET', path)).toMatchObject({
    status: errorStatuses[code],
    body: { code }
  })
})

test('oversized headers are refused in the usual shape', async () => {
  expect(
    await scene.resident.send('GET', '/home', undefined, { 'x-filler': 'x'.repeat(20_000) })
  ).toMatchObject({ status: 431, body: { code: 'headers_too_large', message: expect.any(String) } })
})

test('bytes that are not HTTP are refused in the usual shape', async () => {
  const connection = net.connect(Number(new URL(server.origin).port), '127.0.0.1')
  connection.write('Hello\r\n\r\n')
  expect(await text(connection)).toMatch(/^HTTP\/1.1 400 .*\r\n\r\n{"code":"invalid_input",/s)
})

describe('the socket', () => {
  test('names what is wrong with a message, and stays open', async () => {
    const { id } = await scene.resident.post('/calls', { peerId: 'desk' })
    await scene.staff.post(`/calls/${id}/accept`)
    const signal = { type: 'candidate', candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 }
    const messages = [
      ...brokenBodies,
      deeplyNested,
      ...spoil({ type: 'call.signal', id, signal }, 'message').map(
        ({ value }) => JSON.stringify(value) ?? ''
      )
    ]
    const socket = await scene.resident.socket()
    const listener = await scene.staff.socket()
    for (const message of messages) socket.raw.send(message)

    // Messages are handled in order, so this one's arrival shows that the rest are done.
    socket.raw.send(
      JSON.stringify({ type: 'call.signal', id, signal: { type: 'offer', sdp: 'last' } })
    )
    while ((await listener.next('call.signal')).signal.sdp !== 'last');
    const complaints = socket.seen
      .filter(({ type }) => type === 'error')
      .map(({ message }) => message)
    expect(complaints.length).toBeGreaterThan(brokenBodies.length)
    expect(complaints).not.toContain('Something went wrong on our side.')
  })

  test.each([
    ['an oversized message', ['x'.repeat(70_000)], 1009],
    ['text that is not UTF-8', [Buffer.from([0xff])], 1007],
    ['a flood', Array(301).fill('{}'), 1008]
  ])('closes on %s, which is no error of ours', async (_, messages, code) => {
    const logError = vi.spyOn(server.runtime.log, 'error')
    const logDebug = vi.spyOn(server.runtime.log, 'debug')
    const socket = await scene.resident.socket()
    for (const message of messages) socket.raw.send(message, { binary: false })
    expect(await socket.closed).toBe(code)
    expect(logError).not.toHaveBeenCalled()
    expect(logDebug).toHaveBeenCalledTimes(code === 1008 ? 0 : 1)
  })

  test.each(['', '%00', '%ED%A0%80', 'a&token=b', 'x'.repeat(5000)])(
    'turns away bad token %#',
    async (token) => {
      const socket = await httpClient(server.origin, async () => token).socket()
      expect(await socket.closed).toBe(4401)
    }
  )
})
