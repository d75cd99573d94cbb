import { AppState } from 'react-native'

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { focusManager, QueryClient } from '@tanstack/react-query'
import { removeOldestQuery } from '@tanstack/react-query-persist-client'
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client'

import type { EventType } from '@/domain/contracts/events'

import { accountStorage } from './accountStorage'
import { account } from './session'
import type { Account } from './session'

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { refreshOn?: EventType[]; keep?: boolean }
  }
}

/** Raise this when a stored answer would no longer fit the screens. */
const CACHE_VERSION = 1
// Under the 24.8 days that a timer can wait.
const KEEP_MS = 21 * 24 * 60 * 60_000

export const queryClient = new QueryClient({
  defaultOptions: {
    // Without "always", TanStack would hold offline work and send it later.
    queries: { networkMode: 'always', retry: false, gcTime: KEEP_MS },
    mutations: { networkMode: 'always' }
  }
})

/** What is cached belongs to one person in one household. */
export const cacheOwner = (current: Account | null | undefined): string =>
  current ? `${current.user.id} ${current.user.householdId}` : ''

let owner = cacheOwner(account.get())
account.subscribe(() => {
  if (owner !== cacheOwner(account.get())) queryClient.clear()
  owner = cacheOwner(account.get())
})

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active')
  )
  return () => subscription.remove()
})

export const persistenceFor = (
  current: Account
): Omit<PersistQueryClientOptions, 'queryClient'> => ({
  persister: createAsyncStoragePersister({
    storage: accountStorage(current.user.id),
    key: 'cache',
    throttleTime: 250,
    retry: removeOldestQuery
  }),
  buster: `${CACHE_VERSION} ${cacheOwner(current)}`,
  maxAge: KEEP_MS,
  dehydrateOptions: {
    // The default would drop an answer as soon as a refresh of it failed, which is when it is needed.
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined &&
      meta?.keep !== false &&
      Date.now() - state.dataUpdatedAt < KEEP_MS,
    shouldDehydrateMutation: () => false
  }
})

/** Refetches what is on screen, all of it or what `event` affects; the rest refetches when next shown. */
export async function refresh(event?: EventType): Promise<void> {
  const affected = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ meta }) => !event || meta?.refreshOn?.includes(event) === true })
  // A first load is not restarted, so it may come back with the state from before the change.
  const loading = affected.filter(
    ({ state }) => state.data === undefined && state.fetchStatus === 'fetching'
  )
  for (const queries of [affected, loading])
    await queryClient.invalidateQueries({ predicate: (query) => queries.includes(query) })
}
