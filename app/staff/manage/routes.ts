import type { Routes } from '@/lib/navigation'

export const manageRoutes: Routes = {}
