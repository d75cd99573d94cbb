import type * as Phone from './voice'

const RING_EVERY_MS = 2400
const RING_SECONDS = 0.8
const RING_VOLUME = 0.1

export const voice: typeof Phone.voice = {
  // Browsers offer the microphone only on HTTPS and localhost.
  isAvailable: () => 'RTCPeerConnection' in window && 'mediaDevices' in navigator,
  openMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true }),
  newConnection: (config) => new RTCPeerConnection(config),
  play(track) {
    const speaker = new Audio()
    speaker.autoplay = true
    speaker.srcObject = new MediaStream([track])
    return () => void (speaker.srcObject = null)
  },
  ring() {
    const sound = new AudioContext()
    const volume = new GainNode(sound, { gain: RING_VOLUME })
    volume.connect(sound.destination)
    function beep(): void {
      const tone = new OscillatorNode(sound)
      tone.connect(volume)
      tone.start()
      tone.stop(sound.currentTime + RING_SECONDS)
    }
    beep()
    const timer = setInterval(beep, RING_EVERY_MS)
    return () => {
      clearInterval(timer)
      void sound.close()
    }
  }
}
