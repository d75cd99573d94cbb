import { and, eq, isNull, or, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { units } from '@/db/schema/building'
import { conversations, messages } from '@/db/schema/messages'
import { users } from '@/db/schema/people'
import { literal, only, selectList } from '@/db/sql'
import type { PageQuery } from '@/domain/contracts/fields'
import type { Conversation, Message } from '@/domain/contracts/messages'
import { DESK, DESK_NAME } from '@/domain/rules/messages'
import type { Instant } from '@/domain/rules/time'
import type { Actor, ActorContext, Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { withdrawNotices } from '@/server/features/notifications/service'
import { usersWithUnits } from '@/server/features/people/service'

import { audienceOf, isThread, linkOf, readMarks, UNNAMED } from './threads'
import type { Thread } from './threads'

const PREVIEW_LENGTH = 120

function visibleTo({ id, role, status }: Actor): SQL | undefined {
  const withDesk = isNull(conversations.otherId)
  if (role === 'staff') return withDesk
  const started = eq(conversations.userId, id)
  return status === 'pending' ? and(started, withDesk) : or(started, eq(conversations.otherId, id))
}

/** SQL for the reader's view of each conversation. */
function viewOf({ id, role }: Actor): Record<'peerId' | 'isUnread' | 'hasNews', SQL> {
  const pick = (asUser: unknown, asOther: unknown): SQL =>
    role === 'staff'
      ? sql`${asOther}`
      : sql`case when ${conversations.userId} = ${id} then ${asUser} else ${asOther} end`
  const readAt = sql`coalesce(${pick(conversations.userReadAt, conversations.otherReadAt)}, '-infinity')`
  return {
    peerId: pick(conversations.otherId, conversations.userId),
    hasNews: sql`${conversations.lastAt} > ${readAt}`,
    isUnread: sql`${messages.conversationId} = ${conversations.id} and ${messages.sentAt} > ${readAt} and ${messages.side} = ${pick(literal('other'), literal('user'))}`
  }
}

export async function countUnread({ db, actor }: ActorContext): Promise<number> {
  const { isUnread, hasNews } = viewOf(actor)
  const { rows } = await db.execute<{ count: number }>(
    sql`select count(*)::int as count from ${conversations} join ${messages} on ${isUnread} where ${visibleTo(actor)} and ${hasNews}`
  )
  return only(rows).count
}

export async function listConversations(
  { db, actor }: ActorContext,
  query: PageQuery
): Promise<Page<Conversation>> {
  const { where, orderBy, limit, page } = paging(query, {
    by: conversations.lastAt,
    id: conversations.id,
    direction: 'desc'
  })
  const { peerId, isUnread } = viewOf(actor)
  const fields = {
    id: conversations.id,
    peerId: sql`coalesce(${users.id}::text, ${literal(DESK)})`,
    name: sql`case when ${users.id} is null then ${literal(DESK_NAME)} else coalesce(nullif(${users.name}, ''), ${literal(UNNAMED)}) end`,
    unitNumber:
      actor.role === 'staff'
        ? units.number
        : sql`case when ${users.inDirectory} then ${units.number} end`,
    preview: sql`(select left(${messages.body}, ${PREVIEW_LENGTH}::int) from ${messages} where ${messages.conversationId} = ${conversations.id} order by ${messages.sentAt} desc limit 1)`,
    lastAt: conversations.lastAt,
    unread: sql`(select count(*)::int from ${messages} where ${isUnread})`
  }
  const { rows } = await db.execute<Conversation>(sql`select ${selectList(fields)}
    from ${conversations} left join (${usersWithUnits}) on ${users.id} = ${peerId}
    where ${visibleTo(actor)} and ${where} order by ${orderBy} limit ${limit}`)
  return page(rows, ({ lastAt }) => lastAt)
}

/** `rest` follows the `where`, for ordering and limits. */
export async function selectMessages(
  ctx: Context,
  thread: Thread,
  where: SQL | undefined,
  rest = sql``
): Promise<Message[]> {
  const { id, conversationId, senderId, kind, body, clientKey, sentAt } = messages
  const mine = sql`${messages.side} = ${thread.side}`
  const fields = {
    id,
    conversationId,
    senderId,
    senderName: users.name,
    mine,
    kind,
    body,
    clientKey,
    sentAt
  }
  const { rows } = await ctx.db.execute<Message>(sql`select ${selectList(fields)}
    from ${messages} join ${users} on ${users.id} = ${senderId}
    where ${conversationId} = (select ${conversations.id} from ${conversations} where ${isThread(thread)}) and ${where} ${rest}`)
  return rows
}

export async function listMessages(
  ctx: Context,
  thread: Thread,
  query: PageQuery
): Promise<Page<Message>> {
  const { where, orderBy, limit, page } = paging(query, {
    by: messages.sentAt,
    id: messages.id,
    direction: 'desc'
  })
  return page(
    await selectMessages(ctx, thread, where, sql`order by ${orderBy} limit ${limit}`),
    ({ sentAt }) => sentAt
  )
}

export async function markRead(ctx: Context, thread: Thread, upTo: Instant): Promise<void> {
  const mark = readMarks[thread.side]
  await ctx.db
    .update(conversations)
    .set({
      [mark]: sql`greatest(${conversations[mark]}, least(${upTo}::timestamptz, ${conversations.lastAt}))`
    })
    .where(isThread(thread))
  const readers = audienceOf(thread)
  await withdrawNotices(ctx, readers, linkOf(thread))
  // What one of the staff has read is read for the whole desk.
  if (readers === 'staff') publish(ctx, readers, { type: 'message.read' })
}
