export { Unbuilt as InboxScreen } from '@/components/unbuilt'
