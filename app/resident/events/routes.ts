import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    Events: undefined
    Event: { id: string }
    InviteToEvent: { id: string }
  }
}

export const eventRoutes: Routes = {
  Events: { title: 'Events', path: 'events' },
  Event: { title: 'Event', path: 'events/:id' },
  InviteToEvent: { title: 'Invite neighbours', path: 'events/:id/invite' }
}
