import { and, eq, inArray, isNotNull, lt } from 'drizzle-orm'

import { sessions, sessionTokens, signInCodes } from '@/db/schema/auth'
import { only } from '@/db/sql'
import type { SignedIn } from '@/domain/contracts/auth'
import { addMinutes, MINUTES_PER_DAY } from '@/domain/rules/time'
import type { Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { digest, newSecret } from '@/server/core/secrets'
import { readUser } from '@/server/features/people/service'

const ACCESS_MINUTES = 15
/** A device stays signed in while it is used at least this often. */
const IDLE_MINUTES = 180 * MINUTES_PER_DAY
/** A device that lost the answer to a refresh may repeat it for this long. */
const REUSE_MINUTES = 1
const SPENT_TOKEN_MINUTES = 30 * MINUTES_PER_DAY

type Session = { id: string; userId: string }

async function issueTokens(ctx: Context, session: Session, parentId?: string): Promise<SignedIn> {
  const accessToken = newSecret()
  const refreshToken = newSecret()
  await ctx.db.insert(sessionTokens).values({
    sessionId: session.id,
    parentId,
    accessHash: digest(accessToken),
    accessExpiresAt: addMinutes(ctx.now, ACCESS_MINUTES),
    refreshHash: digest(refreshToken)
  })
  return {
    accessToken,
    refreshToken,
    user: await readUser(ctx, session.userId),
    building: ctx.building
  }
}

export async function startSession(ctx: Context, userId: string): Promise<SignedIn> {
  const session = only(
    await ctx.db
      .insert(sessions)
      .values({ userId, expiresAt: addMinutes(ctx.now, IDLE_MINUTES) })
      .returning()
  )
  return issueTokens(ctx, session)
}

/** Ends one session of the user, or all of them, along with their sockets and push tokens. */
export async function endSessions(ctx: Context, userId: string, sessionId?: string): Promise<void> {
  await ctx.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), sessionId ? eq(sessions.id, sessionId) : undefined))
  publish(ctx, { user: userId }, { type: 'account.changed' })
}

/** Null if the token is no good. Reusing a spent one ends its whole session. */
export async function rotate(ctx: Context, refreshToken: string): Promise<SignedIn | null> {
  const isPresented = eq(sessionTokens.refreshHash, digest(refreshToken))
  const itsSession = inArray(
    sessions.id,
    ctx.db.select({ id: sessionTokens.sessionId }).from(sessionTokens).where(isPresented)
  )
  const [session] = await ctx.db.select().from(sessions).where(itsSession).for('update')
  if (!session || session.expiresAt <= ctx.now) return null

  const token = only(await ctx.db.select().from(sessionTokens).where(isPresented))
  const inSession = eq(sessionTokens.sessionId, session.id)
  if (token.spentAt) {
    const spentSuccessors = await ctx.db.$count(
      sessionTokens,
      and(inSession, eq(sessionTokens.parentId, token.id), isNotNull(sessionTokens.spentAt))
    )
    if (spentSuccessors > 0 || addMinutes(token.spentAt, REUSE_MINUTES) <= ctx.now) {
      await endSessions(ctx, session.userId, session.id)
      return null
    }
  } else {
    // Its siblings from a repeated refresh are spent with it, and with no grace, so one line goes on.
    const siblings = token.parentId
      ? and(inSession, eq(sessionTokens.parentId, token.parentId))
      : isPresented
    await ctx.db
      .update(sessionTokens)
      .set({ spentAt: addMinutes(ctx.now, -REUSE_MINUTES) })
      .where(siblings)
    await ctx.db.update(sessionTokens).set({ spentAt: ctx.now }).where(isPresented)
  }
  await ctx.db
    .update(sessions)
    .set({ expiresAt: addMinutes(ctx.now, IDLE_MINUTES) })
    .where(eq(sessions.id, session.id))
  return issueTokens(ctx, session, token.id)
}

export async function forgetExpired(ctx: Context): Promise<void> {
  await ctx.db.delete(sessions).where(lt(sessions.expiresAt, ctx.now))
  await ctx.db
    .delete(sessionTokens)
    .where(lt(sessionTokens.spentAt, addMinutes(ctx.now, -SPENT_TOKEN_MINUTES)))
  await ctx.db
    .delete(signInCodes)
    .where(lt(signInCodes.expiresAt, addMinutes(ctx.now, -MINUTES_PER_DAY)))
}
