import { useMemo } from 'react'

import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import type { UseQueryResult } from '@tanstack/react-query'

import type { EventType } from '@/domain/contracts/events'
import { request } from '@/lib/api/request'
import type { Answer, Input, ReadKey } from '@/lib/api/request'
import { queryClient } from '@/lib/cache'

type ReadOptions = {
  /** The socket events that make it out of date. Every write and every reconnect does so too. */
  refreshOn?: EventType[]
  /** False for what is useless once old, such as free slots or a search: it is not stored for offline use. */
  keep?: boolean
  enabled?: boolean
  /** Shows the last answer while one for new input loads, as a search should. */
  holdPrevious?: boolean
}

/** What the common components need to draw a read's loading, failed and offline states. */
export type Read<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
  refetch: () => Promise<unknown>
}
export type PagedRead<Item> = Read<Item[]> & {
  loadMore: () => void
  isLoadingMore: boolean
  hasMore?: boolean
}

type ItemOf<Key extends ReadKey> = Answer<Key> extends { items: (infer Item)[] } ? Item : never

const UNKEPT_MS = 60_000
const call = request as (route: ReadKey, input: object) => Promise<unknown>

const sharedOptions = ({ refreshOn, keep = true, enabled, holdPrevious }: ReadOptions): object => ({
  meta: { refreshOn, keep },
  enabled,
  ...(!keep && { gcTime: UNKEPT_MS }),
  ...(holdPrevious && { placeholderData: keepPreviousData })
})

export function useRead<Key extends ReadKey>(
  route: Key,
  input: Input<Key>,
  options: ReadOptions = {}
): UseQueryResult<Answer<Key>> {
  return useQuery({
    queryKey: [route, input],
    queryFn: () => call(route, input) as Promise<Answer<Key>>,
    ...sharedOptions(options)
  })
}

/** For code outside a component: what `useRead` has for the same input, fetched if it has nothing fresh. */
export const readOnce = <Key extends ReadKey>(
  route: Key,
  input: Input<Key>,
  options: ReadOptions = {}
): Promise<Answer<Key>> =>
  queryClient.fetchQuery({
    queryKey: [route, input],
    queryFn: () => call(route, input) as Promise<Answer<Key>>,
    staleTime: UNKEPT_MS,
    ...sharedOptions(options)
  })

/** A list route, with its pages joined into one array. */
export function useList<Key extends ReadKey>(
  route: Key,
  input: Input<Key>,
  options: ReadOptions = {}
): PagedRead<ItemOf<Key>> {
  const pages = useInfiniteQuery({
    queryKey: [route, input, 'pages'],
    queryFn: ({ pageParam }) =>
      call(route, {
        ...input,
        query: { ...(input as { query?: object }).query, after: pageParam || undefined }
      }) as Promise<{ items: ItemOf<Key>[]; next?: string }>,
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    ...sharedOptions(options)
  })
  const { error, dataUpdatedAt, refetch, hasNextPage, isFetching, isFetchingNextPage } = pages
  const data = useMemo(() => pages.data?.pages.flatMap((page) => page.items), [pages.data])
  const loadMore = (): void => void (hasNextPage && !isFetching && pages.fetchNextPage())
  return {
    data,
    error,
    dataUpdatedAt,
    refetch,
    loadMore,
    isLoadingMore: isFetchingNextPage,
    hasMore: hasNextPage
  }
}
