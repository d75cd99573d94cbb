import { describe, expect, test } from 'vitest'

import { readBuildingSettings } from '@/server/settings'
import { manualClock } from '@/server/testing/clock'
import { startGateway, startMailServer } from '@/server/testing/outside'

import { buildingPorts } from './buildingPorts'
import { signature, signedGateway } from './gateway'
import { localNotifier } from './notifier'
import { smtpMailer } from './smtp'

const settingsOf = (environment) => readBuildingSettings(environment, '')
const portsFor = (environment) =>
  buildingPorts(settingsOf(environment), { name: 'Elm Court', currency: 'GBP' })
const door = { accessPointId: 'a', name: 'Lobby', kind: 'door', floor: null }

describe('the gateway', () => {
  test('signs the example of Standard Webhooks as its libraries do', () => {
    expect(
      signature(
        'whsec_MfKQ9r8GKYqrTwjUPD8ILPZIo2LaLaSw',
        'msg_p5jXN8AQM9LWM0D4loKWxJek',
        1614265330,
        '{"test": 2432232314}'
      )
    ).toBe('v1,g0hM9SsE+OTPJTGt/tmIKtSyZlE3uFJELVlNIOLJ1OE=')
  })

  test('carries codes, cards and doors, and only what the operator lists', async () => {
    const statuses = {
      'sms.send': 'sent',
      'card.charge': 'failed',
      'card.refund': 'refunded',
      'door.open': 'refused'
    }
    const { url, secret, calls } = await startGateway(({ type }) => ({ status: statuses[type] }))
    const connected = {
      GATEWAY_URL: url,
      GATEWAY_SECRET: secret,
      GATEWAY_PAYMENT_PAGE: 'https://pay.example.com/?shop=1'
    }
    const { codeSender, cardPayments, doorController } = portsFor({
      ...connected,
      GATEWAY_HANDLES: 'sms,cards,doors'
    })
    await codeSender.send({ channel: 'phone', target: '+12025550141' }, '123456')
    expect(await cardPayments.charge('o', 1250, 't')).toBe('failed')
    await cardPayments.refund('o')
    expect(await doorController.open(door)).toBe('refused')
    expect(calls.map(({ data }) => data)).toEqual([
      { to: '+12025550141', text: expect.stringContaining('123456') },
      { orderId: 'o', amount: 1250, currency: 'GBP', token: 't' },
      { orderId: 'o' },
      door
    ])
    expect(
      cardPayments.paymentPage({ orderId: 'o', amount: 1250, returnUrl: 'concierge://pay' })
    ).toBe(
      'https://pay.example.com/?shop=1&orderId=o&amount=1250&currency=GBP&returnUrl=concierge%3A%2F%2Fpay'
    )
    expect(portsFor({ ...connected, GATEWAY_HANDLES: 'sms' })).toMatchObject({
      codeSender: { channels: ['phone'] },
      notifier: localNotifier,
      cardPayments: undefined,
      doorController: undefined
    })
  })

  test.each([
    ['answered 500', (response) => response.writeHead(500).end('{"status":"opened"}')],
    ['answered 307', (response) => response.writeHead(307, { location: '/again' }).end()],
    ['documented shape', (response) => response.end('<html>OK</html>')],
    ['documented shape', () => ({ status: 'paid' })],
    ['too long', () => ({ status: 'opened', padding: 'x'.repeat(100_000) })],
    ['UND_ERR_SOCKET', (response) => response.destroy()]
  ])('a wrong answer fails once, saying "%s"', async (cause, answer) => {
    const mock = await startGateway((_call, response) => answer(response))
    await expect(
      signedGateway({ ...mock, clock: manualClock() })('door.open', door)
    ).rejects.toThrow(cause)
    expect(mock.calls).toHaveLength(1)
  })

  test.each([
    ['never starts', () => {}],
    ['never ends', (response) => response.write('{"status":')]
  ])('an answer that %s runs out of time', async (_name, answer) => {
    const mock = await startGateway((_call, response) => answer(response))
    await expect(
      signedGateway({ ...mock, clock: manualClock(), timeLimitMs: 300 })('door.open', door)
    ).rejects.toThrow('did not answer in time')
  })
})

describe('SMTP', () => {
  const contact = { channel: 'email', target: 'maya@example.com' }

  test('signs in and mails the code', async () => {
    const mail = await startMailServer({
      onAuth: ({ username, password }, _session, done) =>
        done(null, { user: `${username} ${password}` })
    })
    const { codeSender } = portsFor({
      ...mail.settings,
      SMTP_USER: 'desk',
      SMTP_PASSWORD: 'p@ss:#'
    })
    expect(codeSender.channels).toEqual(['email'])
    await codeSender.send(contact, '012345')
    expect(await mail.next()).toMatchObject({
      user: 'desk p@ss:#',
      to: [contact.target],
      code: '012345',
      content: expect.stringContaining('From: Elm Court <desk@example.com>')
    })
  })

  test('sends nothing in the clear unless told to', async () => {
    const { settings } = await startMailServer()
    await expect(
      portsFor({ ...settings, SMTP_SECURITY: '' }).codeSender.send(contact, '012345')
    ).rejects.toThrow('STARTTLS')
  })

  test('fails when the server refuses or stays silent', async () => {
    const refusing = await startMailServer({
      onRcptTo: (_to, _session, done) => done(new Error('Mailbox full'))
    })
    await expect(portsFor(refusing.settings).codeSender.send(contact, '012345')).rejects.toThrow(
      'Mailbox full'
    )
    const silent = await startMailServer({ onConnect() {} })
    await expect(
      smtpMailer(
        settingsOf(silent.settings),
        'Elm',
        300
      )({ to: contact.target, subject: '', text: '' })
    ).rejects.toMatchObject({ code: 'ETIMEDOUT' })
  })
})
