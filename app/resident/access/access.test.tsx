import { Share } from 'react-native'

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import * as Contacts from 'expo-contacts/legacy'

import { resident } from '@/app/testing/fakeServer'
import { renderApp } from '@/app/testing/renderApp'
import { go } from '@/lib/navigation'

const door = {
  id: '6f1c1d9e-7c1b-4b0e-9d53-0d5f6f1f0a11',
  name: 'Front gate',
  kind: 'door',
  floor: null,
  common: true,
  forGuests: true,
  active: true
}
const doors = { 'GET /access-points': { items: [door], connected: true, lastUsedId: null } }
const denied = { status: 'denied', granted: false }

test('a guest from contacts gets a pass in building time, shared through the sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({})
  Contacts.presentContactPickerAsync.mockResolvedValueOnce({
    firstName: 'Ada',
    lastName: 'Byron',
    phoneNumbers: [{ number: '202 555 0177' }]
  })
  const visit = { from: '2027-01-06T23:30:00.000Z', to: '2027-01-07T03:45:00.000Z' }
  const pass = {
    ...visit,
    id: 'p',
    kind: 'pass',
    title: 'Pass for Ada Byron',
    status: 'active',
    code: 'ABCDE12345',
    doorNames: [],
    url: 'https://example.com/visit/ABCDE12345'
  }
  const server = await renderApp({
    ...doors,
    'POST /passes': pass,
    'GET /passes/p': pass,
    'GET /diary/pass/p': pass
  })
  await screen.findByText('Nothing scheduled')
  act(() => go('NewPass'))

  fireEvent.press(await screen.findByText('Choose from contacts'))
  await screen.findByDisplayValue('Ada Byron')
  fireEvent.press(screen.getByText('Make pass'))
  await screen.findByText('ABCDE-12345')
  expect(server.sent('POST /passes')[0].body).toMatchObject({
    ...visit,
    guestPhone: '202 555 0177',
    accessPointIds: [door.id]
  })

  await act(() => jest.advanceTimersByTimeAsync(10))
  fireEvent.press(screen.getByText('Share link'))
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(pass.url) })
  )
})

test('denied contacts leave the typed number', async () => {
  Contacts.requestPermissionsAsync.mockResolvedValueOnce(denied)
  await renderApp(doors)
  await screen.findByText('Nothing scheduled')
  act(() => go('NewPass'))
  fireEvent.press(await screen.findByText('Choose from contacts'))

  await screen.findByText(/type the number instead/)
  expect(screen.queryByText('Choose from contacts')).toBeNull()
})

describe('an unattended gate', () => {
  const renderGate = () =>
    renderApp(
      { 'GET /gate/door': door, 'POST /gate/scan': { admitted: true } },
      { ...resident, role: 'gate' }
    )

  test('scans a code once, however long it is held up', async () => {
    const server = await renderGate()
    const scanner = await screen.findByTestId('scanner')
    for (let frame = 0; frame < 10; frame++) {
      fireEvent(scanner, 'barcodeScanned', { data: 'ABCDE12345' })
      await act(() => jest.advanceTimersByTimeAsync(500))
    }
    expect(screen.getByText('Admitted')).toBeTruthy()
    expect(server.sent('POST /gate/scan')).toHaveLength(1)
  })

  test('takes a typed code when the camera is denied', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValueOnce(denied)
    const server = await renderGate()
    await screen.findByText(/type the code instead/)
    fireEvent.changeText(screen.getByLabelText('Code or card number'), 'abcde-12345')
    fireEvent.press(screen.getByText('Check code'))
    await screen.findByText('Admitted')
    expect(server.sent('POST /gate/scan')[0].body).toEqual({
      code: 'abcde-12345',
      accessPointId: door.id
    })
  })
})
