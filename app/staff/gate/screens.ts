import { forManagers } from '@/components/manage/forManagers'

import { AddElevatorScreen as AddElevator } from './AddElevatorScreen'
import { EditDoorScreen as EditDoor } from './EditDoorScreen'
import { GateDevicesScreen as GateDevices } from './GateDevicesScreen'
import { ManageDoorsScreen as ManageDoors } from './ManageDoorsScreen'
import { PairGateScreen as PairGate } from './PairGateScreen'

export { AccessLogScreen } from './AccessLogScreen'
export { GateScreen } from './GateScreen'
export { UnattendedGateScreen } from './UnattendedGateScreen'

export const AddElevatorScreen = forManagers(AddElevator)
export const EditDoorScreen = forManagers(EditDoor)
export const GateDevicesScreen = forManagers(GateDevices)
export const ManageDoorsScreen = forManagers(ManageDoors)
export const PairGateScreen = forManagers(PairGate)
