import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    /** `peerId` is "desk" or a person's id. */
    Conversation: { peerId: string }
    NewMessage: undefined
    Blocked: undefined
    /** `replaces` is a request that the desk cancelled. */
    AskConcierge: { title?: string; replaces?: string } | undefined
  }
}

export const messageRoutes: Routes = {
  NewMessage: { title: 'New message', path: 'messages/new' },
  Blocked: { title: 'Blocked people', path: 'messages/blocked' },
  AskConcierge: { title: 'Ask concierge to book', path: 'messages/ask' }
}

/** Not only for residents. */
export const conversationRoutes: Routes = {
  Conversation: { title: 'Conversation', path: 'messages/with/:peerId' }
}
