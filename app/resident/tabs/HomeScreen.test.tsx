import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'

import { NOW, refusal } from '@/app/testing/fakeServer'
import { emptyHome, renderApp, startApp } from '@/app/testing/renderApp'
import { addMinutes } from '@/domain/rules/time'

const booking = (minutesAhead, extra = {}) => ({
  kind: 'reservation',
  id: `booking-${minutesAhead}`,
  title: 'Private cinema',
  status: 'confirmed',
  start: addMinutes(NOW, minutesAhead),
  end: addMinutes(NOW, minutesAhead + 120),
  timing: 'timed',
  open: false,
  change: null,
  icon: 'film',
  seats: [5, 6],
  cateringItems: [],
  notes: '',
  ...extra
})
const homeWith = (...items) => ({ 'GET /home': { ...emptyHome, items } })
const TONIGHT = 'Private cinema, Today, 7:00 PM to 9:00 PM, Seats 5, 6'

/** Jumps, then runs the last minute: Reanimated asks for every frame of whatever time is run. */
async function pass(minutes) {
  jest.setSystemTime(Date.now() + (minutes - 1) * 60_000)
  await act(async () => jest.advanceTimersByTime(60_000))
}

test('a row reads as one sentence, and a screen reader can cancel from it', async () => {
  const server = await renderApp({
    ...homeWith(booking(25)),
    'POST /reservations/booking-25/cancel': booking(25, { status: 'cancelled' })
  })
  const row = await screen.findByLabelText(TONIGHT)
  expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Move',
    'Add to calendar',
    'Book again',
    'Cancel booking'
  ])

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Cancel booking' } })

  await screen.findByText('Undo')
  expect(server.sent('POST /reservations/booking-25/cancel')).toHaveLength(1)
})

test('the Now card counts down and turns to "now" without asking the server', async () => {
  const server = await renderApp(homeWith(booking(25)))
  await screen.findByText('Next · in 25 min')
  await pass(30)
  expect(within(screen.getByTestId('now-card')).getByText('Now, until 9:00 PM')).toBeTruthy()
  expect(server.sent('GET /home')).toHaveLength(1)
})

test('a change to acknowledge outranks a booking that is hours away', async () => {
  const change = { type: 'cancelled', previousStart: NOW, reason: 'A leak' }
  await renderApp(
    homeWith(booking(180), booking(3000, { title: 'Game room', status: 'cancelled', change }))
  )
  expect(
    within(await screen.findByTestId('now-card')).getByText('Cancelled by the desk')
  ).toBeTruthy()
})

test('a cold start paints from the cache while the request is still out', async () => {
  const server = await renderApp(homeWith(booking(25)))
  await screen.findByLabelText(TONIGHT)
  await pass(1)
  server.answers['GET /home'] = () => new Promise(() => {})
  await startApp()
  expect(await screen.findByLabelText(TONIGHT)).toBeTruthy()
})

test('a first load shows a skeleton, and a failure is not an empty diary', async () => {
  let fail
  await renderApp({ 'GET /home': () => new Promise((_, reject) => (fail = reject)) })
  await screen.findByLabelText('Loading your diary')
  await waitFor(() => fail(refusal(500, 'internal')))
  await screen.findByText('This did not load')
  expect(screen.queryByText('Nothing scheduled')).toBeNull()
})

test('of 300 items Later shows 8 and then all, drawing only those near the screen', async () => {
  await renderApp(
    homeWith(...Array.from({ length: 300 }, (_, index) => booking(20_000 + index * 200)))
  )
  const rows = () => screen.getAllByLabelText(/^Private cinema, /).length
  const showAll = await screen.findByText('Show all 300')
  expect(rows()).toBe(8)
  fireEvent.press(showAll)
  await waitFor(() => expect(rows()).toBeGreaterThan(8))
  expect(rows()).toBeLessThan(60)
})

test('a kind from a newer server is a plain row', async () => {
  await renderApp(homeWith(booking(25, { kind: 'massage', title: 'Massage' })))
  expect(await screen.findByLabelText('Massage, Today, 7:00 PM to 9:00 PM, Confirmed')).toBeTruthy()
})

test('a notice becomes a device notification, and tapping it opens its item from a cold start', async () => {
  const server = await renderApp(homeWith(booking(25)))
  await screen.findByLabelText(TONIGHT)
  const link = '/diary/reservation/booking-25'
  await act(async () =>
    server.emit({ type: 'notification.new', id: '1', title: 'Soon', body: '', link })
  )
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall
  expect(server.sent('POST /devices')[0].body.deviceToken).toBe('push-token')

  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } }
  })
  await startApp()

  expect(await screen.findByText('Today, 7:00 PM to 9:00 PM', { exact: false })).toBeTruthy()
  expect(screen.getByText('Cancel booking')).toBeTruthy()
})
