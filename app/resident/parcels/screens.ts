export { ExpectParcelScreen } from './ExpectParcelScreen'
export { ParcelsScreen } from './ParcelsScreen'
