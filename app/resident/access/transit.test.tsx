import { fireEvent, screen } from '@testing-library/react-native'
import * as Location from 'expo-location'

import { NOW } from '@/app/testing/fakeServer'
import { renderApp } from '@/app/testing/renderApp'

const ROUTE = 'GET /transit/departures'
const departure = {
  departure: '2027-01-06T23:40:00.000Z',
  stopId: 's',
  stopName: 'Linden Street',
  tripId: 't',
  route: '12',
  headsign: 'North Park'
}

async function openAccess(status) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status })
  const server = await renderApp({
    [ROUTE]: ({ query }) => ({
      asOf: NOW,
      timetable: 'current',
      near: query.lat ? 'you' : 'building',
      items: [departure]
    })
  })
  fireEvent.press(await screen.findByText('Access'))
  await screen.findByText('12 to North Park')
  return server
}

test('the phone’s position is sent, rounded, only once it is allowed', async () => {
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: 40.741234, longitude: -73.987654 } })
  const server = await openAccess('undetermined')
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled()

  fireEvent.press(screen.getByText('Use my location'))

  await screen.findByText(/^Near you/)
  expect(server.sent(ROUTE).at(-1).query).toEqual({ lat: 40.7412, lng: -73.9877 })
})

test('a denial is explained beside the building’s stops', async () => {
  await openAccess('denied')
  expect(screen.getByText(/^Location is off/)).toBeOnTheScreen()
})

test('a phone that never finds its position gets the building’s stops', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}))
  await openAccess('granted')
  expect(screen.getByText(/^Near the building/)).toBeOnTheScreen()
})
