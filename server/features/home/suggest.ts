import { sql } from 'drizzle-orm'

import type { DiaryItemBase } from '@/domain/contracts/diaryItem'
import type { Recommendation } from '@/domain/contracts/home'
import type { OfferedSlot } from '@/domain/contracts/slots'
import { clashingIngredients } from '@/domain/rules/diet'
import { historyReason, MAX_RECOMMENDATIONS, rank, summarise } from '@/domain/rules/recommendations'
import type { Habit, History, HouseholdThing, Ranking, Use } from '@/domain/rules/recommendations'
import { addMinutes, dateIn, MINUTES_PER_DAY, overlaps, wallClock } from '@/domain/rules/time'
import type { TimeRange } from '@/domain/rules/time'
import { partOfDay, weekdayName } from '@/domain/rules/wording'
import { hourOf, remember } from '@/server/core/context'
import type { Context, HouseholdContext } from '@/server/core/context'
import { selectUses } from '@/server/features/recommendations/service'
import type { Suggestible, SuggestionSource } from '@/server/features/recommendations/source'

import { suggestionSources } from './sources'

const POPULAR_DAYS = 30
const LEAD_MINUTES = 60

export type Profile = {
  items: DiaryItemBase[]
  scores: { refId: string; history: History | null; dismissed: boolean }[]
  things: HouseholdThing[]
  /** One for each of `suggestionSources`. */
  stamps: string[]
}

type Popularity = Map<string, History | null>
type Entry = Suggestible & {
  source: SuggestionSource
  popularity: number
  commonHabit: Habit | null
}
type Ranked = { ranking: Ranking; entry: Entry; history: History | null }
type Catalog = { entries: Entry[]; topPopularity: number }

/** How the whole building used each thing, counted afresh every hour. */
const popularityOf = (ctx: Context, source: SuggestionSource): Promise<Popularity> =>
  remember(ctx, `popular ${source.refType} ${hourOf(ctx)}`, async () => {
    const since = addMinutes(ctx.now, -POPULAR_DAYS * MINUTES_PER_DAY)
    const { rows } = await ctx.db.execute<Use & { refId: string }>(
      selectUses(
        source,
        sql`where start >= ${since} and start <= ${ctx.now} order by uses.start desc`
      )
    )
    const refIds = new Set(rows.map((row) => row.refId))
    return new Map(
      [...refIds].map((refId) => [
        refId,
        summarise(
          rows.filter((row) => row.refId === refId),
          ctx.building.timeZone
        )
      ])
    )
  })

const entriesOf = (ctx: Context, source: SuggestionSource, stamp: string): Promise<Entry[]> =>
  remember(ctx, `catalog ${source.refType} ${stamp} ${hourOf(ctx)}`, async () => {
    const popularity = await popularityOf(ctx, source)
    return (await source.catalog(ctx)).map((each) => {
      const common = popularity.get(each.refId)
      // Other people's seats say nothing of how many this user needs.
      return {
        ...each,
        source,
        popularity: common?.frequency ?? 0,
        commonHabit: common ? { ...common.habit, seats: [] } : null
      }
    })
  })

const catalogOf = (ctx: Context, stamps: string[]): Promise<Catalog> =>
  remember(ctx, `catalog ${stamps.join()} ${hourOf(ctx)}`, async () => {
    const entries = (
      await Promise.all(
        suggestionSources.map((source, index) => entriesOf(ctx, source, stamps[index] ?? ''))
      )
    ).flat()
    return { entries, topPopularity: Math.max(0, ...entries.map((entry) => entry.popularity)) }
  })

function reasonFor(
  ctx: Context,
  { entry, history, ranking: { basis, thing } }: Ranked,
  isFavourite: boolean,
  slot?: OfferedSlot
): string {
  const { timeZone } = ctx.building
  const { verb } = entry.source
  if (basis === 'history' && history) return historyReason(history, verb, dateIn(ctx.now, timeZone))
  if (thing) return `For ${thing.kind === 'pet' ? thing.name : `your ${thing.name}`}`
  if (isFavourite) return `Most ${verb.past} in the last ${POPULAR_DAYS} days`
  if (!slot) return 'Available now'
  const { date, minute } = wallClock(slot.start, timeZone)
  return `Available on ${weekdayName(date)} ${partOfDay(minute)}`
}

/** Ranks the whole catalog in memory, then looks for free slots only until it has three. */
export async function suggest(
  ctx: HouseholdContext,
  { items, scores, things, stamps }: Profile
): Promise<Recommendation[]> {
  const { entries, topPopularity } = await catalogOf(ctx, stamps)
  const scoreOf = new Map(scores.map((score) => [score.refId, score]))
  const ahead = items.filter(
    (item) => item.status !== 'cancelled' && (item.open || (item.end ?? item.start) > ctx.now)
  )
  const booked = new Set(ahead.map((item) => item.refId))

  const ranked: Ranked[] = []
  for (const entry of entries) {
    const known = scoreOf.get(entry.refId)
    const history = known?.history ?? null
    if (
      known?.dismissed ||
      booked.has(entry.refId) ||
      clashingIngredients(entry.contains, ctx.actor.dietaryTags).length > 0
    )
      continue
    const ranking = rank(entry, { history, things, topPopularity }, ctx.now)
    if (ranking) ranked.push({ ranking, entry, history })
  }
  ranked.sort((a, b) => b.ranking.score - a.ranking.score)

  const earliest = addMinutes(ctx.now, LEAD_MINUTES)
  const busy: TimeRange[] = ahead
    .filter((item) => item.timing === 'timed')
    .map(({ start, end }) => ({ start, end: end ?? addMinutes(start, 1) }))
  const suits = (range: TimeRange): boolean =>
    range.start >= earliest && !busy.some((each) => overlaps(each, range))

  const chosen: Recommendation[] = []
  for (const each of ranked) {
    if (chosen.length === MAX_RECOMMENDATIONS) break
    const { entry, history } = each
    const { score, basis, thing } = each.ranking
    const offer = await entry.offer(ctx, { habit: history?.habit ?? entry.commonHabit, suits })
    if (!offer) continue
    // Taking every recommendation must not clash either.
    if (offer.slot) busy.push(offer.slot)
    const { refId, title, icon, price } = entry
    const reason = reasonFor(
      ctx,
      each,
      topPopularity > 0 && entry.popularity === topPopularity,
      offer.slot
    )
    chosen.push({
      refType: entry.source.refType,
      refId,
      title,
      icon,
      price,
      score,
      basis,
      reason,
      slot: offer.slot,
      entryId: thing?.id
    })
  }
  return chosen
}
