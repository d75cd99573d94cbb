import { button, expect, ny, test, text } from './harness'

test('two taps call the usual car, which the Now card follows to "Got it"', async ({
  phones,
  server
}) => {
  const desk = await server.as('desk')
  const page = await phones.open('resident')
  const nowCard = page.getByTestId('now-card')
  await button(page, 'Call car').click()
  await expect(text(page, 'Blue Volvo to Front entrance')).toBeVisible()
  await button(page, 'Bring it now').click()
  await expect(nowCard).toContainText('Waiting for the valet')

  const { id } = await desk.find('/queue?kind=valet', 'Valet: Blue Volvo')
  await desk.post(`/queue/valet/${id}/status`, { status: 'retrieving' })
  await expect(nowCard).toContainText('Your car is on its way')
  await desk.post(`/queue/valet/${id}/status`, { status: 'ready' })
  await expect(nowCard).toContainText('Your car is readyFront entrance · since 8:00 AM')

  await button(nowCard, 'Got it').click()
  await expect(nowCard).not.toContainText('Your car')
  expect((await desk.get(`/valet-requests/${id}`)).status).toBe('closed')
})

test('a car is called for later in building time, and cancelled', async ({ phones, server }) => {
  const page = await phones.open('resident', '/car', { timezoneId: 'America/Los_Angeles' })
  await page.getByRole('radio', { name: 'Garage exit' }).click()
  await page.getByRole('radio', { name: 'Later' }).click()
  await page.getByLabel('Time at the building').fill('07:15')
  await button(page, 'Ask the valet').click()
  await expect(text(page, 'That time has already passed.')).toBeVisible()
  await page.getByLabel('Date').fill('2027-01-07')
  await button(page, 'Ask the valet').click()

  await expect(text(page, 'Tomorrow, 7:15 AM · building time')).toBeVisible()
  expect((await (await server.as('desk')).get('/queue?kind=valet')).items).toMatchObject([
    { due: ny('01-07 07:15'), detail: 'KLM 4821 · Garage exit' }
  ])
  await button(page, 'Cancel request').click()
  await expect(text(page, /^Cancelled$/)).toBeVisible()
})

test('with no vehicle, adding one leads on to calling it', async ({ phones }) => {
  const page = await phones.open('new')
  await button(page, 'Call car').click()
  await button(page, 'Add a vehicle').click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Red Mini')
  await page.getByRole('textbox', { name: 'Plate' }).fill('ABC 123')
  await button(page, 'Save').click()
  await expect(page.getByRole('radio', { name: 'Red Mini' })).toBeChecked()
  await button(page, 'Ask the valet').click()
  await expect(button(page, 'Cancel request')).toBeVisible()
})

test('calling the car in place of a call that the desk cancelled clears that one', async ({
  phones,
  server
}) => {
  const [me, desk] = await Promise.all(['resident', 'desk'].map(server.as))
  const { vehicles } = await me.get('/valet')
  const { id } = await me.post('/valet-requests', {
    vehicleEntryId: vehicles[0].id,
    pickupPoint: 'Garage exit'
  })
  await desk.post(`/queue/valet/${id}/status`, { status: 'cancelled', reason: 'The ramp is shut' })
  const page = await phones.open('resident', `/diary/valet/${id}`)
  await expect(text(page, 'Cancelled by the desk: The ramp is shut')).toBeVisible()
  await button(page, 'Pick another time').click()
  await button(page, 'Ask the valet').click()
  await expect.poll(async () => (await me.get(`/diary/valet/${id}`)).change).toBeFalsy()
})
