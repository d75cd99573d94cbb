import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    AccessLog: undefined
    GateDevices: undefined
    ManageDoors: undefined
  }
}

export const gateRoutes: Routes = {
  AccessLog: { title: 'Access log', path: 'desk/access-log' },
  GateDevices: { title: 'Gate devices', path: 'manage/gates' },
  ManageDoors: { title: 'Doors', path: 'manage/doors' }
}
