import type { Contract } from './route'

export const doorContract = {} satisfies Contract
