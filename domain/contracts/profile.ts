import type { Contract } from './route'

export const profileContract = {} satisfies Contract
