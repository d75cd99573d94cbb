import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    Events: undefined
  }
}

export const eventRoutes: Routes = {
  Events: { title: 'Events', path: 'events' }
}
