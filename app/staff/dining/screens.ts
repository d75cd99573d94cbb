import { forManagers } from '@/components/manage/forManagers'

import { EditDishScreen as EditDish } from './EditDishScreen'
import { EditVenueScreen as EditVenue } from './EditVenueScreen'
import { ManageMenuScreen as ManageMenu } from './ManageMenuScreen'
import { ManageVenuesScreen as ManageVenues } from './ManageVenuesScreen'

export const EditDishScreen = forManagers(EditDish)
export const EditVenueScreen = forManagers(EditVenue)
export const ManageMenuScreen = forManagers(ManageMenu)
export const ManageVenuesScreen = forManagers(ManageVenues)
