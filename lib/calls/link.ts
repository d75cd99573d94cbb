import type { Line, Signal } from '@/domain/contracts/calls'
import { voice } from '@/lib/device/voice'
import { sendOverSocket } from '@/lib/realtime'

/** The WebRTC connection of one call. */
export type Link = { offer: () => void; receive: (signal: Signal) => void; close: () => void }

type Watchers = { onConnected: () => void; onFailed: () => void }

export function createLink(
  { id, iceServers }: Line,
  microphone: MediaStream,
  { onConnected, onFailed }: Watchers
): Link {
  const connection = voice.newConnection({ iceServers })
  const send = (signal: Signal): void => void sendOverSocket({ type: 'call.signal', id, signal })
  let stopPlaying: (() => void) | undefined
  let steps = Promise.resolve()
  // A candidate can be added only once the description before it has been.
  const inTurn = (step: () => Promise<void>): void =>
    void (steps = steps.then(step).catch(onFailed))

  async function describe(type: 'offer' | 'answer'): Promise<void> {
    const description = await (type === 'offer'
      ? connection.createOffer()
      : connection.createAnswer())
    // Sent first, since setting it starts the candidates.
    send({ type, sdp: description.sdp ?? '' })
    await connection.setLocalDescription(description)
  }

  async function follow(signal: Signal): Promise<void> {
    // One address that this device cannot use does not spoil the others.
    if (signal.type === 'candidate') return connection.addIceCandidate(signal).catch(() => {})
    await connection.setRemoteDescription(signal)
    if (signal.type === 'offer') await describe('answer')
  }

  for (const track of microphone.getTracks()) connection.addTrack(track, microphone)
  connection.ontrack = ({ track }) => void (stopPlaying = voice.play(track))
  connection.onicecandidate = ({ candidate: found }) => {
    if (found)
      send({
        type: 'candidate',
        candidate: found.candidate,
        sdpMid: found.sdpMid ?? null,
        sdpMLineIndex: found.sdpMLineIndex ?? null
      })
  }
  connection.onconnectionstatechange = () => {
    if (connection.connectionState === 'connected') onConnected()
    if (connection.connectionState === 'failed') onFailed()
  }

  return {
    offer: () => inTurn(() => describe('offer')),
    receive: (signal) => inTurn(() => follow(signal)),
    close() {
      stopPlaying?.()
      connection.close()
    }
  }
}
