import type { Order } from '@/domain/contracts/dining'
import { unbuiltDiary } from '@/server/features/unbuilt'

export const orderDiary = unbuiltDiary<Order>()
