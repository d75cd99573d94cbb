import { manageContract } from '@/domain/contracts/manage'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const manageFeature: Feature = { routes: implement(manageContract, {}) }
