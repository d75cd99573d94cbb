import type { ReactElement } from 'react'

import { FlatList, View } from 'react-native'

import { EmptyState } from '@/components/common/EmptyState'
import { Loading, StaleNotice, Unloaded } from '@/components/common/ReadState'
import { Text } from '@/components/common/Text'
import type { Message } from '@/domain/contracts/messages'
import { DESK } from '@/domain/rules/messages'
import { formatTime, joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useMarkRead, useMessages, useQueuedMessages } from '@/hooks/messages'
import { useAccount } from '@/hooks/session'
import { dayOf } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

import { OutboxStatus } from './OutboxStatus'
import { Aside, Speech } from './Speech'

function Line({
  message,
  signed,
  view
}: {
  message: Message
  signed: boolean
  view: Viewpoint
}): ReactElement {
  const { kind, body, mine, senderName, sentAt } = message
  const time = formatTime(sentAt, view)
  if (kind === 'missed_call')
    return <Aside label={joinParts(mine ? 'Call not answered' : body, time)} />
  return (
    <Speech body={body} mine={mine} speaker={senderName}>
      <Text variant="caption">{joinParts(signed && senderName, time)}</Text>
    </Speech>
  )
}

/** A conversation's messages, latest at the bottom, followed by those still queued. */
export function Transcript({ peerId }: { peerId: string }): ReactElement {
  const view = useViewpoint()
  const isStaff = useAccount().user.role === 'staff'
  const list = useMessages(peerId)
  const messages = list.data ?? []
  const queued = useQueuedMessages(messages).filter(({ input }) => input.params.peerId === peerId)
  useMarkRead(peerId, messages)
  // Several people speak for the desk.
  const isFromDesk = ({ mine }: Message): boolean => (isStaff ? mine : peerId === DESK && !mine)

  if (messages.length + queued.length === 0)
    return (
      <View className="p-4">
        {list.data ? (
          <EmptyState
            icon="chatbubble-outline"
            title="No messages yet"
            detail="Write the first one below."
          />
        ) : (
          <Unloaded read={list} />
        )}
      </View>
    )
  return (
    <>
      <View className="px-4 pt-2">
        <StaleNotice read={list} />
      </View>
      <FlatList
        inverted
        data={messages}
        extraData={view}
        onEndReached={list.loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerClassName="px-4 py-2"
        ListHeaderComponent={
          <View>
            {queued.map((entry) => (
              <Speech key={entry.id} mine speaker="you" body={entry.input.body.body}>
                <OutboxStatus entry={entry} />
              </Speech>
            ))}
          </View>
        }
        ListFooterComponent={list.isLoadingMore ? <Loading /> : null}
        renderItem={({ item, index }) => {
          const day = dayOf(item.sentAt, view)
          const before = messages[index + 1]
          return (
            <View>
              {(!before || dayOf(before.sentAt, view) !== day) && <Aside label={day} />}
              <Line message={item} signed={isFromDesk(item)} view={view} />
            </View>
          )
        }}
      />
    </>
  )
}
