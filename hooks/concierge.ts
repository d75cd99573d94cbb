import type { ConciergeInput, ConciergeRequest } from '@/domain/contracts/concierge'
import { request } from '@/lib/api/request'
import { command } from '@/lib/command'
import { confirm } from '@/lib/dialog'

export const askConcierge = (body: ConciergeInput): Promise<ConciergeRequest> =>
  request('POST /concierge-requests', { body })

/** Asks first and has no Undo, since the desk may give up a booking with someone else at once. */
export async function cancelConciergeRequest({ id, title }: ConciergeRequest): Promise<void> {
  const question = {
    title: `Cancel ${title}?`,
    message: 'The front desk will be told.',
    closeLabel: 'Keep it'
  }
  if (await confirm({ ...question, label: 'Cancel request', danger: true }))
    await command(
      () => request('POST /concierge-requests/:id/cancel', { params: { id } }),
      () => ({ title: `${title} cancelled` })
    )
}
