import { and, eq } from 'drizzle-orm'

import { idempotencyKeys } from '@/db/schema/plumbing'
import { only } from '@/db/sql'
import type { ActorContext } from '@/server/core/context'
import { Refusal } from '@/server/core/refusal'
import { digest } from '@/server/core/secrets'

const MAX_KEY_LENGTH = 200

/** Call inside the transaction of `work`: a repeat that arrives meanwhile waits on the key's row. */
export async function idempotently<Result>(
  ctx: ActorContext,
  key: string,
  request: unknown,
  work: () => Promise<Result>
): Promise<Result> {
  if (key.length > MAX_KEY_LENGTH)
    throw new Refusal(
      'invalid_input',
      `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters.`
    )
  const requestHash = digest(JSON.stringify(request))
  const thisKey = and(eq(idempotencyKeys.userId, ctx.actor.id), eq(idempotencyKeys.key, key))
  const claimed = await ctx.db
    .insert(idempotencyKeys)
    .values({ userId: ctx.actor.id, key, requestHash, createdAt: ctx.now })
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key })

  if (claimed.length === 0) {
    const first = only(await ctx.db.select().from(idempotencyKeys).where(thisKey))
    if (first.requestHash !== requestHash)
      throw new Refusal(
        'rule_broken',
        'This Idempotency-Key was already used for a different request.'
      )
    return (first.result as { value: Result }).value
  }
  const value = await work()
  await ctx.db.update(idempotencyKeys).set({ result: { value } }).where(thisKey)
  return value
}
