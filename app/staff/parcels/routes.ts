import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    ParcelIntake: undefined
  }
}

export const deskParcelRoutes: Routes = {
  ParcelIntake: { title: 'Log parcels', path: 'desk/parcels/log' }
}
