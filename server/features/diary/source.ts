import { sql } from 'drizzle-orm'
import type { SQL, SQLWrapper } from 'drizzle-orm'

import { asked, batched } from '@/db/batch'
import { diaryChanges } from '@/db/schema/home'
import { jsonRow, literal, prepared, selectList } from '@/db/sql'
import type { DiaryItemBase } from '@/domain/contracts/diaryItem'
import type { PageQuery } from '@/domain/contracts/fields'
import { dateIn, instantAt } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'
import type { ActorContext, Context } from '@/server/core/context'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { found } from '@/server/core/refusal'

type Viewer = { userId: string | null; householdId: string; now: Instant; dayStart: Instant }

/** The values that `owned` and `listed` can use. */
export const viewer = {
  userId: asked('userId'),
  householdId: asked('householdId'),
  now: asked('now'),
  /** The building's last midnight. */
  dayStart: asked('dayStart')
}

const oneViewer = sql`(select ${sql.placeholder('userId')}::uuid as "userId", ${sql.placeholder('householdId')}::uuid as "householdId") asked`

/** Reads a select list that uses `viewer`. */
export function readForViewer<Row>(
  selectList: SQL
): (ctx: Context, who: Pick<Viewer, 'userId' | 'householdId'>) => Promise<Row> {
  const read = batched<Viewer, Row>(
    { userId: 'uuid', householdId: 'uuid', now: 'timestamptz', dayStart: 'timestamptz' },
    selectList
  )
  return ({ db, now, building: { timeZone } }, { userId, householdId }) =>
    read(db, { userId, householdId, now, dayStart: instantAt(dateIn(now, timeZone), 0, timeZone) })
}

export const changeFields = {
  type: diaryChanges.type,
  previousStart: diaryChanges.previousStart,
  reason: diaryChanges.reason
}

type Definition<Item extends DiaryItemBase> = {
  kind: Item['kind']
  /** What one is called in "That … was not found." */
  noun: string
  from: SQL
  fields: Record<Exclude<keyof Item, 'kind' | 'change'>, SQLWrapper> &
    Record<'id' | 'start', SQLWrapper>
  /** The rows that belong to the viewer; it may use `viewer.userId` and `viewer.householdId`. */
  owned: SQL
  /** Of those, the ones on Home. An index must serve it, whatever the length of the history. */
  listed: SQL
}

export type DiarySource<Item extends DiaryItemBase> = {
  /** Selects each of the viewer's items as JSON, with `change` left null, for Home's one statement. */
  listing: SQL
  /** Any item, with no check of who asks. */
  read: (ctx: Context, id: string) => Promise<Item>
  /** The caller's own item; for staff, anyone's. */
  readVisible: (ctx: ActorContext, id: string) => Promise<Item>
  /** In order of start. */
  select: (ctx: Context, where: SQL | undefined) => Promise<Item[]>
  /** Latest first. */
  page: (ctx: Context, where: SQL | undefined, query: PageQuery) => Promise<Page<Item>>
}

/** Describes a kind of record once, for Home, its detail and its own routes. */
export function diarySource<Item extends DiaryItemBase>({
  kind,
  noun,
  from,
  owned,
  listed,
  ...definition
}: Definition<Item>): DiarySource<Item> {
  const { id, start } = definition.fields
  const change = jsonRow(
    changeFields,
    sql`from ${diaryChanges} where ${diaryChanges.itemId} = ${id}`
  )
  const fields = { ...definition.fields, kind: literal(kind), change }
  const select = sql`select ${selectList(fields)} from ${from}`
  const byId = prepared<Item>(sql`${select} where ${id} = ${sql.placeholder('id')}`)
  const ownById = prepared<Item>(
    sql`${select}, ${oneViewer} where ${id} = ${sql.placeholder('id')} and (${owned})`
  )
  const rowsOf = async (ctx: Context, rest: SQL): Promise<Item[]> =>
    (await ctx.db.execute(sql`${select} ${rest}`)).rows as Item[]

  return {
    listing: sql`select to_json(item) from (select ${selectList({ ...fields, change: sql`null` })} from ${from} where (${owned}) and (${listed})) item`,
    read: async (ctx, id) => found((await byId(ctx.db, { id }))[0], noun),
    readVisible: async ({ db, actor }, id) =>
      found(
        (
          await (actor.role === 'staff' ? byId : ownById)(db, {
            id,
            userId: actor.id,
            householdId: actor.householdId
          })
        )[0],
        noun
      ),
    select: (ctx, where) => rowsOf(ctx, sql`where ${where} order by ${start}`),
    page: async (ctx, where, query) => {
      const pages = paging(query, { by: start, id, direction: 'desc' })
      const rows = await rowsOf(
        ctx,
        sql`where (${where}) and ${pages.where} order by ${pages.orderBy} limit ${pages.limit}`
      )
      return pages.page(rows, (item) => item.start)
    }
  }
}
