import { NativeModules, Vibration } from 'react-native'

type WebRtc = { mediaDevices: MediaDevices; RTCPeerConnection: typeof RTCPeerConnection }

const RING_PATTERN = [0, 800, 1600]

// The library throws as soon as it is imported where its native half is missing, as in Expo Go.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const webRtc = (): WebRtc => require('react-native-webrtc')

/** Those that start something return a function that stops it. */
export const voice = {
  isAvailable: (): boolean => Boolean(NativeModules.WebRTCModule),
  /** Asks for permission on first use. */
  openMicrophone: (): Promise<MediaStream> => webRtc().mediaDevices.getUserMedia({ audio: true }),
  newConnection: (config: RTCConfiguration): RTCPeerConnection =>
    new (webRtc().RTCPeerConnection)(config),
  /** A phone plays a connection's sound by itself. */
  play:
    (_track: MediaStreamTrack): (() => void) =>
    () => {},
  ring(): () => void {
    Vibration.vibrate(RING_PATTERN, true)
    return () => Vibration.cancel()
  }
}
