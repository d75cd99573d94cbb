import { gateContract } from '@/domain/contracts/gate'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const gateFeature: Feature = { routes: implement(gateContract, {}) }
