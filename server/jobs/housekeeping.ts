import { lt } from 'drizzle-orm'

import { idempotencyKeys, rateLimits } from '@/db/schema/plumbing'
import { addMinutes, MINUTES_PER_DAY } from '@/domain/rules/time'
import { hourOf, remember } from '@/server/core/context'
import type { Context } from '@/server/core/context'

const KEY_LIFE_DAYS = 7

/** Runs `work` once an hour on this process. */
export const hourly = (ctx: Context, name: string, work: () => Promise<void>): Promise<void> =>
  remember(ctx, `hourly ${name} ${hourOf(ctx)}`, work)

export const housekeep = (ctx: Context): Promise<void> =>
  hourly(ctx, 'housekeeping', async () => {
    await ctx.db.delete(rateLimits).where(lt(rateLimits.resetsAt, ctx.now))
    await ctx.db
      .delete(idempotencyKeys)
      .where(lt(idempotencyKeys.createdAt, addMinutes(ctx.now, -KEY_LIFE_DAYS * MINUTES_PER_DAY)))
  })
