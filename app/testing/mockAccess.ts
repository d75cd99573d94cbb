// Jest stand-ins for the camera, location, contacts and sharing. Every permission starts granted.
export {}

const mockGranted = () => jest.fn(async () => ({ status: 'granted', granted: true }))

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: mockGranted(), requestCameraPermissionsAsync: mockGranted() }
}))

jest.mock('expo-location', () => {
  const position = () => jest.fn(async () => ({ coords: { latitude: 40.74, longitude: -73.99 } }))
  return {
    Accuracy: { Low: 2, Balanced: 3, High: 4 },
    getForegroundPermissionsAsync: mockGranted(),
    requestForegroundPermissionsAsync: mockGranted(),
    getCurrentPositionAsync: position(),
    getLastKnownPositionAsync: position()
  }
})

jest.mock('expo-contacts/legacy', () => ({
  requestPermissionsAsync: mockGranted(),
  presentContactPickerAsync: jest.fn(async () => null)
}))

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
