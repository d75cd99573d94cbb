// A stand-in for react-native-webrtc. A test makes it available by setting NativeModules.WebRTCModule.
jest.mock('react-native-webrtc', () => {
  const track = { enabled: true, stop: jest.fn() }
  return {
    mediaDevices: { getUserMedia: jest.fn(async () => ({ getTracks: () => [track] })) },
    RTCPeerConnection: jest.fn(() => ({
      addTrack: jest.fn(),
      createOffer: async () => ({ type: 'offer', sdp: 'v=0' }),
      setLocalDescription: async () => {},
      close: jest.fn()
    }))
  }
})
