import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Chip } from '@/components/common/Chip'
import { ListScreen } from '@/components/common/ListScreen'
import { Tag } from '@/components/common/Tag'
import { Text } from '@/components/common/Text'
import { askToRemove } from '@/components/community/postActions'
import { authorOf, byline } from '@/components/community/wording'
import type { ReportedPost } from '@/domain/contracts/community'
import { countOf, sentenceCase } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { dismissReports, useReportedPosts } from '@/hooks/community'
import { go } from '@/lib/navigation'

/** Shows the post as typed, so that staff see where its links lead. */
function Report({ post }: { post: ReportedPost }): ReactElement {
  const view = useViewpoint()
  const reasons = [...new Set(post.reasons)].map(sentenceCase).join(', ')
  const subject = `post by ${authorOf(post)}`
  return (
    <Card className="mb-3 gap-1">
      <Tag warning label={`${countOf(post.reasons.length, 'report')}: ${reasons}`} />
      <Text variant="detail">{byline(post, view)}</Text>
      {post.title ? <Text variant="strong">{post.title}</Text> : null}
      <Text selectable>{post.body}</Text>
      <View key={post.id} className="flex-row flex-wrap gap-x-2">
        <Chip
          filled
          label="Remove"
          spokenLabel={`Remove ${subject}`}
          onPress={() => askToRemove(post)}
        />
        <Chip
          label="Dismiss"
          spokenLabel={`Dismiss report of ${subject}`}
          onPress={() => dismissReports(post.id)}
        />
        <Chip
          label="Open thread"
          onPress={() => go('ForumThread', { id: post.threadId ?? post.id })}
        />
      </View>
    </Card>
  )
}

export function ReportedPostsScreen(): ReactElement {
  return (
    <ListScreen
      list={useReportedPosts()}
      empty={{
        icon: 'flag-outline',
        title: 'Nothing reported',
        detail: 'You are told when a resident reports a forum post.'
      }}
      renderItem={(post) => <Report post={post} />}
    />
  )
}
