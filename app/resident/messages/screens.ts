export { Unbuilt as MessagesScreen } from '@/components/unbuilt'
