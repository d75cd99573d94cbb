import { unbuiltQueue } from '@/server/features/unbuilt'

export const orderQueue = unbuiltQueue
