import { openAuthSessionAsync } from 'expo-web-browser'

import type { PaymentPage } from '@/domain/contracts/dining'

/** The card is typed on the processor's own page, so the app sees only a token. */
export const paymentPage: {
  returnTo: 'phone' | 'web'
  /** Resolves with the token, or null if the page was left without one. */
  open: (page: PaymentPage) => Promise<string | null>
} = {
  returnTo: 'phone',
  async open({ url, returnUrl }) {
    const result = await openAuthSessionAsync(url, returnUrl)
    return result.type === 'success' ? new URL(result.url).searchParams.get('token') : null
  }
}
