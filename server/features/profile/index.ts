import { and, eq } from 'drizzle-orm'

import { charges, users } from '@/db/schema/people'
import { profileContract } from '@/domain/contracts/profile'
import { headsHousehold } from '@/domain/rules/household'
import { publish } from '@/server/core/events'
import type { Feature } from '@/server/core/feature'
import { paging } from '@/server/core/paging'
import { enforce, Refusal } from '@/server/core/refusal'
import { changeUser } from '@/server/features/people/service'
import { implement, ok } from '@/server/http/handlers'

import { changeContact, sendContactCode } from './contact'
import { deleteAccount } from './deletion'

export const profileFeature: Feature = {
  routes: implement(profileContract, {
    'PATCH /me': (ctx, { body }) => {
      enforce(
        body.inDirectory === true &&
          !ctx.actor.householdId &&
          'The directory lists only people with a unit.',
        'inDirectory'
      )
      if (body.name) publish(ctx, 'staff', { type: 'queue.changed' })
      return changeUser(ctx, ctx.actor.id, body)
    },
    'POST /me/contact/code': {
      unwrapped: async (ctx, { body, address }) => {
        await sendContactCode(ctx, body.target, address)
        return ok
      }
    },
    'PUT /me/contact': { unwrapped: (ctx, { body, address }) => changeContact(ctx, body, address) },
    'DELETE /me': async (ctx) => {
      await deleteAccount(ctx)
      return ok
    },
    'GET /charges': async ({ db, actor }, { query }) => {
      if (!headsHousehold(actor.role))
        throw new Refusal('forbidden', "Only a resident or tenant can see the household's charges.")
      const { where, orderBy, limit, page } = paging(query, {
        by: charges.createdAt,
        id: charges.id,
        direction: 'desc'
      })
      const { id, description, amount, createdAt } = charges
      const rows = await db
        .select({ id, description, amount, createdAt, userName: users.name })
        .from(charges)
        .leftJoin(users, eq(users.id, charges.userId))
        .where(and(eq(charges.householdId, actor.householdId), where))
        .orderBy(orderBy)
        .limit(limit)
      return page(rows, (row) => row.createdAt)
    }
  })
}
