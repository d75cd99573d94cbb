import { eq, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import type { Db } from '@/db/database'
import { sendAhead } from '@/db/pipeline'
import { recommendations } from '@/db/schema/home'
import { iso, prepared } from '@/db/sql'
import type { Prepared } from '@/db/sql'
import { HISTORY_LENGTH, historyScore, summarise } from '@/domain/rules/recommendations'
import type { Use } from '@/domain/rules/recommendations'
import type { Instant } from '@/domain/rules/time'

import type { SuggestionSource } from './source'

export { offerSlot } from './source'
export type { SuggestionSource } from './source'

type Scope = { db: Db; now: Instant; building: { timeZone: string } }

export const selectUses = (source: SuggestionSource, rest: SQL): SQL =>
  sql`select ref_id as "refId", ${iso(sql`start`)} as start, (extract(epoch from "end" - start) / 60)::int as "durationMin", seats from (${source.uses}) uses ${rest}`

const historyQueries = new WeakMap<SuggestionSource, Prepared<Use>>()

function historyQuery(source: SuggestionSource): Prepared<Use> {
  const query =
    historyQueries.get(source) ??
    prepared<Use>(
      selectUses(
        source,
        sql`where user_id = ${sql.placeholder('userId')} and ref_id = ${sql.placeholder('refId')} order by "end" desc limit ${sql.raw(String(HISTORY_LENGTH))}`
      )
    )
  historyQueries.set(source, query)
  return query
}

const saveScore =
  prepared(sql`insert into ${recommendations} (user_id, ref_type, ref_id, score, history)
  values (${sql.placeholder('userId')}, ${sql.placeholder('refType')}, ${sql.placeholder('refId')}, ${sql.placeholder('score')}, ${sql.placeholder('history')}::text::jsonb)
  on conflict (user_id, ref_id) do update set score = excluded.score, history = excluded.history`)

/** Call after every write that adds, moves or takes away one of the user's uses. */
export async function rescore(
  ctx: Scope,
  source: SuggestionSource,
  userId: string,
  refId: string
): Promise<void> {
  const history = summarise(
    await historyQuery(source)(ctx.db, { userId, refId }),
    ctx.building.timeZone
  )
  const score = history ? historyScore(history, ctx.now) : 0
  await sendAhead(
    ctx.db,
    saveScore(ctx.db, {
      userId,
      refType: source.refType,
      refId,
      score,
      history: history && JSON.stringify(history)
    })
  )
}

/** For history that was written straight to the tables. */
export async function rescoreAll(ctx: Scope, source: SuggestionSource): Promise<void> {
  const { rows } = await ctx.db.execute<{ user_id: string; ref_id: string }>(
    sql`select distinct user_id, ref_id from (${source.uses}) uses`
  )
  for (const row of rows) await rescore(ctx, source, row.user_id, row.ref_id)
}

/** For something that can never be suggested again. */
export async function forgetScores(ctx: Scope, refId: string): Promise<void> {
  await ctx.db.delete(recommendations).where(eq(recommendations.refId, refId))
}
