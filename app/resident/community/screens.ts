export { Unbuilt as CommunityScreen } from '@/components/unbuilt'
