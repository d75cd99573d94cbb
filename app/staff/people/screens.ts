export { Unbuilt as PendingUsersScreen } from '@/components/unbuilt'
