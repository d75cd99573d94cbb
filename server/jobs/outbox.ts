import { sql } from 'drizzle-orm'

import { jobs } from '@/db/schema/plumbing'
import { prepared } from '@/db/sql'
import type { Context } from '@/server/core/context'

/** Runs at least once, outside a transaction, and again after it throws. */
export type Job<Payload> = {
  name: string
  /** The waits double from 5 seconds up to an hour. */
  maxAttempts: number
  run: (ctx: Context, payload: Payload) => Promise<void>
}

const value = sql.placeholder
const insertJobs = prepared(sql`insert into ${jobs} (name, payload, run_at)
  select ${value('name')}, jsonb_array_elements(${value('payloads')}::text::jsonb), ${value('runAt')}`)

/** One job for each payload. They exist only if the transaction commits. */
export async function enqueue<Payload>(
  ctx: Context,
  job: Job<Payload>,
  payloads: Payload[],
  runAt = ctx.now
): Promise<void> {
  await insertJobs(ctx.db, { name: job.name, payloads: JSON.stringify(payloads), runAt })
}
