import type {
  EntryInput,
  EntryKind,
  HouseholdEntry,
  Invitation
} from '@/domain/contracts/household'
import { request } from '@/lib/api/request'
import { currentAccount, saveAccount } from '@/lib/session'

import { useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'

export const useEntries = (kind: EntryKind): PagedRead<HouseholdEntry> =>
  useList('GET /household/entries', { query: { kind } }, { refreshOn: ['diary.changed'] })

/** Not kept, since a form would start from the old answer. */
export const useEntry = (id: string): Read<HouseholdEntry> =>
  useRead(
    'GET /household/entries/:id',
    { params: { id } },
    { refreshOn: ['diary.changed'], keep: false }
  )

export const saveEntry = (body: EntryInput, id?: string): Promise<HouseholdEntry> =>
  id
    ? request('PUT /household/entries/:id', { params: { id }, body })
    : request('POST /household/entries', { body })

export const deleteEntry = (id: string): Promise<unknown> =>
  request('DELETE /household/entries/:id', { params: { id } })

export const inviteMember = (id: string, target: string): Promise<HouseholdEntry> =>
  request('PUT /household/entries/:id/invitation', { params: { id }, body: { target } })

export const withdrawInvitation = (id: string): Promise<HouseholdEntry> =>
  request('DELETE /household/entries/:id/invitation', { params: { id } })

export const allowKeycards = (id: string, mayIssueKeycards: boolean): Promise<HouseholdEntry> =>
  request('PATCH /household/entries/:id/member', { params: { id }, body: { mayIssueKeycards } })

export const removeMember = (id: string): Promise<HouseholdEntry> =>
  request('DELETE /household/entries/:id/member', { params: { id } })

export const useInvitations = (): PagedRead<Invitation> => useList('GET /me/invitations', {})

export async function acceptInvitation(id: string): Promise<void> {
  const user = await request('POST /me/invitations/:id/accept', { params: { id } })
  await saveAccount({ ...currentAccount(), user })
}

export const declineInvitation = (id: string): Promise<unknown> =>
  request('POST /me/invitations/:id/decline', { params: { id } })
