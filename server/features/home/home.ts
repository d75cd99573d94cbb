import { sql } from 'drizzle-orm'

import { diaryChanges, recommendations } from '@/db/schema/home'
import { notifications } from '@/db/schema/notifications'
import { householdEntries } from '@/db/schema/people'
import { jsonRows } from '@/db/sql'
import type { DiaryItem, DiaryKind, Home } from '@/domain/contracts/home'
import { byStart } from '@/domain/rules/diary'
import type { HouseholdContext } from '@/server/core/context'
import { changeFields, readForViewer, viewer } from '@/server/features/diary/service'

import { diarySources, listedItems, suggestionSources } from './sources'
import { suggest } from './suggest'
import type { Profile } from './suggest'

type Row = Omit<Profile, 'items'> & {
  items: DiaryItem[]
  changed: ({ kind: DiaryKind; id: string } & NonNullable<DiaryItem['change']>)[]
  unread: number
}

// One statement gives one snapshot and one round trip, however many kinds there are.
const readEverything = readForViewer<Row>(sql`
  ${listedItems} as items,
  json_build_array(${sql.join(
    suggestionSources.map((source) => sql`(${source.stamp})::text`),
    sql`, `
  )}) as stamps,
  ${jsonRows({ kind: diaryChanges.kind, id: diaryChanges.itemId, ...changeFields }, sql`from ${diaryChanges} where ${diaryChanges.userId} = ${viewer.userId}`)} as changed,
  ${jsonRows(
    {
      refId: recommendations.refId,
      history: recommendations.history,
      dismissed: recommendations.dismissed
    },
    sql`from ${recommendations} where ${recommendations.userId} = ${viewer.userId}`
  )} as scores,
  ${jsonRows(
    {
      id: householdEntries.id,
      kind: householdEntries.kind,
      name: householdEntries.name,
      species: sql`${householdEntries.details} ->> 'species'`
    },
    sql`from ${householdEntries} where ${householdEntries.householdId} = ${viewer.householdId} and ${householdEntries.kind} in ('pet', 'vehicle')`
  )} as things,
  (select count(*)::int from ${notifications} where ${notifications.userId} = ${viewer.userId} and not ${notifications.read}) as unread`)

export async function readHome(ctx: HouseholdContext): Promise<Home> {
  const { now, actor } = ctx
  const { timeZone } = ctx.building
  const row = await readEverything(ctx, { userId: actor.id, householdId: actor.householdId })

  const { items, changed, unread } = row
  for (const { kind, id, ...change } of changed) {
    const listed = items.find((item) => item.id === id)
    if (listed) listed.change = change
    // What staff cancelled stays until it has been seen.
    else items.push(await diarySources[kind].read(ctx, id))
  }
  items.sort(byStart)

  return {
    now,
    timeZone,
    items,
    unreadNotifications: unread,
    recommendations: actor.livesHere ? await suggest(ctx, row) : []
  }
}
