import { readFile } from 'node:fs/promises'

import ICAL from 'ical.js'

import { button, expect, ny, test, text } from './harness'

async function calendarEntries(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click()
  ])
  const calendar = new ICAL.Component(ICAL.parse(await readFile(await download.path(), 'utf8')))
  return calendar.getAllSubcomponents('vevent').map((part) => {
    const { uid, summary, startDate, endDate } = new ICAL.Event(part)
    return {
      uid,
      summary,
      start: startDate.toJSDate().toISOString(),
      end: endDate.toJSDate().toISOString()
    }
  })
}

test('check 12: an invitee is notified, and Add to calendar gives one entry', async ({
  phones
}) => {
  const guest = await phones.open('tenant', '/notifications')
  const host = await phones.open('new', '/events')
  await host.getByRole('radio', { name: 'Nearby' }).click()
  await expect(text(host, 'Wine tasting')).toBeHidden()
  await button(host, /Gallery walk/).click()
  await button(host, 'More: spots').click()
  await button(host, 'Book 2 spots').click()
  await expect(text(host, '13 of 15')).toBeVisible()
  await button(host, 'Invite neighbours').click()
  await host.getByLabel('Search by name or unit').fill('7A')
  await button(host, 'Invite Priya Raman').click()
  await expect(text(host, /^Invited$/)).toBeVisible()

  await button(guest, /Noah Whitfield invited you/)
    .first()
    .click()
  const asInvite = await calendarEntries(guest)
  expect(asInvite).toMatchObject([
    { summary: 'Gallery walk', start: ny('01-23 14:00'), end: ny('01-23 16:00') }
  ])

  await button(guest, 'Accept').click()
  await button(guest, 'About the event').click()
  await expect(text(guest, 'You booked 1 spot')).toBeVisible()
  expect(await calendarEntries(guest)).toEqual(asInvite)
})

test('staff add, move and cancel an event, and Home follows', async ({ phones, server }) => {
  const desk = await phones.open('desk', '/desk/events')
  await button(desk, 'New event').click()
  await desk.getByLabel('Title').fill('Chess club')
  await desk.getByLabel('Start time').fill('21:00')
  await expect(desk.getByLabel('End time')).toHaveValue('23:00')
  await button(desk, 'Save').click()
  await expect(text(desk, 'Tomorrow, 9:00 PM · 0 of 20 booked')).toBeVisible()

  const [host, guest] = await Promise.all(['resident', 'tenant'].map(server.as))
  const { id } = await host.find('/events', 'Chess club')
  const home = await phones.open('tenant')
  await host.post(`/events/${id}/invites`, { userId: guest.user.id })
  await button(home, 'Accept: Chess club').click()
  await expect(text(desk, '1 of 20 booked')).toBeVisible()

  await button(desk, /Chess club Tomorrow/).click()
  await desk.getByLabel('Start time').fill('20:00')
  await button(desk, 'Save').click()
  await expect(text(desk, 'Give the resident a reason.')).toBeVisible()
  await desk.getByLabel('Reason for a new time or place').fill('An early night')
  await button(desk, 'Save').click()
  await expect(button(home, /^Chess club, Tomorrow, 8:00 PM.*moved from 9:00 PM/)).toBeVisible()

  await button(desk, 'Cancel Chess club').click()
  await desk.getByLabel('Reason', { exact: true }).fill('No boards')
  await button(desk, 'Cancel event').click()
  await expect(text(desk, 'Chess club')).toHaveCount(0)
  await expect(button(home, /^Chess club, .*Cancelled, No boards/)).toBeVisible()
})

test('a recommended event is booked with one tap, and undone', async ({ phones, server }) => {
  const tenant = await server.as('tenant')
  const mySpots = async () => (await tenant.find('/events', 'Morning yoga')).mySpots
  const page = await phones.open('tenant')
  await button(page, 'Book Sun 8:00 AM: Morning yoga').click()
  await expect.poll(mySpots).toBe(1)
  await button(page, 'Undo').click()
  await expect.poll(mySpots).toBe(0)
})
