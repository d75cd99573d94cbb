export { Unbuilt as ProfileScreen } from '@/components/unbuilt'
