import { useState } from 'react'
import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ChipGroup } from '@/components/common/ChipGroup'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import type { Ballot } from '@/domain/rules/polls'
import { joinParts, sentenceCase } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { usePolls, useThreads, useUpdates } from '@/hooks/community'
import { useOutbox } from '@/hooks/outbox'
import { useAccount } from '@/hooks/session'
import { go } from '@/lib/navigation'
import { pastLabel } from '@/utils/when'

import { QueuedPost } from './QueuedPost'
import { authorOf, pollTerms } from './wording'

type ListProps = { title?: string; header: ReactElement; isStaff: boolean }

const topicIcons = {
  notice: 'megaphone-outline',
  minutes: 'document-text-outline',
  policy: 'shield-checkmark-outline'
} as const
const ballotTags: Partial<Record<Ballot, string>> = { open: 'Open', voted: 'Voted' }

function Updates({ isStaff, ...frame }: ListProps): ReactElement {
  const view = useViewpoint()
  return (
    <ListScreen
      {...frame}
      list={useUpdates()}
      empty={{
        icon: 'megaphone-outline',
        title: 'No updates yet',
        detail: 'Notices, minutes and policies appear here.'
      }}
      footer={
        isStaff && (
          <Button label="New announcement" icon="add" onPress={() => go('ComposeUpdate')} />
        )
      }
      renderItem={({ id, title, topic, createdAt }) => (
        <Row
          icon={topicIcons[topic]}
          title={title}
          detail={joinParts(sentenceCase(topic), pastLabel(createdAt, view))}
          onPress={() => go('CommunityUpdate', { id })}
        />
      )}
    />
  )
}

function Polls({ isStaff, ...frame }: ListProps): ReactElement {
  const view = useViewpoint()
  return (
    <ListScreen
      {...frame}
      list={usePolls()}
      empty={{
        icon: 'stats-chart-outline',
        title: 'No polls yet',
        detail: 'Everyone is told when one opens.'
      }}
      footer={isStaff && <Button label="New poll" icon="add" onPress={() => go('ComposePoll')} />}
      renderItem={(poll) => (
        <Row
          icon="stats-chart-outline"
          title={poll.question}
          detail={pollTerms(poll, view)}
          tag={ballotTags[poll.ballot]}
          onPress={() => go('Poll', { id: poll.id })}
        />
      )}
    />
  )
}

function Forum({ title, header }: ListProps): ReactElement {
  const view = useViewpoint()
  const threads = useThreads()
  const queued = useOutbox('POST /threads', threads.data)
  // A reply is most often refused because its thread is gone, which leaves it nowhere else to show.
  const refused = useOutbox('POST /threads/:id/replies').filter(({ problem }) => problem)
  return (
    <ListScreen
      title={title}
      list={threads}
      header={
        <>
          {header}
          {[...queued, ...refused].map((entry) => (
            <QueuedPost key={entry.id} entry={entry} />
          ))}
        </>
      }
      empty={{
        icon: 'chatbox-outline',
        title: 'No threads yet',
        detail: 'Ask your neighbours something.'
      }}
      footer={<Button label="New thread" icon="add" onPress={() => go('NewForumThread')} />}
      renderItem={({ id, title, replyCount, activeAt, ...author }) => (
        <Row
          icon="chatbox-outline"
          title={title}
          detail={joinParts(
            authorOf(author),
            `${replyCount} ${replyCount === 1 ? 'reply' : 'replies'}`,
            pastLabel(activeAt, view)
          )}
          onPress={() => go('ForumThread', { id })}
        />
      )}
    />
  )
}

const lists = { Updates, Polls, Forum }
type Tab = keyof typeof lists

/** A whole screen. An owner who lives elsewhere has no forum. */
export function CommunityLists({ title }: { title?: string }): ReactElement {
  const { role, livesHere } = useAccount().user
  const [tab, setTab] = useState<Tab>('Updates')
  const isStaff = role === 'staff'
  const tabs: Tab[] = livesHere || isStaff ? ['Updates', 'Polls', 'Forum'] : ['Updates', 'Polls']
  const List = lists[tab]
  return (
    <List
      title={title}
      isStaff={isStaff}
      header={
        <ChipGroup
          label="Section"
          hideLabel
          options={tabs.map((value) => ({ value, label: value }))}
          value={tab}
          onChange={setTab}
        />
      }
    />
  )
}
