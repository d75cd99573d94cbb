export { Unbuilt as QueueScreen } from '@/components/unbuilt'
