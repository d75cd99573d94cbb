import { and, eq, isNotNull, sql } from 'drizzle-orm'

import { users } from '@/db/schema/people'
import { peopleContract } from '@/domain/contracts/people'
import type { Feature } from '@/server/core/feature'
import { paging } from '@/server/core/paging'
import { implement } from '@/server/http/handlers'

import { approve, reject } from './approval'
import { selectUsers } from './service'
import { listUnits } from './units'

export const peopleFeature: Feature = {
  routes: implement(peopleContract, {
    'GET /units': (ctx, { query }) => listUnits(ctx, query),
    'GET /pending-users': async (ctx, { query }) => {
      const { where, orderBy, limit, page } = paging(query, {
        by: users.createdAt,
        id: users.id,
        direction: 'asc'
      })
      const waiting = and(eq(users.status, 'pending'), isNotNull(users.requestedUnit), where)
      return page(
        await selectUsers(ctx, waiting, sql`order by ${orderBy} limit ${limit}`),
        (user) => user.createdAt
      )
    },
    'POST /pending-users/:id/approve': (ctx, { params, body }) => approve(ctx, params.id, body),
    'POST /pending-users/:id/reject': (ctx, { params }) => reject(ctx, params.id)
  })
}
