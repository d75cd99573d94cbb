import { useEffect } from 'react'
import type { ReactElement } from 'react'

import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { useViewpoint } from '@/hooks/clock'
import { markNotificationsRead, useNotifications } from '@/hooks/notifications'
import { goToTab, openLink } from '@/lib/navigation'
import { momentLabel } from '@/utils/when'

export function NotificationsScreen(): ReactElement {
  const list = useNotifications()
  const view = useViewpoint()
  const newestUnread = list.data?.find((each) => !each.read)?.id
  // If this fails they stay unread, and the next visit marks them.
  useEffect(() => void (newestUnread && markNotificationsRead().catch(() => {})), [newestUnread])
  return (
    <ListScreen
      list={list}
      empty={{
        icon: 'notifications-outline',
        title: 'No notifications',
        detail: 'Parcels, visitors and changes to your bookings show up here.'
      }}
      renderItem={({ title, body, createdAt, read, link }) => (
        <Row
          title={title}
          detail={`${body}\n${momentLabel(createdAt, view)}`}
          tag={read ? undefined : 'New'}
          onPress={() => (link === '/' ? goToTab('Home') : openLink(link))}
        />
      )}
    />
  )
}
