import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    Profile: undefined
    Charges: undefined
  }
}

export const profileRoutes: Routes = {
  Profile: { title: 'Profile', path: 'profile' },
  Charges: { title: 'Charges', path: 'charges' }
}
