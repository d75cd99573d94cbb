import { expect, test } from 'vitest'

import { useTestServer } from '../testing'

import { playScene } from './script'

const server = useTestServer()

test('the script sends each of the five socket events, round after round', async () => {
  const socket = await (await server.as('resident')).socket()
  const events = ['parcel.updated', 'message.new', 'valet.status', 'order.status', 'invite.new']
  for (const [turn, type] of [...events, ...events].entries()) {
    await playScene(server.runtime, turn)
    expect(await socket.next(type)).toHaveProperty('id')
  }
})
