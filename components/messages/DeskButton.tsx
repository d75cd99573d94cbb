import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { DESK } from '@/domain/rules/messages'
import { useAccount } from '@/hooks/session'
import { useUnreadMessages } from '@/hooks/unread'
import { go } from '@/lib/navigation'

const push = (peerId: string): void => go('Conversation', { peerId })

export function DeskButton({ open = push }: { open?: (peerId: string) => void }): ReactElement {
  const unread = useUnreadMessages()
  // A pending user has no tab bar to carry the badge.
  const showsCount = useAccount().user.status === 'pending' && unread > 0
  return (
    <Button
      label={`Message the front desk${showsCount ? ` (${unread} new)` : ''}`}
      icon="chatbubble-outline"
      onPress={() => open(DESK)}
    />
  )
}
