import type { ConciergeRequest } from '@/domain/contracts/concierge'
import { unbuiltDiary } from '@/server/features/unbuilt'

export const conciergeDiary = unbuiltDiary<ConciergeRequest>()
