import { Linking } from 'react-native'

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { refusal } from '@/app/testing/fakeServer'
import { emptyHome, renderApp } from '@/app/testing/renderApp'
import { anonymousHttp } from '@/lib/diagnostics'
import { go } from '@/lib/navigation'

jest.mock('@/lib/device/permissions', () => ({
  readPermission: async () => 'undetermined',
  askPermission: async (name) => (name === 'camera' ? 'granted' : 'denied')
}))

// Android's switch names its state `on`, and iOS's `value`.
const isOn = (label) => {
  const { props } = screen.getByLabelText(label)
  return props.on ?? props.value
}

function catchReports() {
  const reports = []
  anonymousHttp.defaults.adapter = async (config) => {
    reports.push({ ...JSON.parse(config.data), token: config.headers.Authorization })
    return { status: 201, config }
  }
  return reports
}

test('a denied permission is explained with a link to Settings, and a failed setting goes back', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await renderApp({ 'PATCH /me': () => Promise.reject(refusal(503, 'unavailable', 'Try later.')) })
  await screen.findByText('Nothing scheduled')
  act(() => go('Profile'))

  fireEvent(await screen.findByLabelText('Location'), 'valueChange', true)
  fireEvent(screen.getByLabelText('Camera'), 'valueChange', true)
  await screen.findByText(/^Location is off/)
  expect(isOn('Camera')).toBe(true)
  fireEvent.press(screen.getByText('Settings'))
  expect(openSettings).toHaveBeenCalled()

  fireEvent(screen.getByLabelText('Valet'), 'valueChange', false)
  await screen.findByText('Try later.')
  await waitFor(() => expect(isOn('Valet')).toBe(true))
})

test('a screen that crashes is reported without a token, and Restart brings the app back', async () => {
  const reports = catchReports()
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const server = await renderApp({ 'GET /home': { ...emptyHome, items: [null] } })
  await screen.findByText('Something went wrong')
  await waitFor(() => expect(reports).toMatchObject([{ fatal: true, token: undefined }]))

  server.answers['GET /home'] = emptyHome
  fireEvent.press(screen.getByText('Restart'))
  await screen.findByText('Nothing scheduled')
})

test("an uncaught error is reported before the phone's own handler ends the app", async () => {
  const reports = catchReports()
  const sentAtEnd = []
  ErrorUtils.setGlobalHandler(() => sentAtEnd.push(...reports))
  await renderApp()
  ErrorUtils.getGlobalHandler()(new Error('No pass for maya@example.com'), true)
  await waitFor(() =>
    expect(sentAtEnd).toMatchObject([{ message: 'Error: No pass for <email>', fatal: true }])
  )
})
