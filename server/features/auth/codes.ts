import { createHmac, randomInt } from 'node:crypto'

import { eq } from 'drizzle-orm'

import { signInCodes } from '@/db/schema/auth'
import { only } from '@/db/sql'
import { addMinutes, minutesBetween } from '@/domain/rules/time'
import { countOf } from '@/domain/rules/wording'
import { transaction } from '@/server/core/context'
import type { Context } from '@/server/core/context'
import { limitRate } from '@/server/core/rateLimit'
import { Refusal } from '@/server/core/refusal'
import { enqueue } from '@/server/jobs/outbox'
import type { Job } from '@/server/jobs/outbox'
import type { Contact } from '@/server/ports/codeSender'

const CODE_MINUTES = 10
const MAX_ATTEMPTS = 5
const LOCK_MINUTES = 15
const PER_TARGET = { max: 20, perMinutes: 15 }
// A whole building can sit behind one address.
const PER_ADDRESS = { max: 2000, perMinutes: 15 }

type CodeRow = typeof signInCodes.$inferSelect

const hashOf = (ctx: Context, target: string, code: string): string =>
  createHmac('sha256', ctx.runtime.secret).update(`${target} ${code}`).digest('base64url')

const lockOf = (ctx: Context, lockedUntil: string | null): Refusal | null =>
  lockedUntil && lockedUntil > ctx.now
    ? new Refusal(
        'locked',
        `Too many wrong codes. Try again in ${countOf(Math.ceil(minutesBetween(ctx.now, lockedUntil)), 'minute')}.`
      )
    : null

/** Holds the target's row until the transaction ends, so parallel guesses take turns. */
const lockRow = async (ctx: Context, target: string): Promise<CodeRow> =>
  only(
    await ctx.db
      .insert(signInCodes)
      .values({ target, expiresAt: ctx.now })
      .onConflictDoUpdate({ target: signInCodes.target, set: { target } })
      .returning()
  )

const change = (ctx: Context, target: string, values: Partial<CodeRow>): Promise<unknown> =>
  ctx.db.update(signInCodes).set(values).where(eq(signInCodes.target, target))

const issueCode = (ctx: Context, target: string): Promise<string> =>
  transaction(ctx, async (ctx) => {
    const lock = lockOf(ctx, (await lockRow(ctx, target)).lockedUntil)
    if (lock) throw lock
    const code = String(randomInt(1_000_000)).padStart(6, '0')
    await change(ctx, target, {
      codeHash: hashOf(ctx, target, code),
      expiresAt: addMinutes(ctx.now, CODE_MINUTES)
    })
    return code
  })

/** Makes a fresh code each time, so that no readable code is ever stored. */
export const resendCode: Job<Contact> = {
  name: 'resend-code',
  maxAttempts: 5,
  run: async (ctx, contact) =>
    ctx.ports.codeSender.send(contact, await issueCode(ctx, contact.target))
}

/** Call outside a transaction. It does not wait for the mail or SMS system. */
export async function sendCode(ctx: Context, contact: Contact, address: string): Promise<void> {
  if (!ctx.ports.codeSender.channels.includes(contact.channel)) {
    const other = contact.channel === 'email' ? 'phone number' : 'email'
    throw new Refusal('rule_broken', `This building cannot send codes that way. Use your ${other}.`)
  }
  await limitRate(ctx, `code address ${address}`, PER_ADDRESS)
  const code = await transaction(ctx, async (ctx) => {
    const issued = await issueCode(ctx, contact.target)
    await limitRate(ctx, `code target ${contact.target}`, PER_TARGET)
    return issued
  })
  ctx.ports.codeSender
    .send(contact, code)
    .catch((error) => {
      ctx.runtime.log.warn({ err: error }, 'A code did not go out')
      return enqueue(ctx, resendCode, [contact])
    })
    .catch((error) => ctx.runtime.log.error({ err: error }, 'A code could not be queued'))
}

async function checkCode(ctx: Context, target: string, code: string): Promise<Refusal | null> {
  const row = await lockRow(ctx, target)
  const lock = lockOf(ctx, row.lockedUntil)
  if (lock) return lock
  if (!row.codeHash || row.expiresAt <= ctx.now)
    return new Refusal('wrong_code', 'That code is no longer valid. Ask for a new one.', 'code')
  if (row.codeHash === hashOf(ctx, target, code)) {
    await ctx.db.delete(signInCodes).where(eq(signInCodes.target, target))
    return null
  }
  const left = MAX_ATTEMPTS - row.attempts - 1
  if (left > 0) {
    await change(ctx, target, { attempts: row.attempts + 1 })
    return new Refusal(
      'wrong_code',
      `That code is not right. ${countOf(left, 'attempt')} left.`,
      'code'
    )
  }
  const lockedUntil = addMinutes(ctx.now, LOCK_MINUTES)
  await change(ctx, target, { attempts: 0, codeHash: null, lockedUntil })
  return new Refusal(
    'locked',
    `That code is not right. Sign-in is locked for ${LOCK_MINUTES} minutes.`,
    'code'
  )
}

/** Spends the code and runs `work` in one transaction. Call outside one, so a wrong guess stays counted. */
export async function withCode<Outer extends Context, Result>(
  outer: Outer,
  { target, code, address }: { target: string; code: string; address: string },
  work: (ctx: Outer) => Promise<Result>
): Promise<Result> {
  await limitRate(outer, `guess address ${address}`, PER_ADDRESS)
  const outcome = await transaction(
    outer,
    async (ctx) => (await checkCode(ctx, target, code)) ?? work(ctx)
  )
  if (outcome instanceof Refusal) throw outcome
  return outcome
}
