import type { EntryKind, HouseholdEntry } from '@/domain/contracts/household'

import { useList } from './queries'
import type { PagedRead } from './queries'

export const useEntries = (kind: EntryKind): PagedRead<HouseholdEntry> =>
  useList('GET /household/entries', { query: { kind } }, { refreshOn: ['diary.changed'] })
