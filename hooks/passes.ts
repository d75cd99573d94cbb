import type { Pass, PassInput } from '@/domain/contracts/passes'
import { visitorPath } from '@/domain/rules/grants'
import type { Instant } from '@/domain/rules/time'
import { formatMoment } from '@/domain/rules/wording'
import { request } from '@/lib/api/request'
import { command } from '@/lib/command'
import { address } from '@/lib/device/address'
import { currentAccount } from '@/lib/session'

import { useList, useRead } from './queries'
import type { PagedRead } from './queries'

export const usePasses = (): PagedRead<Pass> =>
  useList('GET /passes', {}, { refreshOn: ['diary.changed'] })

/** Home's copy of a pass has no link, so offline it is made from the address that the app uses. */
export const usePassLink = ({ id, code }: Pass): string =>
  useRead('GET /passes/:id', { params: { id } }).data?.url ?? address.server + visitorPath(code)

export const makePass = (body: PassInput): Promise<Pass> => request('POST /passes', { body })

export const extendPass = ({ id }: Pass, to: Instant): Promise<unknown> =>
  command(
    () => request('POST /passes/:id/extend', { params: { id }, body: { to } }),
    () => ({
      title: 'Pass extended',
      detail: `The same code works until ${formatMoment(to, currentAccount().building)}.`
    })
  )

export const revokePass = ({ id }: Pass): Promise<unknown> =>
  command(
    () => request('POST /passes/:id/revoke', { params: { id } }),
    () => ({ title: 'Pass revoked' })
  )
