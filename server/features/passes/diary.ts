import type { Pass } from '@/domain/contracts/passes'
import { unbuiltDiary } from '@/server/features/unbuilt'

export const passDiary = unbuiltDiary<Pass>()
