import { sql } from 'drizzle-orm'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import { z } from 'zod'

import { id, instantInput } from '@/domain/contracts/fields'
import type { PageQuery } from '@/domain/contracts/fields'

import { Refusal } from './refusal'

export type Page<Item> = { items: Item[]; next?: string }
type Ordering = {
  by: SQLWrapper
  id: SQLWrapper
  direction: 'asc' | 'desc'
  type?: 'instant' | 'text'
}

type Paging = {
  where: SQL
  orderBy: SQL
  limit: number
  /** `keyOf` gives an item's value of the ordering's `by`. */
  page: <Item extends { id: string }>(rows: Item[], keyOf: (item: Item) => string) => Page<Item>
}

const UUID_LENGTH = 36
const cursors = { instant: z.tuple([id, instantInput]), text: z.tuple([id, z.string()]) }

/** Keyset paging, which neither skips nor repeats a row when the list changes between pages. */
export function paging({ after, limit }: PageQuery, ordering: Ordering): Paging {
  let where = sql`true`
  if (after) {
    const cursor = cursors[ordering.type ?? 'instant'].safeParse([
      after.slice(0, UUID_LENGTH),
      after.slice(UUID_LENGTH)
    ])
    if (!cursor.success)
      throw new Refusal('invalid_input', '"after" must be the "next" of an earlier page.', 'after')
    const [lastId, lastKey] = cursor.data
    where = sql`(${ordering.by}, ${ordering.id}) ${sql.raw(ordering.direction === 'asc' ? '>' : '<')} (${lastKey}, ${lastId})`
  }
  const direction = sql.raw(ordering.direction)
  return {
    where,
    orderBy: sql`${ordering.by} ${direction}, ${ordering.id} ${direction}`,
    limit: limit + 1,
    page: (rows, keyOf) => {
      const items = rows.slice(0, limit)
      const last = items.at(-1)
      return last && rows.length > limit ? { items, next: last.id + keyOf(last) } : { items }
    }
  }
}
