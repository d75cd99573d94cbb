import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    /** `replaces` is a request that the desk cancelled. */
    CallCar: { replaces?: string } | undefined
  }
}

export const valetRoutes: Routes = {
  CallCar: { title: 'Call car', path: 'car' }
}
