import { sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { sessions, sessionTokens } from '@/db/schema/auth'
import { units } from '@/db/schema/building'
import { users } from '@/db/schema/people'
import { jsonRow, prepared } from '@/db/sql'
import type { Prepared } from '@/db/sql'
import type { Actor, ActorContext, Context } from '@/server/core/context'
import { Refusal } from '@/server/core/refusal'
import { digest } from '@/server/core/secrets'
import { userFields, usersWithUnits } from '@/server/features/people/service'

const actorWhere = (rest: SQL): Prepared<{ actor: Actor | null }> =>
  prepared(
    sql`select ${jsonRow({ ...userFields, sessionId: sessions.id, floor: units.floor }, sql`from ${usersWithUnits} join ${sessions} on ${sessions.userId} = ${users.id} ${rest}`)} as actor`
  )

const byToken = actorWhere(sql`join ${sessionTokens} on ${sessionTokens.sessionId} = ${sessions.id}
  where ${sessionTokens.accessHash} = ${sql.placeholder('hash')} and ${sessionTokens.accessExpiresAt} > ${sql.placeholder('now')}`)

const bySession = actorWhere(sql`where ${sessions.id} = ${sql.placeholder('sessionId')}`)

/** Read on every request, so that a change of role or status holds at once. */
export const actorByToken = async (ctx: Context, token: string): Promise<Actor | undefined> =>
  (await byToken(ctx.db, { hash: digest(token), now: ctx.now }))[0]?.actor ?? undefined

export const actorBySession = async (ctx: Context, sessionId: string): Promise<Actor | undefined> =>
  (await bySession(ctx.db, { sessionId }))[0]?.actor ?? undefined

const lockMember = prepared(
  sql`select 1 from ${users} where ${users.id} = ${sql.placeholder('id')} and ${users.householdId} = ${sql.placeholder('householdId')} for key share`
)

/** Keeps the actor in their household until the transaction ends, so that no write outlives a move-out. */
export async function holdMembership({
  db,
  actor: { id, householdId }
}: ActorContext): Promise<void> {
  if (householdId && (await lockMember(db, { id, householdId })).length === 0)
    throw new Refusal('unauthenticated', 'Sign in again to continue.')
}
