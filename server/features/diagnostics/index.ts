import { lt } from 'drizzle-orm'

import { crashReports } from '@/db/schema/diagnostics'
import { diagnosticsContract } from '@/domain/contracts/diagnostics'
import { anonymise, MAX_CRASH_MESSAGE, MAX_CRASH_STACK } from '@/domain/rules/diagnostics'
import { addMinutes, MINUTES_PER_DAY } from '@/domain/rules/time'
import type { Feature } from '@/server/core/feature'
import { paging } from '@/server/core/paging'
import { limitRate } from '@/server/core/rateLimit'
import { implement, ok } from '@/server/http/handlers'
import { hourly } from '@/server/jobs/housekeeping'

const KEEP_DAYS = 30
const PER_ADDRESS = { max: 60, perMinutes: 60 }
// With the size of a report and KEEP_DAYS, this bounds the table.
const IN_ALL = { max: 500, perMinutes: MINUTES_PER_DAY }

export const diagnosticsFeature: Feature = {
  routes: implement(diagnosticsContract, {
    'POST /diagnostics': async (ctx, { body, address }) => {
      await limitRate(ctx, `crash address ${address}`, PER_ADDRESS)
      await limitRate(ctx, 'crashes', IN_ALL)
      await ctx.db.insert(crashReports).values({
        ...body,
        message: anonymise(body.message, MAX_CRASH_MESSAGE),
        stack: anonymise(body.stack, MAX_CRASH_STACK),
        createdAt: ctx.now
      })
      return ok
    },
    'GET /diagnostics': async ({ db }, { query }) => {
      const { where, orderBy, limit, page } = paging(query, {
        by: crashReports.createdAt,
        id: crashReports.id,
        direction: 'desc'
      })
      return page(
        await db.select().from(crashReports).where(where).orderBy(orderBy).limit(limit),
        (row) => row.createdAt
      )
    }
  }),
  sweep: (ctx) =>
    hourly(ctx, 'crash reports', async () => {
      await ctx.db
        .delete(crashReports)
        .where(lt(crashReports.createdAt, addMinutes(ctx.now, -KEEP_DAYS * MINUTES_PER_DAY)))
    })
}
