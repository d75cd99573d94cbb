import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    ManageUnits: undefined
    RetiredUnits: undefined
    ManageUnit: { id: string }
    EditUnit: { id?: string } | undefined
    MoveOut: { id: string }
    ManageStaff: undefined
    AddStaff: undefined
    ManageAmenities: undefined
    EditAmenity: { id?: string } | undefined
    ManageServices: undefined
    EditService: { id?: string } | undefined
    ExportCharges: undefined
  }
}

export const manageRoutes: Routes = {
  ManageUnits: { title: 'Units', path: 'manage/units' },
  RetiredUnits: { title: 'Retired units', path: 'manage/retired-units' },
  ManageUnit: { title: 'Unit', path: 'manage/units/:id' },
  EditUnit: { title: 'Unit', path: 'manage/unit/:id?' },
  MoveOut: { title: 'Move out', path: 'manage/move-out/:id' },
  ManageStaff: { title: 'Staff', path: 'manage/staff' },
  AddStaff: { title: 'Add staff', path: 'manage/staff/new' },
  ManageAmenities: { title: 'Amenities', path: 'manage/amenities' },
  EditAmenity: { title: 'Amenity', path: 'manage/amenity/:id?' },
  ManageServices: { title: 'Services', path: 'manage/services' },
  EditService: { title: 'Service', path: 'manage/service/:id?' },
  ExportCharges: { title: 'Export charges', path: 'manage/charges' }
}
