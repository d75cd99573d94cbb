import type { Routes } from '@/lib/navigation'

export const deskParcelRoutes: Routes = {}
