import { and, eq, not } from 'drizzle-orm'

import { notifications } from '@/db/schema/notifications'
import { notificationContract } from '@/domain/contracts/notifications'
import type { Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import type { Feature } from '@/server/core/feature'
import { paging } from '@/server/core/paging'
import { implement, ok } from '@/server/http/handlers'

async function clearList(ctx: Context, user: { id: string }): Promise<void> {
  await ctx.db.delete(notifications).where(eq(notifications.userId, user.id))
}

export const notificationsFeature: Feature = {
  routes: implement(notificationContract, {
    'GET /notifications': async ({ db, actor }, { query }) => {
      const { where, orderBy, limit, page } = paging(query, {
        by: notifications.createdAt,
        id: notifications.id,
        direction: 'desc'
      })
      const rows = await db
        .select()
        .from(notifications)
        .where(and(eq(notifications.userId, actor.id), where))
        .orderBy(orderBy)
        .limit(limit)
      return page(rows, (row) => row.createdAt)
    },
    'POST /notifications/read': async (ctx) => {
      await ctx.db
        .update(notifications)
        .set({ read: true })
        .where(and(eq(notifications.userId, ctx.actor.id), not(notifications.read)))
      publish(ctx, { user: ctx.actor.id }, { type: 'diary.changed' })
      return ok
    },
    'POST /devices': async (ctx, { body }) => {
      await ctx.ports.notifier.register(ctx, body)
      return ok
    }
  }),
  userLeft: clearList,
  userErased: clearList
}
