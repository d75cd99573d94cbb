import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    ComposeUpdate: undefined
    ComposePoll: undefined
    DeskEvents: undefined
    NewEvent: undefined
    EditEvent: { id: string }
    ReportedPosts: undefined
    DeskCommunity: undefined
  }
}

export const deskCommunityRoutes: Routes = {
  ComposeUpdate: { title: 'New announcement', path: 'desk/updates/new' },
  ComposePoll: { title: 'New poll', path: 'desk/polls/new' },
  DeskEvents: { title: 'Events', path: 'desk/events' },
  NewEvent: { title: 'New event', path: 'desk/events/new' },
  EditEvent: { title: 'Edit event', path: 'desk/events/:id/edit' },
  ReportedPosts: { title: 'Reported posts', path: 'desk/reported' },
  DeskCommunity: { title: 'Community', path: 'desk/community' }
}
