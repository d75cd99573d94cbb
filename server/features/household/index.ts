import { and, eq } from 'drizzle-orm'

import { householdEntries } from '@/db/schema/people'
import { householdContract } from '@/domain/contracts/household'
import type { Feature } from '@/server/core/feature'
import { paging } from '@/server/core/paging'
import { implement } from '@/server/http/handlers'

export const householdFeature: Feature = {
  routes: implement(householdContract, {
    'GET /household/entries': async ({ db, actor }, { query }) => {
      const { where, orderBy, limit, page } = paging(query, {
        by: householdEntries.createdAt,
        id: householdEntries.id,
        direction: 'asc'
      })
      const rows = await db
        .select()
        .from(householdEntries)
        .where(
          and(
            eq(householdEntries.householdId, actor.householdId),
            query.kind && eq(householdEntries.kind, query.kind),
            where
          )
        )
        .orderBy(orderBy)
        .limit(limit)
      return page(rows, (row) => row.createdAt)
    }
  })
}
