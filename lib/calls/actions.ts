import type { CallEnding, Line } from '@/domain/contracts/calls'
import type { ServerEvent } from '@/domain/contracts/events'
import { DESK, RING_SECONDS } from '@/domain/rules/messages'
import { hasCode, messageOf } from '@/lib/api/errors'
import { request } from '@/lib/api/request'
import { systemSettings } from '@/lib/device/settings'
import { voice } from '@/lib/device/voice'
import { onServerEvent } from '@/lib/realtime'
import { currentAccount } from '@/lib/session'
import { toast } from '@/lib/toast'

import { createLink } from './link'
import { callView, enterPhase, held, release, stopMicrophone, updateView } from './state'
import type { Call } from './state'

const RING_MS = RING_SECONDS * 1000
const CONNECT_MS = 20_000
const NO_CONNECTION = 'The call could not connect.'
const outcomes: Record<CallEnding, string | undefined> = {
  ended: undefined,
  declined: 'The call was declined.',
  unanswered: 'Nobody answered.'
}

// If this is lost, the other side's own time limit or failed connection ends the call.
const reportEnd = (id: string): void =>
  void request('POST /calls/:id/end', { params: { id } }).catch(() => {})

function end(call: Call, outcome?: string): void {
  if (held.get() !== call) return
  if (call.id) reportEnd(call.id)
  release(outcome)
}

function after(ms: number, act: () => void): () => void {
  const timer = setTimeout(act, ms)
  return () => clearTimeout(timer)
}

const awaitConnection = (call: Call): void =>
  enterPhase(
    call,
    'connecting',
    after(CONNECT_MS, () => end(call, NO_CONNECTION))
  )

/** Opens the microphone, and then the line. False if that failed, or the user hung up meanwhile. */
async function join(call: Call, getLine: () => Promise<Line>): Promise<boolean> {
  try {
    if (!voice.isAvailable()) throw new Error('Calls do not work on this device.')
    const microphone = await voice.openMicrophone().catch(() => {
      throw new Error(`The app cannot use your microphone. ${systemSettings.directions}`)
    })
    call.microphone = microphone
    const line = held.get() === call ? await getLine() : undefined
    if (!line || held.get() !== call) {
      stopMicrophone(microphone)
      if (line) reportEnd(line.id)
      return false
    }
    call.id = line.id
    call.link = createLink(line, microphone, {
      onConnected: () => enterPhase(call, 'talking'),
      onFailed: () =>
        end(call, callView.get()?.phase === 'talking' ? 'The connection was lost.' : NO_CONNECTION)
    })
    return true
  } catch (error) {
    if (held.get() === call)
      release(hasCode(error, 'not_found') && call.id ? 'The caller has hung up.' : messageOf(error))
    return false
  }
}

export async function placeCall(peerId: string, name: string): Promise<void> {
  if (held.get()) return toast({ title: 'Finish the current call first' })
  const call: Call = {}
  const offersDial =
    peerId === DESK || (!voice.isAvailable() && currentAccount().user.role !== 'staff')
  held.set(call)
  callView.set({ name, phase: 'calling', muted: false, offersDial })
  if (await join(call, () => request('POST /calls', { body: { peerId } })))
    enterPhase(
      call,
      'calling',
      after(RING_MS, () => end(call, outcomes.unanswered))
    )
}

export async function acceptCall(): Promise<void> {
  const call = held.get()
  if (!call?.id) return
  const params = { id: call.id }
  enterPhase(call, 'connecting')
  if (!(await join(call, () => request('POST /calls/:id/accept', { params })))) return
  awaitConnection(call)
  call.link?.offer()
}

/** Also declines, and closes the panel of a call that is over. */
export function hangUp(): void {
  const call = held.get()
  // A call to the desk goes on ringing for the other staff.
  const isLeftToOthers =
    callView.get()?.phase === 'incoming' && currentAccount().user.role === 'staff'
  if (call && !isLeftToOthers) end(call)
  else release()
}

export function toggleMute(): void {
  const muted = !callView.get()?.muted
  for (const track of held.get()?.microphone?.getTracks() ?? []) track.enabled = !muted
  updateView({ muted })
}

function ring(id: string, name: string): void {
  const call: Call = { id }
  held.set(call)
  callView.set({ name, phase: 'incoming', muted: false, offersDial: false })
  const stops = [voice.ring(), after(RING_MS, release)]
  call.leavePhase = () => stops.forEach((stop) => stop())
}

/** Events reach every device of a user; each follows only the call that it holds. */
function follow(event: ServerEvent): void {
  const call = held.get()
  if (event.type === 'call.ringing' && !call) return ring(event.id, event.name)
  if (!call || !('id' in event) || event.id !== call.id) return
  const phase = callView.get()?.phase
  if (event.type === 'call.signal') call.link?.receive(event.signal)
  if (event.type === 'call.answered' && phase === 'incoming') release()
  if (event.type === 'call.answered' && phase === 'calling') awaitConnection(call)
  if (event.type === 'call.ended') {
    release(phase === 'calling' ? outcomes[event.ending] : undefined)
    if (phase === 'talking' || phase === 'connecting') toast({ title: 'Call ended' })
  }
}

/** Returns a function that stops listening and lets go of any call. */
export function listenForCalls(): () => void {
  const stopListening = onServerEvent(follow)
  return () => {
    stopListening()
    release()
  }
}
