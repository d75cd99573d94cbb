import type { DiaryKind } from '@/domain/contracts/home'
import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    DiaryItem: { kind: DiaryKind; id: string }
    Notifications: undefined
  }
}

export const diaryRoutes: Routes = {
  DiaryItem: { title: 'Details', path: 'diary/:kind/:id' },
  Notifications: { title: 'Notifications', path: 'notifications' }
}
