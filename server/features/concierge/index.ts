import { conciergeContract } from '@/domain/contracts/concierge'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const conciergeFeature: Feature = { routes: implement(conciergeContract, {}) }
