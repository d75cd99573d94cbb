export { EventScreen } from './EventScreen'
export { EventsScreen } from './EventsScreen'
export { InviteToEventScreen } from './InviteToEventScreen'
