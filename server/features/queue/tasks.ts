import { sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { units } from '@/db/schema/building'
import { households, users } from '@/db/schema/people'
import { assignments } from '@/db/schema/queue'
import { iso, literal } from '@/db/sql'
import type { PageQuery } from '@/domain/contracts/fields'
import type { QueueKind, Task } from '@/domain/contracts/queue'
import type { Context } from '@/server/core/context'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { found } from '@/server/core/refusal'

import { queueSources } from './sources'

const workKinds = (Object.keys(queueSources) as QueueKind[]).filter(
  (kind) => kind !== 'reservation'
)

function openRows(ctx: Context, kind: QueueKind): SQL {
  const { from, fields, open } = queueSources[kind]
  return sql`select ${literal(kind)} as kind, ${fields.id} as id, ${fields.title} as title, ${fields.detail} as detail, ${fields.status} as status,
    ${fields.due} as due, ${fields.householdId} as household_id, ${fields.userId} as user_id from ${from} where ${open(sql`${ctx.now}::timestamptz`)}`
}

/** `narrow` filters, orders and limits the tasks before their names are looked up. */
async function selectTasks(ctx: Context, kinds: QueueKind[], narrow: SQL): Promise<Task[]> {
  const { rows } = await ctx.db.execute<Omit<Task, 'nextStatuses'>>(sql`
    select task.kind, task.id, task.title, task.detail, task.status, ${iso(sql`task.due`)} as due, ${units.number} as "unitNumber",
      coalesce(resident.name, '') as "residentName", assignee.id as "assigneeId", assignee.name as "assigneeName"
    from (select * from (${sql.join(
      kinds.map((kind) => openRows(ctx, kind)),
      sql` union all `
    )}) task ${narrow}) task
    join ${households} on ${households.id} = task.household_id
    join ${units} on ${units.id} = ${households.unitId}
    left join ${users} resident on resident.id = task.user_id
    left join ${assignments} on ${assignments.taskId} = task.id
    left join ${users} assignee on assignee.id = ${assignments.assigneeId}
    order by task.due, task.id`)
  return rows.map((row) => ({
    ...row,
    nextStatuses: queueSources[row.kind].nextStatuses(row.status)
  }))
}

export async function listTasks(
  ctx: Context,
  query: PageQuery & { kind?: QueueKind }
): Promise<Page<Task>> {
  const { where, orderBy, limit, page } = paging(query, {
    by: sql`task.due`,
    id: sql`task.id`,
    direction: 'asc'
  })
  return page(
    await selectTasks(
      ctx,
      query.kind ? [query.kind] : workKinds,
      sql`where ${where} order by ${orderBy} limit ${limit}`
    ),
    (task) => task.due
  )
}

export const readTask = async (
  ctx: Context,
  { kind, id }: { kind: QueueKind; id: string }
): Promise<Task> =>
  found((await selectTasks(ctx, [kind], sql`where task.id = ${id}`))[0], 'open task')
