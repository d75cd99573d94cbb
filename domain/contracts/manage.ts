import type { Contract } from './route'

export const manageContract = {} satisfies Contract
