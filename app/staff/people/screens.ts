export { PendingUsersScreen } from './PendingUsersScreen'
