import { sql } from 'drizzle-orm'

import { sendAhead } from '@/db/pipeline'
import { idempotencyKeys } from '@/db/schema/plumbing'
import { only, prepared } from '@/db/sql'
import type { ActorContext, Context } from '@/server/core/context'
import { Refusal } from '@/server/core/refusal'
import { digest } from '@/server/core/secrets'

const MAX_KEY_LENGTH = 200

type Attempt = { userId: string; key: string; requestHash: string; isFirst: boolean }

const value = sql.placeholder
const thisKey = sql`user_id = ${value('userId')} and key = ${value('key')}`
const insertKey =
  prepared(sql`insert into ${idempotencyKeys} (user_id, key, request_hash, created_at)
  values (${value('userId')}, ${value('key')}, ${value('requestHash')}, ${value('now')}) on conflict do nothing returning 1`)
const readFirst = prepared<{ requestHash: string; result: { value: unknown } }>(
  sql`select request_hash as "requestHash", result from ${idempotencyKeys} where ${thisKey}`
)
const saveResult = prepared(
  sql`update ${idempotencyKeys} set result = ${value('result')}::text::json where ${thisKey}`
)

/** Call inside the transaction of the work: a repeat that arrives meanwhile waits on the key's row. */
export async function claimKey(ctx: ActorContext, key: string, request: unknown): Promise<Attempt> {
  if (key.length > MAX_KEY_LENGTH)
    throw new Refusal(
      'invalid_input',
      `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters.`
    )
  const row = { userId: ctx.actor.id, key, requestHash: digest(JSON.stringify(request)) }
  const inserted = await insertKey(ctx.db, { ...row, now: ctx.now })
  return { ...row, isFirst: inserted.length > 0 }
}

/** The first attempt does the work, and a repeat gets its result. */
export async function idempotently<Result>(
  { db }: Context,
  attempt: Attempt,
  work: () => Promise<Result>
): Promise<Result> {
  if (attempt.isFirst) {
    const result = await work()
    await sendAhead(db, saveResult(db, { ...attempt, result: JSON.stringify({ value: result }) }))
    return result
  }
  const first = only(await readFirst(db, attempt))
  if (first.requestHash !== attempt.requestHash)
    throw new Refusal(
      'rule_broken',
      'This Idempotency-Key was already used for a different request.'
    )
  return first.result.value as Result
}
