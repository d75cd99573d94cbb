import { button, expect, test, text } from './harness'
import { browserOptions } from './harness/browser'

test.use({
  launchOptions: {
    ...browserOptions,
    args: [...browserOptions.args, '--use-fake-device-for-media-stream']
  }
})

const radio = (page, name) => page.getByRole('radio', { name, exact: true })

async function pickUnit(page, search, label = 'Unit or name') {
  const field = page.getByLabel(label, { exact: true })
  await field.fill(search)
  await field.press('Enter')
}

test('check 7: a parcel logged for 4B is announced and listed under Arrived, until it is released', async ({
  phones,
  server
}) => {
  const home = await phones.open('resident', '/parcels')
  await expect(button(home, /DHL/)).not.toHaveCount(0)
  const desk = await phones.open('desk', '/desk/parcels')
  await button(desk, 'Log parcels').click()
  await pickUnit(desk, '4b')
  await radio(desk, 'FedEx').click()
  await expect(desk.getByRole('checkbox', { name: /Refrigerate · It is cheese\./ })).toBeChecked()
  await button(desk, 'Log parcel').click()

  await expect(text(home, 'A parcel has arrived')).toBeVisible({ timeout: 10_000 })
  await expect(button(home, /FedEx.*Refrigerate: requested/)).toBeVisible()
  expect((await (await server.as('resident')).get('/parcels?direction=expected')).items).toEqual([])

  await expect(text(desk, '1 parcel logged. Last: Unit 4B · FedEx')).toBeVisible()
  await expect(desk.getByLabel('Unit or name', { exact: true })).toBeFocused()
  await expect(desk.getByLabel('Carrier')).toHaveValue('FedEx')

  await desk.getByRole('link', { name: /back/i }).click()
  await pickUnit(desk, 'castellan', 'Find by unit or name')
  await desk.getByRole('checkbox', { name: /^Unit 4B · FedEx/ }).click()
  await desk.getByRole('checkbox', { name: /^Unit 4B · DHL/ }).click()
  await button(desk, 'Release 2 parcels').click()
  await radio(desk, 'Theo Castellan').click()
  await button(desk, 'Release').click()
  await expect(desk.getByRole('checkbox')).toHaveText([/Unit 4B · UPS/])
  await expect(text(home, 'By Theo Castellan')).toHaveCount(2)
})

test('a parcel is logged with a photo, which follows it to the right unit', async ({
  phones,
  server
}) => {
  const desk = await phones.open('desk', '/desk/parcels', { permissions: ['camera'] })
  await button(desk, 'Log parcels').click()
  await desk.getByLabel('Unit or name', { exact: true }).fill('Priya')
  await button(desk, /^Unit 7A/).click()
  await desk.getByLabel('Carrier').fill('Florist')
  await button(desk, 'Add a photo').click()
  await desk.waitForFunction(() => document.querySelector('video')?.readyState === 4)
  await button(desk, 'Take photo').click()
  await expect(button(desk, 'Retake')).toBeVisible()
  await button(desk, 'Log parcel').click()
  await expect(button(desk, 'Add a photo')).toBeVisible()

  await desk.getByRole('link', { name: /back/i }).click()
  await button(desk, 'Details of Unit 7A · Florist').click()
  await button(desk, 'Wrong unit').click()
  await pickUnit(desk, '2C', 'The right unit or name')
  await expect(button(desk, 'Change the unit')).toBeVisible()
  await button(desk, 'Correct the unit').click()
  await expect(desk.getByRole('checkbox', { name: /^Unit 2C · Florist/ })).toBeVisible()

  const owner = await server.as('new')
  const [{ photoUrl }] = (await owner.get('/parcels')).items
  expect((await owner.send('GET', photoUrl)).headers.get('content-type')).toBe('image/jpeg')
  expect((await (await server.as('tenant')).send('GET', photoUrl)).status).toBe(404)
})

test('staff assign and confirm a request, then move and cancel it with a reason that Home shows', async ({
  phones,
  server
}) => {
  const home = await phones.open('new')
  const desk = await phones.open('desk')
  const resident = await server.as('new')
  const { id } = await resident.find('/services', 'Small repairs')
  await expect(button(desk, /^Actions for/)).not.toHaveCount(0)
  await resident.post('/service-requests', { serviceId: id, slotStart: server.clock.now() })

  const task = desk.getByRole('group', { name: /^Small repairs, unit 2C/ })
  await button(task, /^Assign:/).click()
  await button(desk, 'Marcus Bell').click()
  await expect(button(task, /^Assigned to Marcus Bell/)).toBeVisible()
  await button(task, /^Confirm:/).click()
  await expect(button(task, /^Start:/)).toBeVisible()

  await button(task, /^Actions for/).click()
  await button(desk, 'Move').click()
  await radio(desk, '11:00 AM').click()
  await button(desk, 'Confirm').click()
  await expect(text(desk, 'Give the resident a reason.')).toBeVisible()
  await desk.getByLabel('Reason').fill('The plumber is late')
  await button(desk, 'Confirm').click()
  await expect(
    button(home, /^Small repairs, Today, 11:00 AM.*moved from 8:00 AM, The plumber is late$/)
  ).toBeVisible()

  await button(task, /^Actions for/).click()
  await button(desk, 'Cancel with a reason').click()
  await desk.getByLabel('Reason').fill('The part is missing')
  await button(desk, 'Cancel and tell them').click()
  await expect(task).toBeHidden()
  await expect(button(home, /^Small repairs.*Cancelled, The part is missing$/)).toBeVisible()
})
