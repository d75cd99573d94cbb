// Sources with no rows, for the kinds whose features are not built yet.
import { sql } from 'drizzle-orm'

import type { DiaryItemBase } from '@/domain/contracts/diaryItem'
import type { RefType } from '@/domain/contracts/vocabulary'
import { found } from '@/server/core/refusal'

import type { DiarySource } from './diary/source'
import type { QueueSource } from './queue/source'
import type { SuggestionSource } from './recommendations/source'

const noId = sql`null::uuid`
const noText = sql`null::text`

export const unbuiltDiary = <Item extends DiaryItemBase>(): DiarySource<Item> => ({
  listing: sql`select null::json where false`,
  read: async () => found<Item>(null, 'item'),
  readVisible: async () => found<Item>(null, 'item'),
  select: async () => [],
  page: async () => ({ items: [] })
})

export const unbuiltQueue: QueueSource = {
  from: sql`building`,
  fields: {
    id: noId,
    title: noText,
    detail: noText,
    status: noText,
    due: sql`null::timestamptz`,
    householdId: noId,
    userId: noId
  },
  open: () => sql`false`,
  nextStatuses: () => [],
  setStatus: async () => found(null, 'task')
}

export const unbuiltSuggestions = (refType: RefType): SuggestionSource => ({
  refType,
  verb: { present: 'book', past: 'booked' },
  uses: sql`select user_id, amenity_id as ref_id, start, "end", seats from reservations where false`,
  stamp: sql`select 0`,
  catalog: async () => []
})
