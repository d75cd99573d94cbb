import AxeBuilder from '@axe-core/playwright'

import { button, expect, ny, test, text } from './harness'

const nowCard = (page) => page.getByTestId('now-card')
const day = (page, name) => page.getByRole('tab', { name })

async function bookRoom(server, name, from, to) {
  const who = await server.as(name)
  const { id: amenityId } = await who.find('/amenities', 'Meeting room')
  return who.post('/reservations', { amenityId, start: ny(from), end: ny(to), confirm: true })
}

/** The page's files still load, as an installed app's do, but the server's routes do not answer. */
const cutOffServer = (page) =>
  page.context().route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort()
  )
const cutOffSocket = (page) => page.context().routeWebSocket(/ws/, (socket) => socket.close())

test('check 2: with no bookings, Home says "Nothing scheduled" and offers to book', async ({
  phones
}) => {
  const page = await phones.open('new')
  await expect(text(page, 'Nothing scheduled')).toBeVisible()
  await expect(button(page, 'Book a service')).toBeVisible()
  await expect(text(page, 'Popular in the building')).toBeVisible()
  await button(page, 'Book an amenity').click()
  await expect(page).toHaveURL(/amenities/)
})

test('a failed load never reads as empty, and Retry recovers', async ({ phones }) => {
  const page = await phones.open('new', '/parcels')
  await page.route('**/home', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'It broke.' } })
  )
  await page.addInitScript(() =>
    Object.keys(localStorage).forEach(
      (key) => key.endsWith(':cache') && localStorage.removeItem(key)
    )
  )
  await page.goto('/app/')
  await expect(text(page, 'This did not load')).toBeVisible()
  await expect(text(page, 'Nothing scheduled')).toHaveCount(0)
  // Connecting the socket loads it once more, which must fail too.
  await page.waitForLoadState('networkidle')
  await page.unroute('**/home')
  await button(page, 'Retry').click()
  await expect(text(page, 'Nothing scheduled')).toBeVisible()
})

test('time moves by itself, offline: next, then now, then earlier today, then gone', async ({
  phones,
  server
}) => {
  await bookRoom(server, 'new', '01-06 10:00', '01-06 11:00')
  const page = await phones.open('new')
  await expect(nowCard(page)).toContainText('Meeting room')
  // An answer still on its way would set the page's clock while it is being moved.
  await page.waitForLoadState('networkidle')
  await page.context().setOffline(true)

  await phones.travelTo(ny('01-06 09:35'))
  await expect(nowCard(page)).toContainText('Next · in 25 min')
  await phones.travelTo(ny('01-06 10:20'))
  await expect(nowCard(page)).toContainText('Now, until 11:00 AM')
  await phones.travelTo(ny('01-06 11:05'))
  await expect(nowCard(page)).toHaveCount(0)
  await expect(button(page, /^Meeting room, Today/).getByText('Meeting room')).toHaveCSS(
    'color',
    'rgb(95, 102, 115)'
  )
  await phones.travelTo(ny('01-07 00:01'))
  await expect(text(page, 'Thursday 7 January')).toBeVisible()
  await expect(text(page, 'Nothing scheduled')).toBeVisible()
})

test('cached at 23:50 and opened offline at 00:05 in Los Angeles, Home says today at 9:00', async ({
  phones,
  server
}) => {
  await bookRoom(server, 'new', '01-07 09:00', '01-07 10:00')
  await phones.travelTo(ny('01-06 23:50'))
  const page = await phones.open('new', '/', { timezoneId: 'America/Los_Angeles' })
  await expect(button(page, /^Meeting room, Tomorrow, 9:00 AM/)).toBeVisible()
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('amenityId'))
  )

  await cutOffServer(page)
  await cutOffSocket(page)
  await phones.travelTo(ny('01-07 00:05'))
  await page.reload()

  await expect(text(page, 'Offline · updated yesterday, 11:50 PM')).toBeVisible()
  await expect(text(page, 'Times are the building’s')).toBeVisible()
  await expect(button(page, /^Open door/)).toBeDisabled()
  await button(page, /^Meeting room, Today, 9:00 AM to 10:00 AM/).click()
  await button(page, 'Cancel booking').click()
  await expect(text(page, /server did not answer/)).toBeVisible()
})

test('a change by staff shows on every device until it is acknowledged on one', async ({
  phones,
  server
}) => {
  const { id } = await bookRoom(server, 'new', '01-08 10:00', '01-08 11:00')
  const [phone, tablet] = [await phones.open('new'), await phones.open('new')]
  await expect(button(tablet, /^Meeting room, Friday 8/)).toBeVisible()

  await (
    await server.as('desk')
  ).post(`/reservations/${id}/move`, {
    start: ny('01-08 14:00'),
    end: ny('01-08 15:00'),
    reason: 'Painting'
  })

  for (const page of [phone, tablet])
    await expect(
      button(page, 'Meeting room, Friday 8, 2:00 PM to 3:00 PM, moved from 10:00 AM, Painting')
    ).toBeVisible()
  await expect(button(tablet, 'Pick another time: Meeting room')).toBeVisible()
  await button(phone, 'OK: Meeting room').click()
  await expect(button(tablet, 'Meeting room, Friday 8, 2:00 PM to 3:00 PM')).toBeVisible()

  await button(phone, /^Meeting room moved/).click()
  await button(phone, 'Notifications, 1 new').click()
  await button(phone, /^Meeting room moved/).click()
  await expect(text(phone, 'From the front desk')).toBeVisible()
})

test('a recommendation books in one tap, a swipe cancels, and both can be undone', async ({
  phones
}) => {
  const page = await phones.open('new')
  const row = button(page, /^Laundry pickup, Tomorrow, 9:00 AM/)
  const offer = button(page, 'Book Thu 9:00 AM · $18.00: Laundry pickup')
  await offer.click()
  await expect(row).toBeVisible()
  await expect(offer).toHaveCount(0)
  await button(page, 'Undo').click()
  await offer.click()

  await row.hover()
  await page.mouse.wheel(300, 0)
  const uncovered = page.getByText('Cancel', { exact: true })
  await expect(uncovered).toBeInViewport({ ratio: 1 })
  await uncovered.click()
  await expect(text(page, 'Laundry pickup cancelled')).toBeVisible()
  await expect(row).toHaveCount(0)
  await button(page, 'Undo').click()
  await expect(row).toBeVisible()

  await button(page, 'Dismiss Private cinema').click()
  await expect(button(page, 'Dismiss Private cinema')).toHaveCount(0)
})

test('the strip sticks, scrolls the list, follows it, and offers to book an empty day', async ({
  phones
}) => {
  const page = await phones.open('resident')
  await day(page, /^Friday 8 January/).click()
  await expect(page.getByRole('heading', { name: 'Friday 8' })).toBeInViewport()
  await expect(button(page, /^Open door/)).not.toBeInViewport()
  await expect(day(page, /^Friday 8 January/)).toHaveAttribute('aria-selected', 'true')

  await day(page, 'Saturday 9 January, nothing scheduled').click()
  await expect(button(page, 'Book a service')).toBeInViewport()
  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, -3000)
    await expect(day(page, /^Wednesday 6 January/)).toHaveAttribute('aria-selected', 'true', {
      timeout: 1000
    })
  }).toPass()

  await day(page, /^Saturday 9 January/).click()
  await button(page, 'Book a service').click()
  await expect(page).toHaveURL(/services\?date=2027-01-09/)
})

test('Home has no axe violations, and nothing overflows at 320 wide with 200% text', async ({
  phones
}) => {
  const violations = async (page) =>
    (await new AxeBuilder({ page }).analyze()).violations.map(
      ({ id, nodes }) => `${id}: ${nodes[0].html}`
    )
  const empty = await phones.open('new', '/', { reducedMotion: 'reduce' })
  await expect(text(empty, 'Nothing scheduled')).toBeVisible()
  expect(await violations(empty)).toEqual([])

  const page = await phones.open('resident', '/', { reducedMotion: 'reduce' })
  await expect(nowCard(page)).toBeVisible()
  expect(await violations(page)).toEqual([])

  await page.setViewportSize({ width: 320, height: 4000 })
  await (
    await page.context().newCDPSession(page)
  ).send('Page.setFontSizes', { fontSizes: { standard: 32 } })
  await page.reload()
  await expect(button(page, /^Car wash, Friday 8/)).toBeVisible()
  const overflowing = await page
    .getByTestId('diary')
    .evaluate((diary) =>
      [...diary.querySelectorAll('[dir=auto]')]
        .filter(
          (element) =>
            !element.closest('[aria-hidden], [role=tablist]') &&
            element.getBoundingClientRect().right > innerWidth
        )
        .map((element) => element.textContent)
    )
  expect(overflowing).toEqual([])
})
