import type { ReactElement } from 'react'

import { useAccount } from '@/hooks/session'
import { useUnreadMessages } from '@/hooks/unread'

import { deferred } from '../deferred'
import type { Group } from '../GroupNavigator'
import { pathsOf, TabNavigator } from '../TabNavigator'
import type { Tab } from '../TabNavigator'

import { accessRoutes } from './access/routes'
import { bookingRoutes, moveRoutes } from './booking/routes'
import { threadRoutes } from './community/routes'
import { diaryRoutes } from './diary/routes'
import { diningRoutes } from './dining/routes'
import { eventRoutes } from './events/routes'
import { householdRoutes } from './household/routes'
import { conversationRoutes, messageRoutes } from './messages/routes'
import { parcelRoutes } from './parcels/routes'
import { profileRoutes } from './profile/routes'
import { HomeScreen } from './tabs/HomeScreen'
import { valetRoutes } from './valet/routes'

const tabs: Tab[] = [
  { name: 'Home', path: '', icon: 'home', component: HomeScreen },
  { name: 'Book', path: 'book', icon: 'calendar', component: deferred('BookScreen') },
  { name: 'Access', path: 'access', icon: 'key', component: deferred('AccessScreen') },
  { name: 'Community', path: 'community', icon: 'people', component: deferred('CommunityScreen') },
  { name: 'Messages', path: 'messages', icon: 'chatbubbles', component: deferred('MessagesScreen') }
]

/** An owner who lives elsewhere books nothing and opens no doors. */
const tabsFromAfar = tabs.filter(({ name }) => name !== 'Book' && name !== 'Access')

function ResidentTabs(): ReactElement {
  const { livesHere } = useAccount().user
  return (
    <TabNavigator
      tabs={livesHere ? tabs : tabsFromAfar}
      counts={{ Messages: useUnreadMessages() }}
    />
  )
}

export const residentGroup: Group = {
  name: 'resident',
  Root: ResidentTabs,
  tabPaths: pathsOf(tabs),
  routes: {
    ...accessRoutes,
    ...bookingRoutes,
    ...moveRoutes,

    ...threadRoutes,
    ...diaryRoutes,
    ...diningRoutes,
    ...eventRoutes,
    ...householdRoutes,
    ...messageRoutes,
    ...conversationRoutes,
    ...parcelRoutes,
    ...profileRoutes,
    ...valetRoutes
  }
}
