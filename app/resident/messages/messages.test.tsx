import { Linking, NativeModules } from 'react-native'

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { NOW, refusal } from '@/app/testing/fakeServer'
import { renderApp, startApp } from '@/app/testing/renderApp'
import { go } from '@/lib/navigation'

const SEND = 'POST /conversations/desk/messages'

async function showThread() {
  await screen.findByText('Nothing scheduled')
  act(() => go('Conversation', { peerId: 'desk' }))
  await screen.findByLabelText('Call')
}

async function openThread(answers = {}) {
  const server = await renderApp({
    'GET /messages/unread': { count: 0 },
    'GET /conversations/desk': {
      peerId: 'desk',
      name: 'Front desk',
      unitNumber: null,
      blocked: false,
      reachable: true
    },
    'GET /conversations/desk/messages': { items: [] },
    ...answers
  })
  await showThread()
  return server
}

afterEach(() => void (NativeModules.WebRTCModule = null))

test('queued messages survive a restart with their keys, and a refused one does not hold up the next', async () => {
  const server = await openThread()
  for (const body of ['First', 'Second']) {
    fireEvent.changeText(screen.getByLabelText('Message'), body)
    fireEvent.press(screen.getByLabelText('Send'))
    await screen.findByText(body)
  }
  const [lost] = server.sent(SEND)
  const answered = []
  server.answers[SEND] = (request) => {
    answered.push(request)
    if (request.body.body === 'First') throw refusal(429, 'rate_limited', 'Too many tries.')
    return { id: 'second', sentAt: NOW }
  }
  await startApp()
  await showThread()

  await screen.findByText('Not sent. Too many tries.')
  expect(answered.map(({ body }) => body.body)).toEqual(['First', 'Second'])
  expect(answered[0].headers['Idempotency-Key']).toBe(lost.headers['Idempotency-Key'])
  expect(screen.getByText('First')).toBeTruthy()
  fireEvent.press(screen.getByText('Discard'))
  await screen.findByText('No messages yet')
})

test('a phone without WebRTC offers to dial the desk', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  const server = await openThread()
  fireEvent.press(screen.getByLabelText('Call'))
  fireEvent.press(await screen.findByText('Dial the desk: +12025550100'))
  await waitFor(() => expect(screen.queryByText('Calls do not work on this device.')).toBeNull())
  expect(openURL).toHaveBeenCalledWith('tel:+12025550100')
  expect(server.sent('POST /calls')).toEqual([])
})

test('a phone with WebRTC answers with an offer, and closes the connection when the caller hangs up', async () => {
  NativeModules.WebRTCModule = {}
  const iceServers = [{ urls: ['turn:turn.invalid'], username: 'name', credential: 'word' }]
  const server = await openThread({ 'POST /calls/one/accept': { id: 'one', iceServers } })
  const send = jest.spyOn(server.sockets.at(-1), 'send')
  act(() => server.emit({ type: 'call.ringing', id: 'one', name: 'Priya Raman' }))
  fireEvent.press(screen.getByText('Accept'))
  await waitFor(() => expect(send).toHaveBeenCalled())

  const { RTCPeerConnection } = jest.requireMock('react-native-webrtc')
  expect(RTCPeerConnection).toHaveBeenCalledWith({ iceServers })
  expect(JSON.parse(send.mock.calls[0][0])).toEqual({
    type: 'call.signal',
    id: 'one',
    signal: { type: 'offer', sdp: 'v=0' }
  })
  act(() => server.emit({ type: 'call.ended', id: 'one', ending: 'ended' }))
  expect(RTCPeerConnection.mock.results[0].value.close).toHaveBeenCalled()
})
