import type { Contract } from './route'

export const keycardContract = {} satisfies Contract
