import { forManagers } from '@/components/manage/forManagers'

import { AddStaffScreen as AddStaff } from './AddStaffScreen'
import { EditAmenityScreen as EditAmenity } from './EditAmenityScreen'
import { EditServiceScreen as EditService } from './EditServiceScreen'
import { EditUnitScreen as EditUnit } from './EditUnitScreen'
import { ExportChargesScreen as ExportCharges } from './ExportChargesScreen'
import { ManageAmenitiesScreen as ManageAmenities } from './ManageAmenitiesScreen'
import { ManageServicesScreen as ManageServices } from './ManageServicesScreen'
import { ManageStaffScreen as ManageStaff } from './ManageStaffScreen'
import { ManageUnitScreen as ManageUnit } from './ManageUnitScreen'
import { ManageUnitsScreen as ManageUnits } from './ManageUnitsScreen'
import { MoveOutScreen as MoveOut } from './MoveOutScreen'
import { RetiredUnitsScreen as RetiredUnits } from './RetiredUnitsScreen'

export { ManageScreen } from './ManageScreen'

export const AddStaffScreen = forManagers(AddStaff)
export const EditAmenityScreen = forManagers(EditAmenity)
export const EditServiceScreen = forManagers(EditService)
export const EditUnitScreen = forManagers(EditUnit)
export const ExportChargesScreen = forManagers(ExportCharges)
export const ManageAmenitiesScreen = forManagers(ManageAmenities)
export const ManageServicesScreen = forManagers(ManageServices)
export const ManageStaffScreen = forManagers(ManageStaff)
export const ManageUnitScreen = forManagers(ManageUnit)
export const ManageUnitsScreen = forManagers(ManageUnits)
export const MoveOutScreen = forManagers(MoveOut)
export const RetiredUnitsScreen = forManagers(RetiredUnits)
