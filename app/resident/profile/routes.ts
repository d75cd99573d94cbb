import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    Profile: undefined
  }
}

export const profileRoutes: Routes = {
  Profile: { title: 'Profile', path: 'profile' }
}
