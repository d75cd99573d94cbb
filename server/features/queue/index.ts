import { and, eq } from 'drizzle-orm'

import { users } from '@/db/schema/people'
import { assignments } from '@/db/schema/queue'
import { queueContract } from '@/domain/contracts/queue'
import { sentenceCase } from '@/domain/rules/wording'
import { publish } from '@/server/core/events'
import type { Feature } from '@/server/core/feature'
import { found, Refusal } from '@/server/core/refusal'
import { selectUsers } from '@/server/features/people/service'
import { implement, ok } from '@/server/http/handlers'

import { queueSources } from './sources'
import { listTasks, readTask } from './tasks'

const isActiveStaff = and(eq(users.role, 'staff'), eq(users.status, 'active'))

export const queueFeature: Feature = {
  routes: implement(queueContract, {
    'GET /queue': (ctx, { query }) => listTasks(ctx, query),
    'GET /queue/assignees': async (ctx) => ({ items: await selectUsers(ctx, isActiveStaff) }),
    'POST /queue/:kind/:id/assign': async (ctx, { params, body: { assigneeId } }) => {
      const { id: taskId } = await readTask(ctx, params)
      if (assigneeId) {
        found(
          (await selectUsers(ctx, and(isActiveStaff, eq(users.id, assigneeId))))[0],
          'staff member'
        )
        await ctx.db
          .insert(assignments)
          .values({ taskId, assigneeId })
          .onConflictDoUpdate({ target: assignments.taskId, set: { assigneeId } })
      } else {
        await ctx.db.delete(assignments).where(eq(assignments.taskId, taskId))
      }
      publish(ctx, 'staff', { type: 'queue.changed' })
      return ok
    },
    'POST /queue/:kind/:id/status': async (ctx, { params, body }) => {
      const task = await readTask(ctx, params)
      if (!task.nextStatuses.includes(body.status)) {
        const [present, wanted] = [task.status, body.status].map((each) =>
          sentenceCase(each).toLowerCase()
        )
        throw new Refusal('conflict', `This is ${present} now, so it cannot be marked ${wanted}.`)
      }
      await queueSources[task.kind].setStatus(ctx, task.id, body.status, body.reason)
      publish(ctx, 'staff', { type: 'queue.changed' })
      return ok
    }
  })
}
