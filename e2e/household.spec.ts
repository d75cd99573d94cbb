import { button, expect, test, text } from './harness'

const field = (page, label: string) => page.getByRole('textbox', { name: label, exact: true })

test('a resident adds a vehicle, edits it and deletes it', async ({ phones }) => {
  const page = await phones.open('new', '/profile')
  await button(page, /Household/).click()
  await page.getByRole('radio', { name: 'Vehicles' }).click()
  await button(page, 'Add vehicle').click()
  await field(page, 'Name').fill('Red Mini')
  await button(page, 'Save').click()
  await expect(text(page, 'Enter the plate.')).toBeVisible()
  await field(page, 'Plate').fill('ABC 123')
  await button(page, 'Save').click()

  await button(page, /Red Mini.*ABC 123/).click()
  await field(page, 'Plate').fill('XYZ 789')
  await button(page, 'Save').click()
  await button(page, /Red Mini.*XYZ 789/).click()
  await field(page, 'Name').fill('Unsaved')
  await button(page, 'Delete Red Mini').click()
  await button(page, 'Delete').click()
  await expect(text(page, 'No vehicles listed')).toBeVisible()
})

test('an invited person joins, and is signed out when their access is removed', async ({
  phones
}) => {
  const guest = await phones.open('iris')
  const host = await phones.open('resident', '/household?tab=kid')
  await button(host, /Iris Castellan/).click()
  await button(host, 'Invite as a member').click()
  await field(host, 'Their email or phone').fill('iris@example.com')
  await button(host, 'Invite').click()

  await expect(text(guest, 'Join unit 4B?')).toBeVisible()
  await button(guest, 'Accept').click()
  await expect(guest.getByRole('tab', { name: /Home/ })).toBeVisible()

  await host.getByRole('switch', { name: 'May issue keycards' }).click()
  await expect(host.getByRole('switch', { name: 'May issue keycards' })).toBeChecked()
  await button(host, 'Remove access').click()
  await button(host, 'Remove').click()
  await expect(button(guest, 'Send code')).toBeVisible()
})

test('a tenant changes their settings and phone, then deletes the account', async ({
  phones,
  server
}) => {
  const page = await phones.open('tenant', '/profile')
  await page.getByRole('checkbox', { name: 'Nut-free' }).click()
  for (const name of ['Parcels', 'Valet', 'List me in the directory'])
    await page.getByRole('switch', { name }).click()
  await button(page, /Add a phone/).click()
  await field(page, 'New phone').fill('202 555 0188')
  await button(page, 'Send code').click()
  await expect(field(page, 'Code')).toBeVisible()
  await field(page, 'Code').fill(server.codes.get('+12025550188'))
  await expect(text(page, '+12025550188')).toBeVisible()
  await expect
    .poll(async () => (await server.as('tenant')).user)
    .toMatchObject({
      dietaryTags: ['vegan', 'nut-free'],
      mutedTopics: ['parcels', 'valet'],
      inDirectory: false
    })

  await button(page, 'Delete account').click()
  await button(page, 'Delete for good').click()
  await expect(button(page, 'Send code')).toBeVisible()
  expect((await server.as('tenant')).user.status).toBe('pending')
})

test('an owner who lives elsewhere is offered nothing that needs living here', async ({
  phones
}) => {
  const page = await phones.open('landlord')
  await expect(page.getByRole('tab', { name: /Community/ })).toBeVisible()
  await expect(page.getByRole('tab', { name: /Book|Access/ })).toHaveCount(0)
  await page.goto('/app/profile')
  await expect(text(page, 'Lives elsewhere')).toBeVisible()
  await expect(page.getByRole('switch')).toHaveCount(2)
  await expect(page.getByRole('switch', { name: 'List me in the directory' })).toBeHidden()
})
