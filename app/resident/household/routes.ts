import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    Household: { tab?: string } | undefined
    HouseholdEntry: { kind: string; id?: string }
  }
}

export const householdRoutes: Routes = {
  Household: { title: 'Household', path: 'household' },
  HouseholdEntry: { title: 'Household', path: 'household/:kind' }
}
