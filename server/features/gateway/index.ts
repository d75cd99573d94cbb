import type { Feature } from '@/server/core/feature'

export const gatewayFeature: Feature = { routes: [] }
