import type { Order } from '@/domain/contracts/dining'
import { request } from '@/lib/api/request'
import { refresh } from '@/lib/cache'
import { command, reportFailure } from '@/lib/command'
import { haptics } from '@/lib/device/haptics'
import { paymentPage } from '@/lib/device/paymentPage'

/** A decline is an answer, not a failure: the order's `payment` shows it. */
export async function payWithToken(id: string, token: string): Promise<void> {
  await request('POST /orders/:id/pay', { params: { id }, body: { token } }).then(
    ({ payment }) => (payment === 'paid' ? haptics.succeed() : haptics.fail()),
    reportFailure
  )
  await refresh()
}

export async function payOnProcessorPage(id: string): Promise<void> {
  const token = await request('GET /orders/:id/payment-page', {
    params: { id },
    query: { returnTo: paymentPage.returnTo }
  })
    .then(paymentPage.open)
    .catch(reportFailure)
  if (token) await payWithToken(id, token)
}

export const chargeToUnit = (id: string): Promise<Order | undefined> =>
  command(() => request('POST /orders/:id/charge-to-unit', { params: { id } }))
