import type { ValetRequest } from '@/domain/contracts/valet'
import { unbuiltDiary } from '@/server/features/unbuilt'

export const valetDiary = unbuiltDiary<ValetRequest>()
