import { sql } from 'drizzle-orm'

import { devices, notifications } from '@/db/schema/notifications'
import { prepared } from '@/db/sql'
import type { Device } from '@/domain/contracts/notifications'
import type { ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'

/** Both calls run inside the transaction of the change, so neither may wait on the network. */
export type Notifier = {
  register: (ctx: ActorContext, device: Device) => Promise<void>
  /** Takes all the recipients at once, since a notice can go to the whole building. */
  send: (
    ctx: Context,
    userIds: string[],
    title: string,
    body: string,
    data: { link: string }
  ) => Promise<void>
}

const value = sql.placeholder
const addToLists = prepared<{ id: string; userId: string }>(sql`
  insert into ${notifications} (user_id, title, body, link, created_at)
  select unnest(${value('userIds')}::uuid[]), ${value('title')}, ${value('body')}, ${value('link')}, ${value('now')}
  returning id, user_id as "userId"`)

/** Writes to the user's notification list and to their sockets. */
export const localNotifier: Notifier = {
  async register({ db, actor }, device) {
    const row = { ...device, sessionId: actor.sessionId }
    await db
      .insert(devices)
      .values(row)
      .onConflictDoUpdate({ target: devices.deviceToken, set: row })
  },
  async send(ctx, userIds, title, body, { link }) {
    const added = await addToLists(ctx.db, { userIds, title, body, link, now: ctx.now })
    for (const { id, userId } of added)
      publish(ctx, { user: userId }, { type: 'notification.new', id, title, body, link })
  }
}
