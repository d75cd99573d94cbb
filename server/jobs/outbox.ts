import { jobs } from '@/db/schema/plumbing'
import type { Context } from '@/server/core/context'

/** Runs at least once, outside a transaction, and again after it throws. */
export type Job<Payload> = {
  name: string
  /** The waits double from 5 seconds up to an hour. */
  maxAttempts: number
  run: (ctx: Context, payload: Payload) => Promise<void>
}

/** The job exists only if the transaction commits. */
export async function enqueue<Payload>(
  ctx: Context,
  job: Job<Payload>,
  payload: Payload,
  runAt = ctx.now
): Promise<void> {
  await ctx.db.insert(jobs).values({ name: job.name, payload, runAt })
}
