import { sql } from 'drizzle-orm'

import type { Db } from '@/db/database'
import { sendAhead } from '@/db/pipeline'
import { prepared } from '@/db/sql'
import type { ServerEvent } from '@/domain/contracts/events'

import type { Context } from './context'

export const EVENT_CHANNEL = 'concierge_events'

/** `staff` is all active staff, and `everyone` every active person. */
export type Audience = { user: string } | { household: string } | 'staff' | 'everyone'
export type Envelope = { to: Audience; event: ServerEvent }

/** Reaches sockets on every process once the transaction commits. An event must stay under 8,000 bytes. */
export function publish(ctx: Context, to: Audience, event: ServerEvent): void {
  if (!ctx.events) throw new Error(`${event.type} was published outside a transaction.`)
  ctx.events.push({ to, event })
}

// PostgreSQL delivers identical payloads of one transaction once.
const notifyAll = prepared(
  sql`select pg_notify(${EVENT_CHANNEL}, payload) from json_array_elements_text(${sql.placeholder('payloads')}::text::json) payload`
)

export async function flushEvents(db: Db, events: Envelope[]): Promise<void> {
  if (events.length === 0) return
  const payloads = JSON.stringify(events.map((each) => JSON.stringify(each)))
  await sendAhead(db, notifyAll(db, { payloads }))
}
