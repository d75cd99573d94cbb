import type { Contract } from './route'

export const messageContract = {} satisfies Contract
