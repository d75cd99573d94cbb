import type { ReactElement } from 'react'

import { useUnreadMessages } from '@/hooks/unread'

import { deferred } from '../deferred'
import type { Group } from '../GroupNavigator'
import { moveRoutes } from '../resident/booking/routes'
import { threadRoutes } from '../resident/community/routes'
import { conversationRoutes } from '../resident/messages/routes'
import { profileRoutes } from '../resident/profile/routes'
import { pathsOf, TabNavigator } from '../TabNavigator'
import type { Tab } from '../TabNavigator'

import { deskCommunityRoutes } from './community/routes'
import { deskDiningRoutes } from './dining/routes'
import { gateRoutes } from './gate/routes'
import { manageRoutes } from './manage/routes'
import { deskParcelRoutes } from './parcels/routes'
import { peopleRoutes } from './people/routes'

const tabs: Tab[] = [
  { name: 'Queue', path: '', icon: 'list', component: deferred('QueueScreen') },
  { name: 'Parcels', path: 'desk/parcels', icon: 'cube', component: deferred('DeskParcelsScreen') },
  { name: 'Gate', path: 'desk/gate', icon: 'qr-code', component: deferred('GateScreen') },
  { name: 'Inbox', path: 'desk/inbox', icon: 'chatbubbles', component: deferred('InboxScreen') },
  { name: 'Manage', path: 'manage', icon: 'settings', component: deferred('ManageScreen') }
]

const StaffTabs = (): ReactElement => (
  <TabNavigator tabs={tabs} counts={{ Inbox: useUnreadMessages() }} />
)

export const staffGroup: Group = {
  name: 'staff',
  Root: StaffTabs,
  tabPaths: pathsOf(tabs),
  routes: {
    ...deskParcelRoutes,
    ...peopleRoutes,
    ...gateRoutes,
    ...deskDiningRoutes,
    ...deskCommunityRoutes,
    ...manageRoutes,
    ...moveRoutes,
    ...threadRoutes,
    ...conversationRoutes,
    ...profileRoutes
  }
}
