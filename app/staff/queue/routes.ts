import type { Routes } from '@/lib/navigation'

export const queueRoutes: Routes = {}
