import { button, expect, test, text } from './harness'

async function write(page, body: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body)
  await button(page, 'Send').click()
}

test('messages typed offline arrive once and in order, across a reload and a lost answer', async ({
  phones,
  server
}) => {
  const page = await phones.open('new', '/messages/with/desk')
  const [desk, { user }] = [await server.as('desk'), await server.as('new')]
  const arrived = async () =>
    (await desk.get(`/conversations/${user.id}/messages`)).items.map(({ body }) => body)
  await expect(text(page, 'No messages yet')).toBeVisible()

  await page.context().setOffline(true)
  await write(page, 'First')
  await write(page, 'Second')
  await expect(text(page, 'Waiting for a connection')).toHaveCount(2)
  expect(await arrived()).toEqual([])

  // The server gets the first message, and the phone never hears so.
  await page.route('**/conversations/desk/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.continue()
    await route.fetch()
    await route.abort()
  })
  await page.context().setOffline(false)
  await expect.poll(arrived).toEqual(['First'])
  await page.goto('about:blank')
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await page.goto('/app/messages/with/desk')

  await expect.poll(arrived).toEqual(['Second', 'First'])
  await expect(text(page, /Sending|Waiting/)).toHaveCount(0)
  for (const body of ['First', 'Second']) await expect(text(page, body)).toHaveCount(1)
})

test('neighbours talk live, and a message refused by a block keeps its text', async ({
  phones
}) => {
  const maya = await phones.open('resident', '/messages')
  const priya = await phones.open('tenant', '/messages')
  await button(priya, 'New message').click()
  await priya.getByLabel('Search by name or unit').fill('4b')
  await button(priya, /Maya Castellan/).click()
  await write(priya, '<b>Hello</b>')

  await button(maya, /Priya Raman.*1 new/).click()
  await button(maya, 'Block Priya Raman').click()
  await button(maya, 'Block').click()
  await expect(button(maya, 'Unblock Priya Raman')).toBeVisible()
  await write(priya, 'Are you there?')
  await expect(text(priya, 'Not sent. Maya Castellan cannot be reached.')).toBeVisible()

  await button(maya, 'Unblock Priya Raman').click()
  await expect(button(maya, 'Send')).toBeVisible()
  await button(priya, 'Retry').click()
  await expect(text(maya, 'Are you there?')).toBeVisible()
  await expect(text(maya, '<b>Hello</b>')).toBeVisible()
})

test('a pending user writes from the waiting screen, and staff answer from the inbox', async ({
  phones,
  server
}) => {
  await (
    await server.as('stranger')
  ).post('/me/onboarding', { name: 'Ada Byrne', unitNumber: '5A', role: 'tenant' })
  const ada = await phones.open('stranger')
  const desk = await phones.open('desk', '/desk/inbox')
  await button(ada, 'Message the front desk').click()
  await write(ada, 'I moved in today.')
  await expect(button(ada, 'Call')).toHaveCount(0)

  await button(desk, /Ada Byrne.*1 new/).click()
  await write(desk, 'Welcome, Ada.')
  await expect(text(ada, 'Welcome, Ada.')).toBeVisible()
  await expect
    .poll(async () => (await (await server.as('porter')).get('/messages/unread')).count)
    .toBe(0)
})

test('asking the concierge to book reaches the thread and Home, where it can be cancelled', async ({
  phones
}) => {
  const page = await phones.open('new', '/messages')
  await button(page, 'Ask concierge to book…').click()
  await page.getByLabel('What to book').fill('Opera tickets')
  await page.getByLabel('Time', { exact: true }).fill('20:15')
  await button(page, 'Ask the concierge').click()
  await expect(text(page, 'Please book: Opera tickets, Thu 7 Jan, 8:15 PM')).toBeVisible()

  await page.goto('/app')
  await button(page, /^Actions for Opera tickets, Tomorrow, 8:15 PM/).click()
  await button(page, 'Cancel request').click()
  await expect(text(page, 'The front desk will be told.')).toBeVisible()
  await button(page, 'Cancel request').click()
  await expect(text(page, 'Nothing scheduled')).toBeVisible()
})
