import type * as Phone from './paymentPage'

// The server's opener policy cuts a pop-up off from the app. So the tab itself goes to the
// processor, and comes back to the payment screen with the token in its address.
export const paymentPage: typeof Phone.paymentPage = {
  returnTo: 'web',
  async open({ url }) {
    location.assign(url)
    return null
  }
}
