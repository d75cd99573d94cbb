import { sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { asked, batched } from '@/db/batch'
import { sessions, sessionTokens } from '@/db/schema/auth'
import { units } from '@/db/schema/building'
import { users } from '@/db/schema/people'
import { jsonRow, prepared } from '@/db/sql'
import type { Instant } from '@/domain/rules/time'
import type { Actor, ActorContext, Context } from '@/server/core/context'
import { Refusal } from '@/server/core/refusal'
import { digest } from '@/server/core/secrets'
import { userFields, usersWithUnits } from '@/server/features/people/service'

type Found = { actor: Actor | null }

const actorWhere = (rest: SQL): SQL =>
  sql`${jsonRow({ ...userFields, sessionId: sessions.id, floor: units.floor }, sql`from ${usersWithUnits} join ${sessions} on ${sessions.userId} = ${users.id} ${rest}`)} as actor`

const byToken = batched<{ hash: string; now: Instant }, Found>(
  { hash: 'text', now: 'timestamptz' },
  actorWhere(sql`join ${sessionTokens} on ${sessionTokens.sessionId} = ${sessions.id}
    where ${sessionTokens.accessHash} = ${asked('hash')} and ${sessionTokens.accessExpiresAt} > ${asked('now')}`)
)

const bySession = batched<{ sessionId: string }, Found>(
  { sessionId: 'uuid' },
  actorWhere(sql`where ${sessions.id} = ${asked('sessionId')}`)
)

/** Read on every request, so that a change of role or status holds at once. */
export const actorByToken = async (ctx: Context, token: string): Promise<Actor | undefined> =>
  (await byToken(ctx.db, { hash: digest(token), now: ctx.now })).actor ?? undefined

export const actorBySession = async (ctx: Context, sessionId: string): Promise<Actor | undefined> =>
  (await bySession(ctx.db, { sessionId })).actor ?? undefined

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
