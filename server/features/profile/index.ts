import { profileContract } from '@/domain/contracts/profile'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const profileFeature: Feature = { routes: implement(profileContract, {}) }
