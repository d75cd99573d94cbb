import { deferred } from '../deferred'
import type { Group } from '../GroupNavigator'
import { conversationRoutes } from '../resident/messages/routes'

export const pendingGroup: Group = {
  name: 'pending',
  Root: deferred('PendingScreen'),
  routes: conversationRoutes
}
