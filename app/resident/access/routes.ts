import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    Visitors: undefined
    NewPass: undefined
    Pass: { id: string }
    Keycards: undefined
    IssueKeycard: { entryId: string }
    Keycard: { id: string }
  }
}

export const accessRoutes: Routes = {
  Visitors: { title: 'Visitors', path: 'visitors' },
  NewPass: { title: 'New pass', path: 'visitors/new' },
  Pass: { title: 'Visitor pass', path: 'visitors/:id' },
  Keycards: { title: 'Keycards', path: 'keycards' },
  IssueKeycard: { title: 'Issue keycard', path: 'keycards/new/:entryId' },
  Keycard: { title: 'Keycard', path: 'keycards/:id' }
}
