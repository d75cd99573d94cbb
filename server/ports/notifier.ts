import { devices, notifications } from '@/db/schema/notifications'
import { only } from '@/db/sql'
import type { Device } from '@/domain/contracts/notifications'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'

/** Both calls run inside the transaction of the change, so neither may wait on the network. */
export type Notifier = {
  register: (ctx: ActorContext, device: Device) => Promise<void>
  send: (
    ctx: Context,
    userId: string,
    title: string,
    body: string,
    data: { link: string }
  ) => Promise<void>
}

/** Writes to the user's notification list and to their sockets. */
export const localNotifier: Notifier = {
  async register({ db, actor }, device) {
    const row = { ...device, sessionId: actor.sessionId }
    await db
      .insert(devices)
      .values(row)
      .onConflictDoUpdate({ target: devices.deviceToken, set: row })
  },
  async send(ctx, userId, title, body, { link }) {
    const { id } = only(
      await ctx.db
        .insert(notifications)
        .values({ userId, title, body, link, createdAt: ctx.now })
        .returning({ id: notifications.id })
    )
    publish(ctx, { user: userId }, { type: 'notification.new', id, title, body, link })
  }
}
