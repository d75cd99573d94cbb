import type { ReactElement } from 'react'

import { ConversationList } from '@/components/messages/ConversationList'

export const InboxScreen = (): ReactElement => (
  <ConversationList
    title="Inbox"
    empty={{
      icon: 'chatbubbles-outline',
      title: 'No messages yet',
      detail: 'What residents write to the desk shows up here, for all staff.'
    }}
  />
)
