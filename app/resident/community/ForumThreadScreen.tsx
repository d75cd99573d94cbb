import type { ReactElement } from 'react'

import { ListScreen } from '@/components/common/ListScreen'
import { Screen } from '@/components/common/Screen'
import { ForumPost } from '@/components/community/ForumPost'
import { Gone } from '@/components/community/Gone'
import { QueuedPost } from '@/components/community/QueuedPost'
import { ReplyBox } from '@/components/community/ReplyBox'
import { useOwnReplyInView } from '@/components/community/useOwnReplyInView'
import { useReplies, useThread } from '@/hooks/community'
import { useOutbox } from '@/hooks/outbox'
import { hasCode } from '@/lib/api/errors'
import { goBack } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

export function ForumThreadScreen({ route }: ScreenProps<'ForumThread'>): ReactElement {
  const { id } = route.params
  const thread = useThread(id)
  const replies = useReplies(id)
  const queued = useOutbox('POST /threads/:id/replies', replies.data).filter(
    ({ input }) => input.params.id === id
  )
  const listRef = useOwnReplyInView(replies, queued)
  if (hasCode(thread.error, 'not_found'))
    return (
      <Screen>
        <Gone noun="thread" />
        {queued.map((entry) => (
          <QueuedPost key={entry.id} entry={entry} />
        ))}
      </Screen>
    )
  return (
    <ListScreen
      listRef={listRef}
      list={{
        ...replies,
        data: replies.data && [...replies.data, ...queued],
        refetch: () => Promise.all([thread.refetch(), replies.refetch()])
      }}
      header={thread.data && <ForumPost post={thread.data} onRemoved={goBack} />}
      empty={{
        icon: 'chatbox-outline',
        title: 'No replies yet',
        detail: 'Write the first one below.'
      }}
      footer={replies.data && <ReplyBox key={id} threadId={id} />}
      renderItem={(item) =>
        'route' in item ? <QueuedPost entry={item} /> : <ForumPost post={item} />
      }
    />
  )
}
