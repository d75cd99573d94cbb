import type * as Phone from './address'

export const address: typeof Phone.address = {
  server: location.origin,
  forgetScreen: () => history.replaceState(null, '', '/app/')
}
