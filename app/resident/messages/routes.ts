import type { Routes } from '@/lib/navigation'

export const messageRoutes: Routes = {}

/** Not only for residents. */
export const conversationRoutes: Routes = {}
