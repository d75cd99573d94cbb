import { unbuiltQueue } from '@/server/features/unbuilt'

export const conciergeQueue = unbuiltQueue
