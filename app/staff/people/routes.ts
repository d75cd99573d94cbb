import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    PendingUsers: undefined
  }
}

export const peopleRoutes: Routes = {
  PendingUsers: { title: 'Waiting to join', path: 'desk/waiting' }
}
