import { button, expect, ny, test, text } from './harness'

const radio = (page, name) => page.getByRole('radio', { name, exact: true })
const seat = (page, name) => page.getByRole('checkbox', { name: `Seat ${name}`, exact: true })
const tomorrow = (page) => page.getByRole('tab', { name: 'Thursday 7 January', exact: true })

test('check 3: with the meeting room booked 10:00 to 11:00, another user sees 10:30 as unavailable', async ({
  phones
}) => {
  const page = await phones.open('tenant', '/book')
  await button(page, 'Amenities').click()
  await button(page, /^Meeting room/).click()
  await tomorrow(page).click()
  await radio(page, '10:00 AM').click()
  await button(page, 'Longer').click()
  await button(page, 'More: Pastry basket').click()
  await expect(text(page, 'Pastry basket contains dairy, egg')).toBeVisible()
  await button(page, 'Add anyway').click()
  await expect(text(page, 'Catering $24.00')).toBeVisible()
  await button(page, 'Confirm').click()
  await expect(
    button(page, 'Meeting room, Tomorrow, 10:00 AM to 11:00 AM, With catering')
  ).toBeVisible()

  const other = await phones.open('new', '/amenities?date=2027-01-07')
  await button(other, /^Meeting room/).click()
  await expect(radio(other, '10:30 AM, unavailable')).toBeDisabled()
  await expect(radio(other, '11:00 AM')).toBeEnabled()
  await radio(other, '9:30 AM').click()
  await expect(button(other, 'Longer')).toBeDisabled()
})

test('check 4: a weekly laundry pickup for 4 weeks puts 4 requests on Home, and can be renewed', async ({
  phones
}) => {
  const page = await phones.open('new')
  await button(page, 'Book a service').click()
  await button(page, /^Laundry pickup/).click()
  await tomorrow(page).click()
  await radio(page, '9:00 AM').click()
  await radio(page, 'Weekly').click()
  await page.getByLabel('Until').fill('2027-12-31')
  await expect(text(page, 'A repeat has at most 12 dates')).toBeVisible()
  await radio(page, '4 weeks').click()
  await expect(text(page, '4 dates will be booked')).toBeVisible()
  await button(page, 'Confirm').click()
  for (const [index, day] of ['Tomorrow', 'Thu 14 Jan', 'Thu 21 Jan', 'Thu 28 Jan'].entries())
    await expect(
      button(page, new RegExp(`^Laundry pickup, ${day}, 9:00 AM.*${index + 1} of 4$`))
    ).toBeVisible()

  await button(page, 'Renew: Laundry pickup').click()
  await expect(text(page, 'Thu 25 Feb, 9:00 AM')).toBeVisible()
  await button(page, 'Confirm').click()
  await expect(button(page, /^Laundry pickup, Thu 4 Feb, 9:00 AM.*1 of 4$/)).toBeVisible()
})

test('check 5: of two who confirm the last seat at once, one wins and the other sees "Seat taken"', async ({
  phones,
  server
}) => {
  const neighbour = await server.as('unit2a')
  const { id } = await neighbour.find('/amenities', 'Private cinema')
  const show = { start: ny('01-07 19:00'), end: ny('01-07 20:00') }
  await neighbour.post('/reservations', {
    amenityId: id,
    ...show,
    seats: [1, 2, 3, 4, 5, 6, 8, 9, 10, 11, 12],
    confirm: true
  })

  const pages = []
  for (const name of ['new', 'tenant']) {
    const page = await phones.open(name, `/amenities/${id}?date=2027-01-07`)
    await radio(page, '7:00 PM, 1 left').click()
    await expect(seat(page, '6, unavailable')).toBeDisabled()
    await seat(page, 7).click()
    await page.getByLabel('Notes (optional)').fill('Subtitles, please')
    pages.push(page)
  }
  const answers = pages.map((page) =>
    page.waitForResponse(
      (answer) => answer.url().endsWith('/reservations') && answer.request().method() === 'POST'
    )
  )
  await Promise.all(pages.map((page) => button(page, 'Confirm').click()))
  const statuses = (await Promise.all(answers)).map((answer) => answer.status())
  expect(statuses.toSorted()).toEqual([201, 409])

  const [winner, loser] = [201, 409].map((status) => pages[statuses.indexOf(status)])
  await expect(button(winner, /^Private cinema, Tomorrow, 7:00 PM.*Seat 7$/)).toBeVisible()
  await expect(text(loser, 'Seat taken')).toBeVisible()
  await expect(radio(loser, '7:00 PM, unavailable')).toBeDisabled()
  await expect(loser.getByLabel('Notes (optional)')).toHaveValue('Subtitles, please')
})

test('a hold is let go on leaving, and one that runs out can be taken again', async ({
  phones,
  server
}) => {
  const neighbour = await server.as('unit2a')
  const { id } = await neighbour.find('/amenities', 'Loading dock')
  const isFree = async () =>
    (await neighbour.get(`/amenities/${id}/slots?date=2027-01-07`)).items.find(
      ({ start }) => start === ny('01-07 10:00')
    ).free
  const page = await phones.open('new', '/amenities?date=2027-01-07')
  async function hold() {
    await button(page, /^Loading dock/).click()
    await radio(page, '10:00 AM').click()
    await expect(page.getByRole('timer')).toHaveText(/Held for you for [45]:\d\d/)
    expect(await isFree()).toBe(false)
  }

  await hold()
  await page.getByRole('link', { name: /back/i }).click()
  await expect.poll(isFree).toBe(true)

  await hold()
  await page.getByLabel('Notes (optional)').fill('A sofa')
  await phones.travelTo(ny('01-06 08:06'))
  await expect(text(page, 'Your hold ran out')).toBeVisible()
  expect(await isFree()).toBe(true)
  await button(page, 'Hold it again').click()
  await button(page, 'Confirm').click()
  await expect(button(page, 'Loading dock, Tomorrow, 10:00 AM to 11:00 AM, A sofa')).toBeVisible()
  expect(await isFree()).toBe(false)
})

test('a series names the date that was full, which is booked into it later', async ({
  phones,
  server
}) => {
  const neighbour = await server.as('unit2a')
  const { id } = await neighbour.find('/services', 'Small repairs')
  await neighbour.post('/service-requests', { serviceId: id, slotStart: ny('01-21 09:00') })

  const page = await phones.open('new', `/services/${id}?date=2027-01-07`)
  await radio(page, '9:00 AM').click()
  await radio(page, 'Weekly').click()
  await expect(text(page, '3 dates will be booked · 1 skipped')).toBeVisible()
  await expect(text(page, 'Thu 21 Jan, 9:00 AM · That time is fully booked.')).toBeVisible()
  await button(page, 'Confirm').click()
  await expect(text(page, '3 dates booked, 1 skipped')).toBeVisible()
  await expect(button(page.getByRole('dialog'), /^Thu 21 Jan/)).toBeVisible()
  await button(page, 'Done').click()
  await expect(text(page, /^Weekly · 1 of 3 · Thu 21 Jan skipped/)).toBeVisible()

  await button(page, /^Actions for Small repairs, Tomorrow/).click()
  await button(page, 'Book Thu 21 Jan').click()
  await expect(radio(page, '9:00 AM, unavailable')).toBeDisabled()
  await expect(button(page, 'Confirm')).toBeDisabled()
  await radio(page, '10:00 AM').click()
  await button(page, 'Confirm').click()
  await expect(button(page, /^Small repairs, Thu 21 Jan, 10:00 AM.*3 of 4$/)).toBeVisible()
})

test('from another zone, a resident books again from the history and moves seats far ahead', async ({
  phones,
  server
}) => {
  const page = await phones.open('resident', '/book', { timezoneId: 'America/Los_Angeles' })
  await button(page, /^Book again: Car wash/)
    .first()
    .click()
  await button(page, 'Pick another time').click()
  await expect(radio(page, 'Blue Volvo')).toBeChecked()
  await expect(text(page, 'Shown in building time')).toBeVisible()
  await button(page, 'Confirm').click()
  await expect(button(page, /^Car wash, Today, 9:00 AM.*Blue Volvo$/)).toBeVisible()

  await button(page, /^Actions for Private cinema, Today/).click()
  await button(page, 'Move').click()
  await expect(button(page, 'Confirm')).toBeDisabled()
  await button(page, 'Choose a date').click()
  await page.getByLabel('Date', { exact: true }).fill('2028-02-10')
  await expect(button(page, 'Next week')).toBeDisabled()
  await seat(page, 7).click()
  await button(page, 'Confirm').click()
  await expect(text(page, 'Private cinema moved')).toBeVisible()
  const [moved] = (await (await server.as('resident')).get('/reservations')).items
  expect(moved).toMatchObject({
    start: '2028-02-11T00:00:00.000Z',
    end: '2028-02-11T02:00:00.000Z',
    seats: [5, 6, 7]
  })
})

test('rebooking what the desk cancelled keeps its length and seats, and clears the old row', async ({
  phones,
  server
}) => {
  const [me, desk] = await Promise.all(['new', 'desk'].map(server.as))
  const { id } = await me.post('/reservations', {
    amenityId: (await me.find('/amenities', 'Private cinema')).id,
    start: ny('01-08 15:00'),
    end: ny('01-08 17:00'),
    seats: [3, 4],
    confirm: true
  })
  await desk.post(`/reservations/${id}/cancel`, { reason: 'A repair' })
  const page = await phones.open('new')
  const cancelled = button(page, /^Private cinema, Friday 8.*Cancelled, A repair$/)

  await button(page, 'Pick another time: Private cinema').click()
  await expect(button(page, 'Confirm')).toBeDisabled()
  await page.getByRole('link', { name: /back/i }).click()
  await expect(cancelled).toBeVisible()

  await button(page, 'Pick another time: Private cinema').click()
  await radio(page, /^6:00 PM/).click()
  await button(page, 'Confirm').click()
  await expect(
    button(page, 'Private cinema, Friday 8, 6:00 PM to 8:00 PM, Seats 3, 4')
  ).toBeVisible()
  await expect(cancelled).toBeHidden()
})

test('"Book again" names the price, and clears the row that the desk cancelled', async ({
  phones,
  server
}) => {
  const [me, desk] = await Promise.all(['new', 'desk'].map(server.as))
  const { created } = await me.post('/service-requests', {
    serviceId: (await me.find('/services', 'Laundry pickup')).id,
    slotStart: ny('01-08 09:00')
  })
  await desk.post(`/service-requests/${created[0].id}/cancel`, { reason: 'No driver' })
  const page = await phones.open('new')
  await button(page, /^Actions for Laundry pickup/).click()
  await button(page, 'Book again').click()
  await expect(page.getByRole('dialog')).toContainText('$18.00')
  await button(page, 'Confirm').click()
  await expect(button(page, /^Laundry pickup, .*Requested$/)).toBeVisible()
  await expect(button(page, /^Laundry pickup, .*Cancelled/)).toBeHidden()
})

test('a time that a neighbour took since the grid was drawn is refused, and the grid catches up', async ({
  phones,
  server
}) => {
  const neighbour = await server.as('unit2a')
  const { id } = await neighbour.find('/amenities', 'Meeting room')
  const page = await phones.open('new', `/amenities/${id}?date=2027-01-07`)
  await expect(radio(page, '10:00 AM')).toBeEnabled()
  // Connecting the socket loads the grid once more.
  await page.waitForLoadState('networkidle')
  await neighbour.post('/reservations', {
    amenityId: id,
    start: ny('01-07 10:00'),
    end: ny('01-07 11:00'),
    confirm: true
  })

  await radio(page, '10:00 AM').click()
  await expect(text(page, 'That time is already taken.')).toBeVisible()
  await expect(radio(page, '10:30 AM, unavailable')).toBeDisabled()
  await expect(button(page, 'Confirm')).toBeDisabled()
})

test('at 320 wide with 200% text, every time of the grid stays on one line', async ({ phones }) => {
  const page = await phones.open('new', '/amenities?date=2027-01-07', {
    viewport: { width: 320, height: 640 }
  })
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } })
  await page.reload()
  await button(page, /^Loading dock/).click()
  await expect(radio(page, '10:00 AM')).toBeVisible()
  const heights = await page
    .getByRole('radio')
    .getByText(/[AP]M$/)
    .evaluateAll((times) => times.map((time) => time.clientHeight))
  expect(new Set(heights).size).toBe(1)
})
