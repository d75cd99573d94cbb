import type { Contract } from './route'

export const householdContract = {} satisfies Contract
