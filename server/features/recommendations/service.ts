import { eq, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import type { Db } from '@/db/database'
import { sendAhead } from '@/db/pipeline'
import { recommendations } from '@/db/schema/home'
import { iso, jsonRows, prepared, selectList } from '@/db/sql'
import type { Prepared } from '@/db/sql'
import { HISTORY_LENGTH, historyScore, summarise } from '@/domain/rules/recommendations'
import type { Use } from '@/domain/rules/recommendations'
import type { Instant } from '@/domain/rules/time'

import type { SuggestionSource } from './source'

export { offerSlot } from './source'
export type { SuggestionSource } from './source'

type Scope = { db: Db; now: Instant; building: { timeZone: string } }
type UsesOfPair = { user_id: string; ref_id: string; uses: Use[] }

const fieldsOfUse = {
  start: iso(sql`start`),
  durationMin: sql`(extract(epoch from "end" - start) / 60)::int`,
  seats: sql`seats`
}

export const selectUses = (source: SuggestionSource, rest: SQL): SQL =>
  sql`select ref_id as "refId", ${selectList(fieldsOfUse)} from (${source.uses}) uses ${rest}`

/** The latest uses for each of `pairs`, in the order in which every writer locks their scores. */
const selectHistories = (source: SuggestionSource, pairs: SQL): SQL =>
  sql`select user_id, ref_id, ${jsonRows(
    fieldsOfUse,
    sql`from (${source.uses}) uses where user_id = pair.user_id and ref_id = pair.ref_id order by "end" desc limit ${sql.raw(String(HISTORY_LENGTH))}`
  )} as uses from (${pairs}) pair order by user_id, ref_id`

const historyQueries = new WeakMap<SuggestionSource, Prepared<UsesOfPair>>()

function historyQuery(source: SuggestionSource): Prepared<UsesOfPair> {
  const query =
    historyQueries.get(source) ??
    prepared<UsesOfPair>(
      selectHistories(
        source,
        sql`select ${sql.placeholder('userId')}::uuid as user_id, ${sql.placeholder('refId')}::uuid as ref_id`
      )
    )
  historyQueries.set(source, query)
  return query
}

const upsertScores =
  prepared(sql`insert into ${recommendations} (ref_type, user_id, ref_id, score, history)
  select ${sql.placeholder('refType')}::text, * from jsonb_to_recordset(${sql.placeholder('scores')}::text::jsonb)
    as scores (user_id uuid, ref_id uuid, score float8, history jsonb)
  on conflict (user_id, ref_id) do update set score = excluded.score, history = excluded.history`)

function saveScores(ctx: Scope, { refType }: SuggestionSource, rows: UsesOfPair[]): Promise<void> {
  const scores = rows.map(({ uses, ...pair }) => {
    const history = summarise(uses, ctx.building.timeZone)
    return { ...pair, history, score: history ? historyScore(history, ctx.now) : 0 }
  })
  return sendAhead(ctx.db, upsertScores(ctx.db, { refType, scores: JSON.stringify(scores) }))
}

/** Call after every write that adds, moves or takes away one of the user's uses. */
export async function rescore(
  ctx: Scope,
  source: SuggestionSource,
  userId: string,
  refId: string
): Promise<void> {
  await saveScores(ctx, source, await historyQuery(source)(ctx.db, { userId, refId }))
}

/** `pairs` selects `user_id, ref_id`. Without it, every use is counted, as seeded history needs. */
export async function rescoreMany(
  ctx: Scope,
  source: SuggestionSource,
  pairs: SQL = sql`select distinct user_id, ref_id from (${source.uses}) uses`
): Promise<void> {
  const { rows } = await ctx.db.execute<UsesOfPair>(selectHistories(source, pairs))
  await saveScores(ctx, source, rows)
}

/** For something that can never be suggested again. */
export async function forgetScores(ctx: Scope, refId: string): Promise<void> {
  await ctx.db.delete(recommendations).where(eq(recommendations.refId, refId))
}
