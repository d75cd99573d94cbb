import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'

import { button, expect, ny, test, text } from './harness'

test('a manager adds an amenity, then retires it, and its booker is told why', async ({
  phones,
  server
}) => {
  const page = await phones.open('desk', '/manage')
  await button(page, 'Amenities').click()
  await button(page, 'Add an amenity').click()
  await page.getByLabel('Name', { exact: true }).fill('Roof terrace')
  await button(page, 'Add a catering item').click()
  await page.getByLabel('Catering item 1').fill('Lemonade')
  await page.getByLabel('Price (USD)').fill('3.5')
  await button(page, 'Save').click()
  await expect(button(page, /^Roof terrace/)).toBeVisible()

  const resident = await server.as('new')
  const terrace = await resident.find('/amenities', 'Roof terrace')
  expect(terrace.catering).toMatchObject([{ name: 'Lemonade', price: 350 }])
  await resident.post('/reservations', {
    amenityId: terrace.id,
    start: ny('01-07 10:00'),
    end: ny('01-07 11:00'),
    confirm: true
  })

  await button(page, /^Roof terrace/).click()
  await page.getByRole('switch', { name: 'Offered to residents' }).click()
  await button(page, 'Save').click()
  await expect(text(page, 'Tomorrow, 10:00 AM · Noah Whitfield · 2C')).toBeVisible()
  await button(page, 'Keep editing').click()
  await expect(text(page, 'Nothing was saved or cancelled.')).toBeVisible()
  await button(page, 'Save').click()
  await button(page, 'Cancel them and save').click()
  await expect(text(page, 'Give the residents a reason.')).toBeVisible()
  await page.getByLabel('Reason').fill('Closed for winter')
  await button(page, 'Cancel them and save').click()

  await expect(button(page, /^Roof terrace Retired/)).toBeVisible()
  expect((await resident.find('/home', 'Roof terrace')).change.reason).toBe('Closed for winter')
})

test('a move-out shows what it cancels, signs the household out, and leaves the unit to retire', async ({
  phones
}) => {
  const leaver = await phones.open('resident', '/parcels')
  await expect(button(leaver, 'Expect a parcel')).toBeVisible()
  const page = await phones.open('desk', '/manage/units')
  await page.getByLabel('Search by unit or name').fill('castellan')
  await button(page, /^4B/).click()
  await button(page, 'Move household out').click()
  await expect(text(page, 'Still to settle')).toBeVisible()
  await expect(text(page, 'Laundry pickup').first()).toBeVisible()
  await button(page, 'Move out').click()
  await button(page, 'Move out now').click()

  await expect(button(leaver, 'Expect a parcel')).toBeHidden()
  await button(page, 'Retire this unit').click()
  await expect(button(page, 'Bring it back')).toBeVisible()
})

test('new staff see the building’s settings only once they are made a manager', async ({
  phones
}) => {
  const page = await phones.open('desk', '/manage/staff')
  await button(page, 'Add staff').click()
  await page.getByLabel('Name', { exact: true }).fill('Ana Silva')
  await page.getByLabel('Email or phone').fill('ana@example.com')
  await button(page, 'Save').click()
  await button(page, /^Ana Silva/).click()

  const ana = await phones.open('ana', '/manage')
  await expect(button(ana, 'Waiting to join')).toBeVisible()
  await expect(button(ana, 'Services')).toBeHidden()
  await button(page, /^Make a manager/).click()

  await button(ana, 'Services').click()
  await button(ana, 'Add a service').click()
  await ana.getByLabel('Name', { exact: true }).fill('Plant care')
  await button(ana, 'Save').click()
  await expect(button(ana, /^Plant care .* Free/)).toBeVisible()
})

test('an address that is not open to someone, or names nothing, offers only the way back', async ({
  phones
}) => {
  async function expectDeadEnd(page, path, title) {
    await page.goto(`/app${path}`)
    await expect(page.getByRole('heading', { name: title })).toBeVisible()
    await expect(page.getByRole('button')).toHaveText(['Go back'])
  }
  const porter = await phones.open('porter')
  for (const path of ['/manage/staff', '/manage/units', '/manage/doors/elevator', '/charges'])
    await expectDeadEnd(porter, path, 'Not open to you')
  await button(porter, 'Go back').click()
  await expect(porter.getByRole('heading', { name: 'Queue' })).toBeVisible()

  const manager = await phones.open('desk')
  const id = randomUUID()
  for (const path of [`units/${id}`, `amenity/${id}`, `menu/${id}`, `menu/${id}/dish`, 'units/4B'])
    await expectDeadEnd(manager, `/manage/${path}`, 'Not found')
})

test('charges are saved as a CSV file that Excel reads as UTF-8', async ({ phones }) => {
  const page = await phones.open('desk', '/manage/charges')
  await page.getByLabel('First day').fill('2026-10-01')
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save as CSV').click()
  ])
  expect(download.suggestedFilename()).toBe('charges-2026-10-01-to-2027-01-06.csv')
  expect(await fs.readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFDate,Unit,.*"4B"/s)
})
