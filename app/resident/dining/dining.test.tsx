import { act, fireEvent, screen } from '@testing-library/react-native'
import { openAuthSessionAsync } from 'expo-web-browser'

import { NOW } from '@/app/testing/fakeServer'
import { renderApp } from '@/app/testing/renderApp'
import { go } from '@/lib/navigation'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))

test('the processor’s page is opened in the phone’s browser, and only a token from it pays', async () => {
  let order = {
    kind: 'order',
    id: 'dinner',
    title: 'Dinner pickup',
    status: 'placed',
    start: NOW,
    end: null,
    timing: 'timed',
    open: true,
    change: null,
    venueName: 'Terrace Grill',
    mode: 'pickup',
    lines: [{ name: 'Burrata', price: 1400, qty: 1 }],
    total: 1400,
    payment: 'card_pending',
    payBy: NOW
  }
  const page = { url: 'https://pay.example/dinner', returnUrl: 'concierge://card-return' }
  const server = await renderApp({
    'GET /diary/order/dinner': () => order,
    'GET /payment-options': { card: 'page', unit: false },
    'GET /orders/dinner/payment-page': page,
    'POST /orders/dinner/pay': () => (order = { ...order, payment: 'paid', payBy: null })
  })
  await screen.findByText('Nothing scheduled')
  act(() => go('PayOrder', { id: 'dinner' }))

  openAuthSessionAsync
    .mockResolvedValueOnce({ type: 'cancel' })
    .mockResolvedValueOnce({ type: 'success', url: `${page.returnUrl}?token=a%2Bb` })
  fireEvent.press(await screen.findByText('Enter card details'))
  fireEvent.press(await screen.findByText('Enter card details'))

  await screen.findByText('Paid by card')
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(page.url, page.returnUrl)
  expect(server.sent('POST /orders/dinner/pay')).toMatchObject([{ body: { token: 'a+b' } }])
})

test('the wizard opens on its first step, and Call car offers to add a missing vehicle', async () => {
  await renderApp({
    'GET /valet': { vehicles: [], pickupPoints: ['Front entrance'], requests: [] },
    'GET /venues': { items: [] },
    'GET /orders': { items: [] }
  })
  fireEvent.press(await screen.findByText('Call car'))
  await screen.findByText('Add a vehicle')
  fireEvent.press(screen.getByText('Not now'))

  fireEvent.press(screen.getByText('Order food'))
  await screen.findByText('No venues yet')
  expect(screen.getByLabelText('Step 1 of 5: Venue')).toBeOnTheScreen()
})
