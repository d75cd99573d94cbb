import { eq, inArray, lte, sql } from 'drizzle-orm'

import { jobs } from '@/db/schema/plumbing'
import { addMinutes } from '@/domain/rules/time'
import { newContext } from '@/server/core/context'
import type { Runtime } from '@/server/core/context'

import { housekeep } from './housekeeping'

const JOBS_EVERY_MS = 1000
const SWEEP_EVERY_MS = 10_000
const BATCH = 20
/** A job whose process died is taken up again after this long. */
const LEASE_MINUTES = 1

const retryMinutes = (attempts: number): number => Math.min(60, (5 * 2 ** (attempts - 1)) / 60)

async function runJob(runtime: Runtime, row: typeof jobs.$inferSelect): Promise<void> {
  const ctx = newContext(runtime)
  const job = runtime.features
    .flatMap((feature) => feature.jobs ?? [])
    .find(({ name }) => name === row.name)
  try {
    if (!job) throw new Error('This release has no such job.')
    await job.run(ctx, row.payload as never)
  } catch (error) {
    const again = job !== undefined && row.attempts < job.maxAttempts
    runtime.log[again ? 'warn' : 'error'](
      { err: error, job: row.name, attempts: row.attempts },
      again ? 'Job failed' : 'Job given up'
    )
    if (again) {
      await ctx.db
        .update(jobs)
        .set({ runAt: addMinutes(ctx.now, retryMinutes(row.attempts)) })
        .where(eq(jobs.id, row.id))
      return
    }
  }
  await ctx.db.delete(jobs).where(eq(jobs.id, row.id))
}

export async function runDueJobs(runtime: Runtime): Promise<void> {
  for (;;) {
    const { db, now } = newContext(runtime)
    const due = db
      .select({ id: jobs.id })
      .from(jobs)
      .where(lte(jobs.runAt, now))
      .orderBy(jobs.runAt)
      .limit(BATCH)
      .for('update', { skipLocked: true })
    const claimed = await db
      .update(jobs)
      .set({ runAt: addMinutes(now, LEASE_MINUTES), attempts: sql`${jobs.attempts} + 1` })
      .where(inArray(jobs.id, due))
      .returning()
    if (claimed.length === 0) return
    await Promise.all(claimed.map((row) => runJob(runtime, row)))
    // The embedded database never yields by itself.
    await new Promise(setImmediate)
  }
}

/** One failing sweep does not hold up the others. */
export async function runSweeps(runtime: Runtime): Promise<void> {
  const failures: unknown[] = []
  for (const sweep of [housekeep, ...runtime.features.map((feature) => feature.sweep)]) {
    await sweep?.(newContext(runtime)).catch((error) => failures.push(error))
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Sweeps failed')
}

function repeat(
  runtime: Runtime,
  work: (runtime: Runtime) => Promise<void>,
  everyMs: number
): () => Promise<void> {
  let running: Promise<void> | null = null
  const run = (): void => {
    running ??= work(runtime)
      .catch((error) => runtime.log.error({ err: error }, 'Background work failed'))
      .finally(() => (running = null))
  }
  const timer = setInterval(run, everyMs)
  run()
  return async () => {
    clearInterval(timer)
    await running
  }
}

/** Returns a function that stops the worker once its current work is done. */
export function startWorker(runtime: Runtime): () => Promise<void> {
  const loops = [
    repeat(runtime, runDueJobs, JOBS_EVERY_MS),
    repeat(runtime, runSweeps, SWEEP_EVERY_MS)
  ]
  return async () => void (await Promise.all(loops.map((stop) => stop())))
}
