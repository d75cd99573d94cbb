export { ChargesScreen } from './ChargesScreen'
export { ProfileScreen } from './ProfileScreen'
