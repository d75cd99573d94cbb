import type { Contract } from './route'

export const communityContract = {} satisfies Contract
