import { doorContract } from '@/domain/contracts/doors'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const doorsFeature: Feature = { routes: implement(doorContract, {}) }
