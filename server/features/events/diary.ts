import type { EventBooking, Invite } from '@/domain/contracts/eventBookings'
import { unbuiltDiary } from '@/server/features/unbuilt'

export const eventDiary = unbuiltDiary<EventBooking>()
export const inviteDiary = unbuiltDiary<Invite>()
