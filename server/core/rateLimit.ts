import { sql } from 'drizzle-orm'

import { rateLimits } from '@/db/schema/plumbing'
import { only } from '@/db/sql'
import { addMinutes, minutesBetween } from '@/domain/rules/time'
import { countOf } from '@/domain/rules/wording'

import type { Context } from './context'
import { Refusal } from './refusal'

type Rate = { max: number; perMinutes: number }

/** Counts one use across all processes. Inside a transaction, a use that is rolled back does not count. */
export async function limitRate(
  ctx: Context,
  key: string,
  { max, perMinutes }: Rate
): Promise<void> {
  const resetsAt = addMinutes(ctx.now, perMinutes)
  const isOver = sql`${rateLimits.resetsAt} <= ${ctx.now}`
  const window = only(
    await ctx.db
      .insert(rateLimits)
      .values({ key, count: 1, resetsAt })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          count: sql`case when ${isOver} then 1 else ${rateLimits.count} + 1 end`,
          resetsAt: sql`case when ${isOver} then ${resetsAt} else ${rateLimits.resetsAt} end`
        }
      })
      .returning()
  )
  if (window.count <= max) return
  const wait = Math.ceil(minutesBetween(ctx.now, window.resetsAt))
  throw new Refusal('rate_limited', `Too many tries. Try again in ${countOf(wait, 'minute')}.`)
}
