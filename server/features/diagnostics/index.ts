import { diagnosticsContract } from '@/domain/contracts/diagnostics'
import type { Feature } from '@/server/core/feature'
import { implement } from '@/server/http/handlers'

export const diagnosticsFeature: Feature = { routes: implement(diagnosticsContract, {}) }
