import { keycardContract } from '@/domain/contracts/keycards'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const keycardsFeature: Feature = { routes: implement(keycardContract, {}) }
