import { demoBuilding } from '@/db/demo/demo'
import { ensureDemoTimetable } from '@/server/features/transit/service'

import { button, expect, ny, test, text } from './harness'

test.beforeEach(({ server }) => ensureDemoTimetable(server.runtime.database, undefined))

test('check 11: offline, the cached transit times carry a timestamp', async ({ phones }) => {
  const page = await phones.open('new', '/access')
  await expect(text(page, 'Near the building · as of 8:00 AM')).toBeVisible()

  await page.context().setOffline(true)
  await phones.travelTo(ny('01-06 08:20'))

  await expect(text(page, /^Offline · updated 8:00\sAM/).first()).toBeVisible()
  await expect(text(page, 'Near the building · as of 8:00 AM')).toBeVisible()
  await expect(text(page, 'Metro A to Airport').first()).toBeVisible()
  await expect(text(page, '8:25 AM')).toBeVisible()
  await expect(text(page, '8:10 AM')).toBeHidden()
})

test('with the permission, departures are those near the phone', async ({ phones }) => {
  const atNorthPark = { latitude: demoBuilding.lat + 0.03, longitude: demoBuilding.lng + 0.005 }
  const page = await phones.open('new', '/access', {
    permissions: ['geolocation'],
    geolocation: atNorthPark
  })
  await expect(text(page, /^Near you/)).toBeVisible()
  await expect(text(page, /^North Park ·/).first()).toBeVisible()
  await expect(button(page, 'Use my location')).toBeHidden()
})
