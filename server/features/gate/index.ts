import { gateContract } from '@/domain/contracts/gate'
import { transaction } from '@/server/core/context'
import type { Feature } from '@/server/core/feature'
import { implement, ok } from '@/server/http/handlers'

import { listDevices, pairDevice, pairedDoor, unpairDevice } from './devices'
import { scan } from './scan'

export const gateFeature: Feature = {
  routes: implement(gateContract, {
    'POST /gate/scan': { unwrapped: (ctx, { body }) => scan(ctx, body) },
    'GET /gate/door': pairedDoor,
    'GET /gate/devices': (ctx, { query }) => listDevices(ctx, query),
    // Not through `once`, which would store the answer's tokens.
    'POST /gate/pair': {
      unwrapped: (ctx, { body }) => transaction(ctx, (ctx) => pairDevice(ctx, body))
    },
    'DELETE /gate/devices/:id': async (ctx, { params }) => {
      await unpairDevice(ctx, params.id)
      return ok
    }
  })
}
