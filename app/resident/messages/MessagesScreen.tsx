import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { ConversationList } from '@/components/messages/ConversationList'
import { DeskButton } from '@/components/messages/DeskButton'
import { DESK, DESK_NAME } from '@/domain/rules/messages'
import { useAccount } from '@/hooks/session'
import { placeCall } from '@/lib/calls/actions'
import { go } from '@/lib/navigation'

export function MessagesScreen(): ReactElement {
  const { livesHere } = useAccount().user
  return (
    <ConversationList
      title="Messages"
      titleAction={
        <>
          <IconButton
            icon="call-outline"
            label="Call the front desk"
            onPress={() => placeCall(DESK, DESK_NAME)}
          />
          {livesHere && (
            <IconButton
              icon="create-outline"
              label="New message"
              onPress={() => go('NewMessage')}
            />
          )}
        </>
      }
      header={
        livesHere && (
          <Button
            label="Ask concierge to book…"
            icon="ticket-outline"
            look="secondary"
            onPress={() => go('AskConcierge')}
          />
        )
      }
      empty={{
        icon: 'chatbubbles-outline',
        title: 'No messages yet',
        detail: 'Your conversations show up here.',
        children: <DeskButton />
      }}
    />
  )
}
