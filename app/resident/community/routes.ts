import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    CommunityUpdate: { id: string }
    Poll: { id: string }
    ForumThread: { id: string }
    NewForumThread: undefined
  }
}

/** Staff get these too. */
export const threadRoutes: Routes = {
  CommunityUpdate: { title: 'Update', path: 'community/updates/:id' },
  Poll: { title: 'Poll', path: 'community/polls/:id' },
  ForumThread: { title: 'Thread', path: 'community/threads/:id' },
  NewForumThread: { title: 'New thread', path: 'community/new-thread' }
}
