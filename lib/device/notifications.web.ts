import type * as Phone from './notifications'

// In a browser, notices appear as toasts and in the list behind the bell.
export const deviceNotifications: typeof Phone.deviceNotifications = {
  enrol: async () => null,
  show: async () => false,
  onTap: () => () => {},
  clear: async () => {}
}
