import { authContract } from '@/domain/contracts/auth'
import { transaction } from '@/server/core/context'
import type { Feature } from '@/server/core/feature'
import { Refusal } from '@/server/core/refusal'
import { askToJoin, findOrAddUser } from '@/server/features/people/service'
import { authorise } from '@/server/http/access'
import { implement, ok } from '@/server/http/handlers'
import { hourly } from '@/server/jobs/housekeeping'

import { resendCode, sendCode, withCode } from './codes'
import { parseContact } from './contact'
import { endSessions, forgetExpired, rotate, startSession } from './sessions'

export const authFeature: Feature = {
  routes: implement(authContract, {
    'GET /auth/channels': async ({ ports }) => ({ channels: ports.codeSender.channels }),
    'POST /auth/request-code': {
      unwrapped: async (ctx, { body, address }) => {
        await sendCode(
          ctx,
          parseContact(body.email ?? body.phone ?? '', ctx.building.phoneCountry),
          address
        )
        return ok
      }
    },
    'POST /auth/verify': {
      unwrapped: (ctx, { body, address }) => {
        const contact = parseContact(body.target, ctx.building.phoneCountry, 'target')
        return withCode(ctx, { target: contact.target, code: body.code, address }, async (ctx) => {
          const signedIn = await startSession(ctx, await findOrAddUser(ctx, contact))
          authorise({ ...signedIn.user, sessionId: '', floor: null }, 'session')
          return signedIn
        })
      }
    },
    'POST /auth/refresh': {
      unwrapped: async (ctx, { body }) => {
        const signedIn = await transaction(ctx, (ctx) => rotate(ctx, body.refreshToken))
        if (!signedIn || signedIn.user.status === 'disabled')
          throw new Refusal('unauthenticated', 'Sign in again to continue.')
        return signedIn
      }
    },
    'POST /auth/sign-out': async (ctx) => {
      await endSessions(ctx, ctx.actor.id, ctx.actor.sessionId)
      return ok
    },
    'GET /me': async ({ actor, building }) => ({ user: actor, building }),
    'POST /me/onboarding': (ctx, { body }) => askToJoin(ctx, body)
  }),
  jobs: [resendCode],
  sweep: (ctx) => hourly(ctx, 'sessions', () => forgetExpired(ctx))
}
