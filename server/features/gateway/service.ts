import { randomUUID } from 'node:crypto'

import { and, eq, gt, inArray, sql } from 'drizzle-orm'

import { sessions } from '@/db/schema/auth'
import { devices, notifications } from '@/db/schema/notifications'
import type { Device } from '@/domain/contracts/notifications'
import type { Context } from '@/server/core/context'
import { enqueue } from '@/server/jobs/outbox'
import type { Job } from '@/server/jobs/outbox'
import type { Gateway } from '@/server/ports/gateway'
import { localNotifier } from '@/server/ports/notifier'
import type { Notifier } from '@/server/ports/notifier'

type Push = { id: string; userId: string; title: string; body: string; link: string }
type PushingNotifier = Notifier & { gateway: Gateway }

const devicesOf = (ctx: Context, userIds: string[]): Promise<(Device & { userId: string })[]> =>
  ctx.db
    .select({
      deviceToken: devices.deviceToken,
      platform: devices.platform,
      userId: sessions.userId
    })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(
      and(
        sql`${sessions.userId} = any(${sql.param(userIds)}::uuid[])`,
        gt(sessions.expiresAt, ctx.now)
      )
    )

const isWithdrawn = async (ctx: Context, { userId, link }: Push): Promise<boolean> =>
  (await ctx.db.$count(
    notifications,
    and(eq(notifications.userId, userId), eq(notifications.link, link))
  )) === 0

/** Finds the devices at each attempt, so that a retry never reaches a phone that has since signed out. */
export const deliverPush: Job<Push> = {
  name: 'push',
  maxAttempts: 8,
  async run(ctx, push) {
    // The operator may have switched push off since this was queued.
    const { gateway } = ctx.ports.notifier as Partial<PushingNotifier>
    const targets = (await devicesOf(ctx, [push.userId])).map(({ deviceToken, platform }) => ({
      deviceToken,
      platform
    }))
    if (!gateway || targets.length === 0 || (await isWithdrawn(ctx, push))) return
    const { id, title, body, link } = push
    const { deadTokens } = await gateway(
      'push.send',
      { devices: targets, title, body, data: { link } },
      id
    )
    const dead = targets
      .map(({ deviceToken }) => deviceToken)
      .filter((token) => deadTokens.includes(token))
    if (dead.length > 0) await ctx.db.delete(devices).where(inArray(devices.deviceToken, dead))
  }
}

/** Does what the local notifier does, and also queues a push for a closed app. */
export const pushingNotifier = (gateway: Gateway): PushingNotifier => ({
  gateway,
  register: localNotifier.register,
  async send(ctx, userIds, title, body, data) {
    await localNotifier.send(ctx, userIds, title, body, data)
    const reachable = new Set((await devicesOf(ctx, userIds)).map((device) => device.userId))
    await enqueue(
      ctx,
      deliverPush,
      [...reachable].map((userId) => ({ id: randomUUID(), userId, title, body, ...data }))
    )
  }
})
