/** Both calls reject when there is no clear answer, and are safe to repeat for the same order. */
export type CardPayments = {
  /** The processor's own page, which hands a token back to `returnUrl`; null where test tokens are used. */
  paymentPage: ((order: { orderId: string; amount: number; returnUrl: string }) => string) | null
  charge: (orderId: string, amount: number, token: string) => Promise<'paid' | 'failed'>
  /** Gives back whatever was charged for the order, which may be nothing. */
  refund: (orderId: string) => Promise<void>
}

/** The demo's processor: `test_approve` pays, `test_no_answer` gets no answer, and all else is declined. */
export const testCardPayments: CardPayments = {
  paymentPage: null,
  async charge(_orderId, _amount, token) {
    if (token === 'test_no_answer') throw new Error('The test processor gave no answer.')
    return token === 'test_approve' ? 'paid' : 'failed'
  },
  // No money has moved.
  refund: async () => {}
}
