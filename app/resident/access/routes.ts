import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    NewPass: undefined
    IssueKeycard: { entryId: string }
  }
}

export const accessRoutes: Routes = {
  NewPass: { title: 'New pass', path: 'visitors/new' },
  IssueKeycard: { title: 'Issue keycard', path: 'keycards/new/:entryId' }
}
