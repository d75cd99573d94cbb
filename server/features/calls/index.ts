import { callContract } from '@/domain/contracts/calls'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const callsFeature: Feature = { routes: implement(callContract, {}) }
