export { Unbuilt as EventsScreen } from '@/components/unbuilt'
