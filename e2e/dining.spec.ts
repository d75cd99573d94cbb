import { testCardPayments } from '@/server/ports/cardPayments'
import { orderFor, ticketOf } from '@/server/testing/dining'

import { button, expect, test, text } from './harness'

test('check 8: a vegan is warned before a cheese dish is added', async ({ phones, server }) => {
  const page = await phones.open('tenant', '/dining')
  await button(page, /^Lobby Café/).click()
  await page.getByRole('checkbox', { name: 'My diet' }).click()
  await expect(text(page, 'Avocado toast')).toBeVisible()
  await expect(text(page, 'Grilled cheese')).toBeHidden()
  await page.getByRole('checkbox', { name: 'My diet' }).click()

  await button(page, 'Add Grilled cheese').click()
  await expect(
    text(page, 'Grilled cheese contains dairy, which your vegan diet excludes.')
  ).toBeVisible()
  await button(page, 'Leave it out').click()
  await expect(button(page, /^Continue/)).toBeHidden()

  await button(page, 'Add Grilled cheese').click()
  await button(page, 'Add anyway').click()
  await button(page, 'Continue · 1 item · $11.00').click()
  await button(page, /^Delivery/).click()
  await page.getByRole('radio', { name: 'Tomorrow' }).click()
  await page.getByRole('radio', { name: '12:30 PM' }).click()
  await expect(text(page, '$13.00')).toBeVisible()
  await button(page, 'Charge to unit').click()
  await expect(text(page, 'Charged to your unit')).toBeVisible()

  const desk = await server.as('desk')
  const ticket = await desk.find('/queue?kind=order', 'Lobby Café: Lunch delivery')
  await desk.post(`/queue/order/${ticket.id}/status`, { status: 'preparing' })
  await expect(text(page, /^Being prepared$/)).toBeVisible()
  await expect(button(page, 'Cancel order')).toBeHidden()
})

test('check 9: a declined order shows failed and makes no kitchen ticket', async ({
  phones,
  server
}) => {
  const [member, desk] = await Promise.all(['member', 'desk'].map(server.as))
  const page = await phones.open('member')
  await button(page, 'Order food').click()
  await button(page, /^Lobby Café/).click()
  await button(page, /^Pickup/).click()
  await button(page, /^As soon as possible/).click()
  await button(page, 'Add Flat white').click()
  await button(page, 'More: Flat white').click()
  await button(page, 'Continue · 2 items · $9.00').click()
  await expect(button(page, 'Pay by card')).toBeVisible()
  await expect(button(page, 'Charge to unit')).toBeHidden()
  await button(page, 'Pay by card').click()
  await button(page, 'Test card that is declined').click()

  await expect(text(page, /^Payment failed: the card was declined/)).toBeVisible()
  const [order] = (await member.get('/orders')).items
  expect(await ticketOf(desk, order)).toBeUndefined()

  await page.getByRole('link', { name: /back/i }).click()
  await expect(page.getByTestId('now-card')).toContainText('Payment failed')
  await button(page.getByTestId('now-card'), 'Pay').click()
  await button(page, 'Test card that pays').click()
  await expect(text(page, 'Paid by card')).toBeVisible()
  expect(await ticketOf(desk, order)).toMatchObject({ detail: '2 × Flat white' })
})

test('a recommended dish, and then the last order, fill the cart', async ({ phones, server }) => {
  // The tenant's other habits rank higher.
  const tenant = await server.as('tenant')
  for (const { refType, refId } of (await tenant.get('/home')).recommendations)
    await tenant.put(`/recommendations/${refType}/${refId}`, { dismissed: refType !== 'dish' })
  const page = await phones.open('tenant')
  await button(page, 'Order · $16.00: Mushroom udon').click()
  await button(page, /^Pickup/).click()
  await page.getByRole('radio', { name: '7:00 PM' }).click()
  await expect(button(page, 'More: Mushroom udon')).toBeVisible()

  await text(page, /^Venue$/).click()
  await button(page, 'Order again').click()
  await button(page, 'Start a new order').click()
  await page.getByRole('radio', { name: '7:00 PM' }).click()
  await button(page, 'Charge to unit').click()
  await expect(text(page, /1 × Mushroom udon.*1 × Edamame/s)).toBeVisible()

  await button(page, 'Cancel order').click()
  await button(page, 'Cancel the order').click()
  await expect(text(page, 'Refunded to your unit')).toBeVisible()
})

test('a manager adds a dish and marks it sold out, which an open cart shows at once', async ({
  phones
}) => {
  const desk = await phones.open('desk', '/manage/venues')
  await button(desk, /^Lobby Café/).click()
  await button(desk, 'Add a dish').click()
  await desk.getByLabel('Name').fill('Cortado')
  await desk.getByLabel('Menu section').fill('Drinks')
  await desk.getByLabel('Price (USD)').fill('4.255')
  await button(desk, 'Save').click()
  await expect(text(desk, 'Enter an amount.')).toBeVisible()
  await desk.getByLabel('Price (USD)').fill('4.2')
  await button(desk, 'Save').click()

  const page = await phones.open('new', '/dining')
  await button(page, /^Lobby Café/).click()
  await button(page, 'Add Cortado').click()
  await button(page, 'Continue · 1 item · $4.20').click()
  await button(page, /^Dine in/).click()
  await button(page, /^As soon as possible/).click()

  await button(desk, 'Mark sold out: Cortado').click()
  await expect(text(page, 'Remove Cortado to go on.')).toBeVisible()
  await expect(button(page, 'Charge to unit')).toBeDisabled()
})

test.describe('with a processor that has its own page', () => {
  // This page takes the card at once, so it is only the redirect back.
  test.use({
    ports: {
      cardPayments: {
        ...testCardPayments,
        paymentPage: ({ returnUrl }) => `${returnUrl}?token=test_approve`
      }
    }
  })

  test('the token that it returns pays the order', async ({ phones, server }) => {
    const me = await server.as('new')
    const { id } = await me.post('/orders', await orderFor(me, undefined, { payWith: 'card' }))
    const page = await phones.open('new', `/dining/pay/${id}`)
    await button(page, 'Enter card details').click()
    await expect(text(page, 'Paid by card')).toBeVisible()
    await expect(page).toHaveURL(`/app/diary/order/${id}`)
  })
})
