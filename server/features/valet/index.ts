import { valetContract } from '@/domain/contracts/valet'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const valetFeature: Feature = { routes: implement(valetContract, {}) }
