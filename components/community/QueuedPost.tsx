import type { ReactElement } from 'react'

import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { OutboxStatus } from '@/components/messages/OutboxStatus'
import type { OutboxEntry } from '@/lib/outbox'

export type QueuedReply = OutboxEntry<'POST /threads/:id/replies'>

/** A post that has not reached the server, with its text as typed so that it can be copied. */
export function QueuedPost({
  entry
}: {
  entry: OutboxEntry<'POST /threads'> | QueuedReply
}): ReactElement {
  const post = entry.input.body
  return (
    <Card className="mt-3 gap-1">
      <Text variant="strong" selectable>
        {'title' in post ? post.title : 'Your reply'}
      </Text>
      <Text selectable>{post.body}</Text>
      <OutboxStatus entry={entry} />
    </Card>
  )
}
