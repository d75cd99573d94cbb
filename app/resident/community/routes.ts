import type { Routes } from '@/lib/navigation'

export const communityRoutes: Routes = {}

/** Not only for residents. */
export const threadRoutes: Routes = {}
