import { and, eq, inArray, ne, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { notifications } from '@/db/schema/notifications'
import { users } from '@/db/schema/people'
import type { NotificationTopic } from '@/domain/contracts/vocabulary'
import type { Context } from '@/server/core/context'
import type { Audience } from '@/server/core/events'

/** `link` is the path in the app that the notification opens. */
type Notice = { topic: NotificationTopic; title: string; body: string; link: string }

const MAX_TITLE = 120
const MAX_BODY = 400

const clip = (text: string, max: number): string => {
  const characters = [...text]
  return characters.length > max ? `${characters.slice(0, max - 1).join('')}…` : text
}

function membersOf(to: Audience): SQL | undefined {
  if (typeof to === 'object' && 'user' in to)
    return and(eq(users.id, to.user), ne(users.status, 'disabled'))
  const who =
    to === 'everyone'
      ? ne(users.role, 'gate')
      : to === 'staff'
        ? eq(users.role, 'staff')
        : eq(users.householdId, to.household)
  return and(who, eq(users.status, 'active'))
}

/** Tells everyone in the audience who has not switched the topic off. */
export async function notify(
  ctx: Context,
  to: Audience,
  { topic, title, body, link }: Notice
): Promise<void> {
  const recipients = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(membersOf(to), sql`${topic} <> all(${users.mutedTopics})`))
  await ctx.ports.notifier.send(
    ctx,
    recipients.map(({ id }) => id),
    clip(title, MAX_TITLE),
    clip(body, MAX_BODY),
    { link }
  )
}

/** Takes back what the audience was told about `link`, once it is no longer theirs to see. */
export async function withdrawNotices(ctx: Context, from: Audience, link: string): Promise<void> {
  const recipients = ctx.db.select({ id: users.id }).from(users).where(membersOf(from))
  await ctx.db
    .delete(notifications)
    .where(and(inArray(notifications.userId, recipients), eq(notifications.link, link)))
}
