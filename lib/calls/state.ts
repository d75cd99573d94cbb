import { createStore } from '@/lib/store'

import type { Link } from './link'

export type Phase = 'calling' | 'incoming' | 'connecting' | 'talking' | 'over'

export type CallView = {
  name: string
  phase: Phase
  muted: boolean
  /** Whether the desk's number is worth offering. */
  offersDial: boolean
  /** Why it is over. */
  outcome?: string
}

/** What one call holds on this device. Work that awaits checks that its call is still `held`. */
export type Call = {
  id?: string
  microphone?: MediaStream
  link?: Link
  /** Stops the ringing or the time limit of the current phase. */
  leavePhase?: () => void
}

export const callView = createStore<CallView | null>(null)
export const held = createStore<Call | null>(null)

export function updateView(changes: Partial<CallView>): void {
  const view = callView.get()
  if (view) callView.set({ ...view, ...changes })
}

export function enterPhase(call: Call, phase: Phase, leave?: () => void): void {
  call.leavePhase?.()
  call.leavePhase = leave
  updateView({ phase })
}

export function stopMicrophone(microphone: MediaStream | undefined): void {
  for (const track of microphone?.getTracks() ?? []) track.stop()
}

/** Lets go of the call. With an outcome, the panel stays to say it. */
export function release(outcome?: string): void {
  const call = held.get()
  held.set(null)
  call?.leavePhase?.()
  call?.link?.close()
  stopMicrophone(call?.microphone)
  if (outcome) updateView({ phase: 'over', outcome })
  else callView.set(null)
}
