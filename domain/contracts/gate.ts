import type { Contract } from './route'

export const gateContract = {} satisfies Contract
