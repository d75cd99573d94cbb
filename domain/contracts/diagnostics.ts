import type { Contract } from './route'

export const diagnosticsContract = {} satisfies Contract
