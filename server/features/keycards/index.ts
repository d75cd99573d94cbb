import { eq } from 'drizzle-orm'

import { accessGrants } from '@/db/schema/access'
import { keycardContract } from '@/domain/contracts/keycards'
import type { Feature } from '@/server/core/feature'
import { limitRate } from '@/server/core/rateLimit'
import { revokeGrants } from '@/server/features/doors/service'
import { implement } from '@/server/http/handlers'

import { issueKeycard, listKeycards, readKeycard } from './cards'

const TRIES = { max: 30, perMinutes: 60 }

export const keycardsFeature: Feature = {
  routes: implement(keycardContract, {
    'GET /keycards': (ctx, { query, origin }) => listKeycards(ctx, origin, query),
    'GET /keycards/:id': (ctx, { params, origin }) => readKeycard(ctx, origin, params.id),
    'POST /keycards': {
      // A refused try counts too, or "already in use" would reveal other households' card numbers.
      unwrapped: async (ctx, { body, origin, once }) => {
        await limitRate(ctx, `keycard ${ctx.actor.id}`, TRIES)
        return once(async (ctx) => readKeycard(ctx, origin, await issueKeycard(ctx, body)))
      }
    },
    'POST /keycards/:id/revoke': async (ctx, { params, origin }) => {
      const card = await readKeycard(ctx, origin, params.id)
      await revokeGrants(ctx, eq(accessGrants.id, card.id))
      return { ...card, status: 'revoked' as const }
    }
  }),
  entryDeleted: (ctx, entry) => revokeGrants(ctx, eq(accessGrants.entryId, entry.id))
}
