import { Linking } from 'react-native'

/** Where a denied permission is given again. A browser has no link to it, only directions. */
export const systemSettings: { open: (() => void) | null; directions: string } = {
  open: () => void Linking.openSettings(),
  directions: 'You can allow it in Settings.'
}
