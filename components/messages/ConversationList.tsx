import type { ReactElement, ReactNode } from 'react'

import type { EmptyProps } from '@/components/common/EmptyState'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { Conversation } from '@/domain/contracts/messages'
import { DESK } from '@/domain/rules/messages'
import { joinParts, sentenceCase } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useConversations, useQueuedMessages } from '@/hooks/messages'
import { go } from '@/lib/navigation'
import { pastLabel } from '@/utils/when'

type Props = { title: string; titleAction?: ReactNode; header?: ReactNode; empty: EmptyProps }

const PREVIEW_LENGTH = 48

function shorten(preview: string): string {
  const characters = [...preview.replace(/\s+/g, ' ')]
  if (characters.length <= PREVIEW_LENGTH) return characters.join('')
  const head = characters.slice(0, PREVIEW_LENGTH).join('')
  // Ends on a whole word, unless that would drop much of it.
  return `${head.replace(/ \S{0,12}$/, '')}…`
}

function ConversationRow({
  conversation: { peerId, name, unitNumber, preview, lastAt, unread }
}: {
  conversation: Conversation
}): ReactElement {
  const view = useViewpoint()
  const hasFailed = useQueuedMessages().some(
    ({ input, problem }) => problem && input.params.peerId === peerId
  )
  return (
    <Row
      {...(peerId === DESK ? { icon: 'business-outline' } : { initial: true })}
      title={joinParts(name, unitNumber)}
      detail={shorten(preview)}
      tag={hasFailed ? 'Not sent' : unread > 0 ? `${unread} new` : undefined}
      trailing={<Text variant="caption">{sentenceCase(pastLabel(lastAt, view))}</Text>}
      onPress={() => go('Conversation', { peerId })}
    />
  )
}

/** A whole screen: a resident's conversations, or the desk's. */
export function ConversationList(props: Props): ReactElement {
  return (
    <ListScreen
      {...props}
      list={useConversations()}
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
    />
  )
}
