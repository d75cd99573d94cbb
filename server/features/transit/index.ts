import { transitContract } from '@/domain/contracts/transit'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const transitFeature: Feature = { routes: implement(transitContract, {}) }
