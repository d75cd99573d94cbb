import { and, eq, isNull, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { conversations } from '@/db/schema/messages'
import { only } from '@/db/sql'
import type { User } from '@/domain/contracts/auth'
import type { Correspondent } from '@/domain/contracts/messages'
import { DESK, DESK_NAME } from '@/domain/rules/messages'
import type { Context } from '@/server/core/context'
import type { Audience } from '@/server/core/events'
import { enforce, found, Refusal } from '@/server/core/refusal'
import { readUser } from '@/server/features/people/service'

import { canReach, hasBlocked } from './directory'

/** For someone who writes before onboarding. */
export const UNNAMED = 'New account'

type Side = 'user' | 'other'
/** A conversation, which may have no row yet, as seen from one of its sides. */
export type Thread = { userId: string; otherId: string | null; side: Side }

/** How someone is named to the person they write to or ring. */
export const nameOf = ({ role, name }: User): string =>
  role === 'staff' ? DESK_NAME : name || UNNAMED

export const readMarks = { user: 'userReadAt', other: 'otherReadAt' } as const

export const opposite = (thread: Thread): Thread => ({
  ...thread,
  side: thread.side === 'user' ? 'other' : 'user'
})

export const audienceOf = ({ userId, otherId, side }: Thread): Audience =>
  side === 'user' ? { user: userId } : otherId ? { user: otherId } : 'staff'

/** The path at which this side opens the conversation. */
export const linkOf = ({ userId, otherId, side }: Thread): string =>
  `/messages/with/${side === 'other' ? userId : (otherId ?? DESK)}`

export const isThread = ({ userId, otherId }: Thread): SQL | undefined =>
  and(
    eq(conversations.userId, userId),
    otherId ? eq(conversations.otherId, otherId) : isNull(conversations.otherId)
  )

/** The reader is always one of its sides, so nobody can name another's conversation. */
export function threadOf(reader: Pick<User, 'id' | 'role'>, peerId: string): Thread {
  if (reader.role === 'staff')
    return {
      userId: found(peerId === DESK ? null : peerId, 'conversation'),
      otherId: null,
      side: 'other'
    }
  if (peerId === DESK) return { userId: reader.id, otherId: null, side: 'user' }
  return reader.id < peerId
    ? { userId: reader.id, otherId: peerId, side: 'user' }
    : { userId: peerId, otherId: reader.id, side: 'other' }
}

async function neighbourOf(ctx: Context, reader: User, peer: User): Promise<Correspondent> {
  const { rows } = await ctx.db.execute<
    Record<'known' | 'blocked' | 'blockedBy', boolean>
  >(sql`select
    exists (select from ${conversations} where ${isThread(threadOf(reader, peer.id))}) as known,
    ${hasBlocked(reader.id, peer.id)} as blocked, ${hasBlocked(peer.id, reader.id)} as "blockedBy"`)
  const { known, blocked, blockedBy } = only(rows)
  const isListed = reader.livesHere && (await canReach(ctx, reader.id, peer.id))
  const { id, name, unitNumber, livesHere, status, inDirectory } = found(
    known || isListed ? peer : null,
    'person'
  )
  return {
    peerId: id,
    name,
    unitNumber: inDirectory ? unitNumber : null,
    blocked,
    reachable: reader.livesHere && livesHere && status === 'active' && !blocked && !blockedBy
  }
}

/** Refuses a person whom the reader has never talked to and cannot find in the directory. */
export async function readCorrespondent(
  ctx: Context,
  reader: User,
  peerId: string
): Promise<Correspondent> {
  const { userId, otherId, side } = threadOf(reader, peerId)
  if (otherId) {
    if (reader.status === 'pending')
      throw new Refusal(
        'account_pending',
        'Until your account is linked, you can message only the front desk.'
      )
    return neighbourOf(ctx, reader, await readUser(ctx, peerId))
  }
  if (side === 'user')
    return { peerId, name: DESK_NAME, unitNumber: null, blocked: false, reachable: true }
  const peer = await readUser(ctx, userId)
  const { id, name, unitNumber, status } = found(peer.role === 'gate' ? null : peer, 'person')
  return {
    peerId: id,
    name: name || UNNAMED,
    unitNumber,
    blocked: false,
    reachable: status !== 'disabled' && peer.role !== 'staff'
  }
}

/** Refuses unless the sender may write to, or ring, this peer now. */
export async function reachThread(ctx: Context, sender: User, peerId: string): Promise<Thread> {
  const { name, blocked, reachable } = await readCorrespondent(ctx, sender, peerId)
  enforce(blocked && `Unblock ${name} first.`)
  enforce(!reachable && `${name} cannot be reached.`)
  return threadOf(sender, peerId)
}
