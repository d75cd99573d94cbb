import type { ReactElement } from 'react'

import { View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import type { Post } from '@/domain/contracts/community'
import { useViewpoint } from '@/hooks/clock'
import { useAccount } from '@/hooks/session'

import { Markdown } from './Markdown'
import { askToRemove, askToReport } from './postActions'
import { authorOf, byline } from './wording'

export function ForumPost({
  post,
  onRemoved
}: {
  post: Post
  onRemoved?: () => void
}): ReactElement {
  const { user } = useAccount()
  const view = useViewpoint()
  const subject = `${post.threadId ? 'reply' : 'thread'} by ${authorOf(post)}`
  return (
    <View className="border-b border-hairline pb-3">
      {post.title ? <Text variant="title">{post.title}</Text> : null}
      <View className="flex-row items-center">
        <Text variant="action" tone="muted" className="flex-1">
          {byline(post, view)}
        </Text>
        {user.role === 'staff' || user.id === post.authorId ? (
          <IconButton
            quiet
            icon="trash-outline"
            label={`Remove ${subject}`}
            onPress={async () => (await askToRemove(post)) && onRemoved?.()}
          />
        ) : (
          <IconButton
            quiet
            icon="flag-outline"
            label={`Report ${subject}`}
            onPress={() => askToReport(post)}
          />
        )}
      </View>
      <Markdown source={post.body} />
    </View>
  )
}
