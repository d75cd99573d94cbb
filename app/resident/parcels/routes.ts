import type { Parcel } from '@/domain/contracts/parcels'
import type { Routes } from '@/lib/navigation'

declare global {
  interface ScreenParams {
    Parcels: { list?: Parcel['direction'] } | undefined
    ExpectParcel: undefined
  }
}

export const parcelRoutes: Routes = {
  Parcels: { title: 'Parcels', path: 'parcels' },
  ExpectParcel: { title: 'Expect a parcel', path: 'parcels/expect' }
}
