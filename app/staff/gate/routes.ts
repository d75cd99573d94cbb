import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    AccessLog: undefined
    GateDevices: undefined
    PairGate: undefined
    ManageDoors: undefined
    EditDoor: { id?: string } | undefined
    AddElevator: undefined
  }
}

export const gateRoutes: Routes = {
  AccessLog: { title: 'Access log', path: 'desk/access-log' },
  GateDevices: { title: 'Gate devices', path: 'manage/gates' },
  ManageDoors: { title: 'Doors', path: 'manage/doors' },
  PairGate: { title: 'Pair this device', path: 'manage/gates/pair' },
  EditDoor: { title: 'Door', path: 'manage/doors/edit' },
  AddElevator: { title: 'Add elevator', path: 'manage/doors/elevator' }
}
