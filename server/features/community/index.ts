import { communityContract } from '@/domain/contracts/community'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const communityFeature: Feature = { routes: implement(communityContract, {}) }
