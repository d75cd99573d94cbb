import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    CallCar: undefined
  }
}

export const valetRoutes: Routes = {
  CallCar: { title: 'Call car', path: 'car' }
}
