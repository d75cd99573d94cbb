import { diningContract } from '@/domain/contracts/dining'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const diningFeature: Feature = { routes: implement(diningContract, {}) }
