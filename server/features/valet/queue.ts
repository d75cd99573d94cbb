import { unbuiltQueue } from '@/server/features/unbuilt'

export const valetQueue = unbuiltQueue
