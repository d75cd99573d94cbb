export { EditDishScreen } from './EditDishScreen'
export { EditVenueScreen } from './EditVenueScreen'
export { ManageMenuScreen } from './ManageMenuScreen'
export { ManageVenuesScreen } from './ManageVenuesScreen'
