export { Unbuilt as ManageScreen } from '@/components/unbuilt'
