import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    ManageVenues: undefined
  }
}

export const deskDiningRoutes: Routes = {
  ManageVenues: { title: 'Venues and menus', path: 'manage/venues' }
}
