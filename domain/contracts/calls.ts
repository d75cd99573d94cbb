import type { Contract } from './route'

export type CallEvent = { type: 'call.signal'; id: string }

export const callContract = {} satisfies Contract
