export { Unbuilt as HouseholdScreen } from '@/components/unbuilt'
export { Unbuilt as HouseholdEntryScreen } from '@/components/unbuilt'
