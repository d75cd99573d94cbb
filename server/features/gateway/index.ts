import type { Feature } from '@/server/core/feature'

import { deliverPush } from './service'

export const gatewayFeature: Feature = { routes: [], jobs: [deliverPush] }
