import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    ManageVenues: undefined
    ManageMenu: { id: string }
    /** Without an id, a new one. */
    EditVenue: { id?: string } | undefined
    EditDish: { venueId: string; id?: string }
  }
}

export const deskDiningRoutes: Routes = {
  ManageVenues: { title: 'Venues and menus', path: 'manage/venues' },
  ManageMenu: { title: 'Menu', path: 'manage/menu/:id' },
  EditVenue: { title: 'Venue', path: 'manage/venue' },
  EditDish: { title: 'Dish', path: 'manage/menu/:venueId/dish' }
}
