export { Unbuilt as ManageVenuesScreen } from '@/components/unbuilt'
