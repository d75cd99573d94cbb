import { beforeEach, describe, expect, test, vi } from 'vitest'

import { buildApp } from '@/server/app'
import { runDueJobs, runSweeps } from '@/server/jobs/worker'
import { testCardPayments } from '@/server/ports/cardPayments'
import { useTestServer } from '@/server/testing'
import { amountsBilled, orderFor, ticketOf } from '@/server/testing/dining'

describe('with a card processor', () => {
  const processor = {
    paymentPage: (order) => `https://pay.example/?${new URLSearchParams(order)}`,
    charge: vi.fn(),
    refund: vi.fn()
  }
  const server = useTestServer({ fresh: true, ports: { cardPayments: processor } })
  let me, desk, order

  beforeEach(async () => {
    processor.charge.mockReset().mockImplementation(testCardPayments.charge)
    processor.refund.mockReset()
    ;[me, desk] = await Promise.all(['new', 'desk'].map(server.as))
    order = await me.post('/orders', await orderFor(me, undefined, { payWith: 'card' }))
  })

  const pay = (token, key?) =>
    me.send('POST', `/orders/${order.id}/pay`, { token }, key && { 'idempotency-key': key })
  const current = () => me.get(`/orders/${order.id}`)
  const cancel = () => me.post(`/orders/${order.id}/cancel`)

  /** Starts a payment that the processor answers only when the returned function is called. */
  async function slowPayment(key?) {
    let paying
    const answer = await new Promise((asked) => {
      processor.charge.mockImplementationOnce(() => new Promise(asked))
      paying = pay('slow', key)
    })
    return (outcome) => (answer(outcome), paying)
  }

  test.each([
    ['test_decline', 'failed'],
    ['test_no_answer', 'card_pending']
  ])('%s leaves the payment %s with no ticket, until a retry pays', async (token, payment) => {
    expect((await pay(token)).body).toMatchObject({ status: 'placed', payment })
    expect(await ticketOf(desk, order)).toBeUndefined()
    expect(
      (await desk.send('POST', `/queue/order/${order.id}/status`, { status: 'preparing' })).status
    ).toBe(404)

    server.clock.advance(9)
    expect((await pay('test_approve')).body).toMatchObject({ payment: 'paid', payBy: null })
    server.clock.advance(120)
    await server.work()
    expect(await ticketOf(desk, order)).toMatchObject({ status: 'placed' })
    expect(processor.refund).not.toHaveBeenCalled()
  })

  test('a payment that is resent, double-tapped or repeated later is charged once', async () => {
    const finish = await slowPayment('key')
    expect((await pay('slow', 'key')).body.payment).toBe('card_pending')
    expect((await pay('test_approve')).status).toBe(409)
    expect((await me.send('POST', `/orders/${order.id}/charge-to-unit`)).status).toBe(409)
    await finish('paid')
    for (const again of [await pay('slow', 'key'), await pay('test_approve')])
      expect(again.body.payment).toBe('paid')
    await me.post(`/orders/${order.id}/charge-to-unit`)

    expect(processor.charge.mock.calls).toEqual([[order.id, 1200, 'slow']])
    expect(await amountsBilled(server, me)).toEqual([])
  })

  test('ten payments at once make one charge', async () => {
    await Promise.all(Array.from({ length: 10 }, () => pay('test_approve')))
    expect(processor.charge).toHaveBeenCalledOnce()
    expect((await current()).payment).toBe('paid')
  })

  test('an unpaid order is cancelled after 10 minutes, by a server that never saw it placed', async () => {
    await pay('test_decline')
    const { database, ports } = server.runtime
    const restarted = await buildApp({ database, ports, logLevel: 'error' })
    server.clock.advance(9.99)
    await runSweeps(restarted.runtime)
    expect((await current()).status).toBe('placed')

    server.clock.set(order.payBy)
    expect((await pay('test_approve')).status).toBe(409)
    await runSweeps(restarted.runtime)
    await runDueJobs(restarted.runtime)
    await restarted.app.close()

    expect(await current()).toMatchObject({ status: 'cancelled', payment: 'failed' })
    expect((await me.get('/notifications')).items).toMatchObject([
      { body: 'It was not paid within 10 minutes.' }
    ])
    expect(processor.charge).toHaveBeenCalledOnce()
    expect(processor.refund).not.toHaveBeenCalled()
  })

  test('a charge begun in time is waited for', async () => {
    server.clock.advance(9.5)
    const finish = await slowPayment()
    server.clock.advance(0.6)
    await server.work()
    expect((await finish('paid')).body).toMatchObject({ status: 'placed', payment: 'paid' })
  })

  test('a charge that succeeds after its order was cancelled is refunded', async () => {
    const finish = await slowPayment()
    await cancel()
    await server.work()
    processor.refund.mockClear()

    expect((await finish('paid')).body.status).toBe('cancelled')
    await server.work()
    expect(processor.refund.mock.calls).toEqual([[order.id]])
    expect(await ticketOf(desk, order)).toBeUndefined()
  })

  test('a charge with no answer is refunded when the order lapses, and again in case it lands late', async () => {
    await pay('test_no_answer')
    await pay('test_decline')
    for (const [minutes, refunds] of [
      [10, 1],
      [60, 2]
    ]) {
      server.clock.advance(minutes)
      await server.work()
      expect(processor.refund).toHaveBeenCalledTimes(refunds)
    }
  })

  test('charging the unit instead takes back a card charge that had no answer', async () => {
    await pay('test_no_answer')
    await me.post(`/orders/${order.id}/charge-to-unit`)
    await server.work()
    expect(processor.refund).toHaveBeenCalledWith(order.id)
    expect(await amountsBilled(server, me)).toEqual([1200])
    expect(await ticketOf(desk, order)).toBeDefined()
  })

  test('the refund of a cancelled order is retried until the processor takes it', async () => {
    await pay('test_approve')
    processor.refund.mockRejectedValueOnce(new Error('Down'))
    await cancel()
    for (let round = 0; round < 3; round++) {
      await server.work()
      server.clock.advance(1)
    }
    expect(processor.refund).toHaveBeenCalledTimes(2)
  })

  test('the processor’s page gets the amount and a way back that the server chose', async () => {
    const { url } = await me.get(`/orders/${order.id}/payment-page?returnTo=web`)
    expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
      orderId: order.id,
      amount: '1200',
      returnUrl: `${server.origin}/app/dining/pay/${order.id}`
    })
  })
})

describe('with none', () => {
  const server = useTestServer({ ports: { cardPayments: undefined } })

  test('there is no card option, and test tokens do not work', async () => {
    const me = await server.as('new')
    expect(await me.get('/payment-options')).toEqual({ card: 'none', unit: true })
    expect(
      (await me.send('POST', '/orders', await orderFor(me, undefined, { payWith: 'card' }))).status
    ).toBe(422)
    const { id } = await me.post('/orders', await orderFor(me))
    expect((await me.send('POST', `/orders/${id}/pay`, { token: 'test_approve' })).status).toBe(422)
  })
})
