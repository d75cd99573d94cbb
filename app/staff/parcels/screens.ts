export { DeskParcelsScreen } from './DeskParcelsScreen'
export { ParcelIntakeScreen } from './ParcelIntakeScreen'
