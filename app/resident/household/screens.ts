export { HouseholdEntryScreen } from './HouseholdEntryScreen'
export { HouseholdScreen } from './HouseholdScreen'
