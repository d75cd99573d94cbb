import { useEffect, useEffectEvent, useRef } from 'react'
import type { RefObject } from 'react'

import type { FlashListRef } from '@shopify/flash-list'

import type { Post } from '@/domain/contracts/community'
import type { PagedRead } from '@/hooks/queries'

import type { QueuedReply } from './QueuedPost'

type List = FlashListRef<Post | QueuedReply>

/** After a reply is written, follows the thread's end, through any pages not yet loaded, until it is listed. */
export function useOwnReplyInView(
  replies: PagedRead<Post>,
  queued: QueuedReply[]
): RefObject<List | null> {
  const list = useRef<List>(null)
  const isFollowing = useRef(false)
  const pendingId = queued.filter(({ problem }) => !problem).at(-1)?.id

  const follow = useEffectEvent(() => {
    if (!pendingId && !isFollowing.current) return
    isFollowing.current = Boolean(pendingId) || replies.hasMore === true
    list.current?.scrollToEnd({ animated: false })
    replies.loadMore()
  })
  useEffect(() => follow(), [pendingId, replies.dataUpdatedAt])
  return list
}
