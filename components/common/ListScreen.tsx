import type { ReactElement, ReactNode, Ref } from 'react'

import { View } from 'react-native'

import { FlashList } from '@shopify/flash-list'
import type { FlashListRef } from '@shopify/flash-list'

import type { PagedRead, Read } from '@/hooks/queries'

import { DeadEnd, deadEndOf } from './DeadEnd'
import { EmptyState } from './EmptyState'
import type { EmptyProps } from './EmptyState'
import { Loading, StaleNotice, Unloaded } from './ReadState'
import { Frame, Screen, useContentPadding, usePullToRefresh } from './Screen'
import type { FrameProps } from './Screen'

type Props<Item> = Omit<FrameProps, 'children'> & {
  list: Read<Item[]> & Partial<PagedRead<Item>>
  /** Rows are recycled, so one keeps no state of its own. */
  renderItem: (item: Item) => ReactElement
  empty: EmptyProps
  /** Scrolls with the list, such as filters. */
  header?: ReactNode
  listRef?: Ref<FlashListRef<Item>>
}

const keyOf = (item: { id: string }): string => item.id
// A new item at the top should be seen, not scrolled past.
export const stayAtOffset = { disabled: true }

/** A paged list with its loading, empty, failed and offline states, and pull to refresh. */
export function ListScreen<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
  listRef,
  ...frame
}: Props<Item>): ReactElement {
  const refreshControl = usePullToRefresh(list.refetch)
  const padding = useContentPadding(Boolean(frame.footer))
  const deadEnd = deadEndOf(list.error)
  if (deadEnd)
    return (
      <Screen {...frame} footer={undefined}>
        {header}
        <DeadEnd {...deadEnd} />
      </Screen>
    )
  return (
    <Frame {...frame}>
      <FlashList
        ref={listRef}
        data={list.data ?? []}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={list.loadMore}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={stayAtOffset}
        refreshControl={refreshControl}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View className="gap-3 pt-3">
            <StaleNotice read={list} />
            {header}
          </View>
        }
        ListEmptyComponent={list.data ? <EmptyState {...empty} /> : <Unloaded read={list} />}
        ListFooterComponent={list.isLoadingMore ? <Loading /> : null}
      />
    </Frame>
  )
}
