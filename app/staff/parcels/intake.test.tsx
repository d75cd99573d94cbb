import { act, fireEvent, screen } from '@testing-library/react-native'

import { resident } from '@/app/testing/fakeServer'
import { renderApp } from '@/app/testing/renderApp'
import { go } from '@/lib/navigation'

jest.mock('@/lib/device/permissions', () => ({
  readPermission: async () => 'undetermined',
  askPermission: async () => 'granted'
}))
jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react')
  class CameraView extends Component {
    componentDidMount = () => this.props.onCameraReady()
    takePictureAsync = async ({ base64 }) => ({
      uri: 'file:///photo.jpg',
      base64: base64 ? '/9j/4AAQ' : undefined
    })
    render = () => null
  }
  return { CameraView }
})

const unit = { id: '7b0c8a52-5a1c-4d55-9f0e-3c1d2e4f5a6b', number: '4B', floor: 4, households: [] }
const none = { items: [] }

test('a photo from the phone’s camera is sent with its parcel, and the form is ready for the next', async () => {
  const server = await renderApp(
    {
      'GET /queue': none,
      'GET /pending-users': none,
      'GET /desk/parcels': none,
      'GET /units': { items: [unit] },
      'POST /parcels': { unitNumber: '4B', carrier: 'DHL', shelf: '', handling: 'none' }
    },
    { ...resident, role: 'staff' }
  )
  await screen.findByText('All done')
  act(() => go('ParcelIntake'))

  fireEvent.changeText(await screen.findByLabelText('Unit or name'), '4b')
  fireEvent.press(await screen.findByText('Unit 4B'))
  fireEvent.press(screen.getByText('DHL'))
  fireEvent.press(screen.getByText('Add a photo'))
  fireEvent.press(await screen.findByText('Take photo'))
  await screen.findByText('Retake')
  fireEvent.press(screen.getByText('Log parcel'))

  await screen.findByText('1 parcel logged. Last: Unit 4B · DHL')
  expect(server.sent('POST /parcels')[0].body).toMatchObject({
    unitId: unit.id,
    carrier: 'DHL',
    photo: '/9j/4AAQ'
  })
  expect(screen.getByText('Add a photo')).toBeTruthy()
})
