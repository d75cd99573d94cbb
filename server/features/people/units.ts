import { sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { units } from '@/db/schema/building'
import { households, users } from '@/db/schema/people'
import { jsonRows, selectList } from '@/db/sql'
import type { PageQuery } from '@/domain/contracts/fields'
import type { Unit } from '@/domain/contracts/people'
import type { Context } from '@/server/core/context'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'

const isCurrent = sql`${households.unitId} = ${units.id} and ${households.endedAt} is null`
const isActiveThere = sql`${users.householdId} = ${households.id} and ${users.status} = 'active'`

const fields = {
  id: units.id,
  number: units.number,
  floor: units.floor,
  households: jsonRows(
    {
      id: households.id,
      livesElsewhere: households.livesElsewhere,
      people: jsonRows(
        { id: users.id, name: users.name },
        sql`from ${users} where ${isActiveThere} order by ${users.createdAt}`
      )
    },
    sql`from ${households} where ${isCurrent} order by ${households.livesElsewhere}`
  )
}

// Padding puts 2C before 10A, and "4B" before "14B" when someone searches for it.
const SORT_WIDTH = 20
const sortKey = sql`lpad(${units.number}, ${sql.raw(String(SORT_WIDTH))}, '0') collate "C"`

const matches = (
  search: string
): SQL => sql`(strpos(lower(${units.number}), lower(${search})) > 0 or exists (
  select from ${households} join ${users} on ${isActiveThere} where ${isCurrent} and strpos(lower(${users.name}), lower(${search})) > 0))`

export async function listUnits(
  ctx: Context,
  query: PageQuery & { search?: string }
): Promise<Page<Unit>> {
  const { where, orderBy, limit, page } = paging(query, {
    by: sortKey,
    id: units.id,
    direction: 'asc',
    type: 'text'
  })
  const { rows } = await ctx.db.execute<Unit>(sql`select ${selectList(fields)} from ${units}
    where ${units.active} and ${where} and ${query.search ? matches(query.search) : sql`true`} order by ${orderBy} limit ${limit}`)
  return page(rows, (unit) => unit.number.padStart(SORT_WIDTH, '0'))
}
