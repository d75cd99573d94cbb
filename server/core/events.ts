import { sql } from 'drizzle-orm'

import type { Db } from '@/db/database'
import { sendAhead } from '@/db/pipeline'
import { prepared } from '@/db/sql'
import type { ServerEvent } from '@/domain/contracts/events'

import type { Context } from './context'

export const EVENT_CHANNEL = 'concierge_events'
const MAX_PAYLOAD_BYTES = 7999

/** `staff` is all active staff, and `everyone` every active person. */
export type Audience = { user: string } | { household: string } | 'staff' | 'everyone'
export type Envelope = { to: Audience; event: ServerEvent }

/** Reaches sockets on every process once the transaction commits. An event must stay under 8,000 bytes. */
export function publish(ctx: Context, to: Audience, event: ServerEvent): void {
  if (!ctx.events) throw new Error(`${event.type} was published outside a transaction.`)
  ctx.events.push({ to, event })
}

const notifyAll = prepared(
  sql`select pg_notify(${EVENT_CHANNEL}, payload) from string_to_table(${sql.placeholder('payloads')}, chr(10)) payload`
)

/** JSON arrays of the distinct envelopes, in order, and as few as fit. */
function pack(events: Envelope[]): string[] {
  const payloads: string[][] = []
  let room = 0
  for (const text of new Set(events.map((each) => JSON.stringify(each)))) {
    const size = Buffer.byteLength(text) + 1
    if (size > room) {
      payloads.push([])
      room = MAX_PAYLOAD_BYTES - 1
    }
    payloads.at(-1)?.push(text)
    room -= size
  }
  return payloads.map((texts) => `[${texts.join()}]`)
}

export async function flushEvents(db: Db, events: Envelope[]): Promise<void> {
  if (events.length > 0) await sendAhead(db, notifyAll(db, { payloads: pack(events).join('\n') }))
}
