import { building, fakeServer, resident } from '@/app/testing/fakeServer'

import { connectRealtime } from './realtime'
import { saveSession } from './session'

test('the socket reconnects after 1 s doubling to 30 s, and starts over once it is back', async () => {
  jest.useFakeTimers()
  const server = fakeServer({})
  await saveSession({ accessToken: 'access', refreshToken: 'refresh', user: resident, building })
  const stop = connectRealtime()
  function secondsToReconnect() {
    const [droppedAt, count] = [Date.now(), server.sockets.length]
    server.sockets.at(-1).onclose({ code: 1006 })
    while (server.sockets.length === count) jest.advanceTimersByTime(500)
    return (Date.now() - droppedAt) / 1000
  }

  expect(Array.from({ length: 7 }, secondsToReconnect)).toEqual([1, 2, 4, 8, 16, 30, 30])
  server.emit({ type: 'ready' })
  expect(secondsToReconnect()).toBe(1)
  stop()
})
