import type { Contract } from './route'

export const transitContract = {} satisfies Contract
