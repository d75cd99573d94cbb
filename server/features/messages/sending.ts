import { and, desc, eq, lt, sql } from 'drizzle-orm'

import { conversations, messages } from '@/db/schema/messages'
import { only } from '@/db/sql'
import type { User } from '@/domain/contracts/auth'
import type { Message, MessageInput } from '@/domain/contracts/messages'
import { addMinutes, minutesBetween } from '@/domain/rules/time'
import { transaction } from '@/server/core/context'
import type { Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { limitRate } from '@/server/core/rateLimit'
import { notify, withdrawNotices } from '@/server/features/notifications/service'
import { readUser } from '@/server/features/people/service'
import { enqueue } from '@/server/jobs/outbox'
import type { Job } from '@/server/jobs/outbox'

import { selectMessages } from './reading'
import { audienceOf, linkOf, nameOf, opposite, reachThread, readMarks } from './threads'
import type { Thread } from './threads'

const SENDING_RATE = { max: 300, perMinutes: 5 }
/** Long enough for an open conversation to mark a message as read, which spares it the notification. */
const NOTICE_DELAY_MINUTES = 3 / 60
/** Messages that follow an unread one this closely bring no notification of their own. */
const QUIET_MINUTES = 15

export const messageNotice: Job<{ id: string }> = {
  name: 'message-notice',
  maxAttempts: 3,
  run: (ctx, { id }) =>
    transaction(ctx, async (ctx) => {
      const [row] = await ctx.db
        .select()
        .from(messages)
        .innerJoin(conversations, eq(conversations.id, messages.conversationId))
        .where(eq(messages.id, id))
        .for('update', { of: conversations })
      if (!row) return
      const { messages: message, conversations: conversation } = row
      const sent = { ...conversation, side: message.side }
      const received = opposite(sent)
      const readAt = conversation[readMarks[received.side]] ?? ''
      const [before] = await ctx.db
        .select()
        .from(messages)
        .where(
          and(
            eq(messages.conversationId, conversation.id),
            eq(messages.side, message.side),
            lt(messages.sentAt, message.sentAt)
          )
        )
        .orderBy(desc(messages.sentAt))
        .limit(1)
      const followsUnread =
        before &&
        before.sentAt > readAt &&
        minutesBetween(before.sentAt, message.sentAt) < QUIET_MINUTES
      if (message.sentAt <= readAt || followsUnread) return

      const link = linkOf(received)
      const title = nameOf(await readUser(ctx, message.senderId))
      await withdrawNotices(ctx, audienceOf(received), link)
      await notify(ctx, audienceOf(received), {
        topic: 'messages',
        title,
        body: message.body,
        link
      })
    })
}

/** Adds a line to a thread, with no check of who may. */
export async function appendMessage(
  ctx: Context,
  thread: Thread,
  values: MessageInput & Pick<Message, 'senderId'> & Partial<Pick<Message, 'kind'>>
): Promise<Message> {
  const { userId, otherId, side } = thread
  // The row's lock makes senders take turns, so messages commit in the order of their times.
  const { id: conversationId, lastAt: sentAt } = only(
    await ctx.db
      .insert(conversations)
      .values({ userId, otherId, lastAt: ctx.now })
      .onConflictDoUpdate({
        target: [conversations.userId, conversations.otherId],
        set: {
          lastAt: sql`greatest(excluded.last_at, ${conversations.lastAt} + interval '1 millisecond')`
        }
      })
      .returning()
  )
  const { id } = only(
    await ctx.db
      .insert(messages)
      .values({ ...values, conversationId, side, sentAt })
      .returning()
  )
  for (const each of [thread, opposite(thread)])
    publish(ctx, audienceOf(each), { type: 'message.new', id, conversationId })
  await enqueue(ctx, messageNotice, [{ id }], addMinutes(ctx.now, NOTICE_DELAY_MINUTES))
  return only(await selectMessages(ctx, thread, eq(messages.id, id)))
}

/** `peerId` is "desk" or a neighbour's id; from staff it is a resident's, who hears from the desk. */
export async function sendMessage(
  ctx: Context,
  sender: User,
  peerId: string,
  input: MessageInput
): Promise<Message> {
  // First, since its row also makes two copies of one message take turns.
  await limitRate(ctx, `messages ${sender.id}`, SENDING_RATE)
  const thread = await reachThread(ctx, sender, peerId)
  const [first] = input.clientKey
    ? await selectMessages(
        ctx,
        thread,
        and(eq(messages.senderId, sender.id), eq(messages.clientKey, input.clientKey))
      )
    : []
  return first ?? appendMessage(ctx, thread, { ...input, senderId: sender.id })
}
