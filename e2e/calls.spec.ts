import { button, expect, ny, test, text } from './harness'
import { browserOptions } from './harness/browser'

test.use({
  launchOptions: {
    ...browserOptions,
    args: [
      ...browserOptions.args,
      '--use-fake-device-for-media-stream',
      '--allow-loopback-in-peer-connection',
      '--disable-features=WebRtcHideLocalIpsWithMdns'
    ]
  }
})

const withMicrophone = { permissions: ['microphone'] }

/** Keeps the page's connection within the test's reach, and its audio on loopback. */
const watchConnection = (page) =>
  page.evaluate(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(config) {
        super(config)
        window.connection = this
      }
      async addIceCandidate(signal) {
        if (signal.candidate.includes(' 127.0.0.1 ')) await super.addIceCandidate(signal)
      }
    }
  })

const packetsReceived = (page) =>
  page.evaluate(
    async () =>
      [...(await window.connection.getStats()).values()].find(({ type }) => type === 'inbound-rtp')
        ?.packetsReceived ?? 0
  )

const microphoneOf = (page) =>
  page.evaluate(() => {
    const { enabled, readyState } = (window.microphone ??= window.connection.getSenders()[0].track)
    return { enabled, readyState }
  })

async function openOnline(phones, name: string, path: string) {
  const page = await phones.open(name, path, withMicrophone)
  // The app reloads its account once its socket is ready.
  const ready = page.waitForResponse('**/me')
  await page.reload()
  await ready
  await watchConnection(page)
  return page
}

test('the first of the staff to answer takes a call, and both sides hear each other', async ({
  phones
}) => {
  const desk = await openOnline(phones, 'desk', '/desk/inbox')
  const porter = await openOnline(phones, 'porter', '/desk/inbox')
  const maya = await openOnline(phones, 'resident', '/messages/with/desk')
  await button(maya, 'Call').click()
  await expect(text(porter, 'Incoming call')).toBeVisible()
  await button(desk, 'Accept').click()
  await expect(text(porter, 'Incoming call')).toHaveCount(0)

  for (const page of [maya, desk]) {
    await expect(text(page, 'On the call')).toBeVisible()
    await expect.poll(() => packetsReceived(page)).toBeGreaterThan(10)
  }
  await button(maya, 'Mute').click()
  expect(await microphoneOf(maya)).toEqual({ enabled: false, readyState: 'live' })

  await button(desk, 'Hang up').click()
  await expect(text(maya, 'Call ended')).toBeVisible()
  expect((await microphoneOf(maya)).readyState).toBe('ended')
})

test('a desk that does not answer leaves a line in the thread and a number to dial', async ({
  phones,
  server
}) => {
  const desk = await (await server.as('desk')).socket()
  const maya = await openOnline(phones, 'resident', '/messages/with/desk')
  await button(maya, 'Call').click()
  await desk.next('call.ringing')
  await phones.travelTo(ny('01-06 08:01'))

  await expect(text(maya, 'Nobody answered.')).toBeVisible()
  await expect(button(maya, 'Dial the desk: +12025550100')).toBeVisible()
  await expect(text(maya, /^Call not answered/)).toBeVisible()
})
