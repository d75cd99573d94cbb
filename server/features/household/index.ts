import { householdContract } from '@/domain/contracts/household'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const householdFeature: Feature = { routes: implement(householdContract, {}) }
