import type { Keycard, KeycardInput } from '@/domain/contracts/keycards'
import { request } from '@/lib/api/request'
import { command } from '@/lib/command'

import { useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'

export const useKeycards = (): PagedRead<Keycard> =>
  useList('GET /keycards', {}, { refreshOn: ['diary.changed'] })

export const useKeycard = (id: string): Read<Keycard> =>
  useRead('GET /keycards/:id', { params: { id } }, { refreshOn: ['diary.changed'] })

export const issueKeycard = (body: KeycardInput): Promise<Keycard> =>
  request('POST /keycards', { body })

export const revokeKeycard = ({ id }: Keycard): Promise<unknown> =>
  command(
    () => request('POST /keycards/:id/revoke', { params: { id } }),
    () => ({ title: 'Keycard revoked' })
  )
