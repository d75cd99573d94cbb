import { eventContract } from '@/domain/contracts/eventBookings'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const eventsFeature: Feature = { routes: implement(eventContract, {}) }
