import { passContract } from '@/domain/contracts/passes'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const passesFeature: Feature = { routes: implement(passContract, {}) }
