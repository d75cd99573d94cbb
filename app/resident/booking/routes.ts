import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    Amenities: { date?: string } | undefined
    Amenity: { id: string; date?: string; like?: string }
    Services: { date?: string } | undefined
    Service: { id: string; date?: string; like?: string; fills?: string; renew?: 'yes' }
    MoveReservation: { id: string }
    MoveRequest: { id: string }
  }
}

export const bookingRoutes: Routes = {
  Amenities: { title: 'Amenities', path: 'amenities' },
  Amenity: { title: 'Book', path: 'amenities/:id' },
  Services: { title: 'Services', path: 'services' },
  Service: { title: 'Book', path: 'services/:id' }
}

/** Not only for residents. */
export const moveRoutes: Routes = {
  MoveReservation: { title: 'Move', path: 'reservations/:id/move' },
  MoveRequest: { title: 'Move', path: 'requests/:id/move' }
}
