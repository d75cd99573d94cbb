import type * as Phone from './settings'

export const systemSettings: typeof Phone.systemSettings = {
  open: null,
  directions: 'You can allow it in the site settings, beside the address bar.'
}
