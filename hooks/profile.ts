import { useMutation } from '@tanstack/react-query'

import type { User } from '@/domain/contracts/auth'
import type { Charge, ProfileInput } from '@/domain/contracts/profile'
import { request } from '@/lib/api/request'
import { reportFailure } from '@/lib/command'
import { currentAccount, forgetSession, saveAccount } from '@/lib/session'

import { useList } from './queries'
import type { PagedRead } from './queries'
import { useAccount } from './session'

const keep = (user: User): Promise<void> => saveAccount({ ...currentAccount(), user })

export const editProfile = async (body: ProfileInput): Promise<void> =>
  keep(await request('PATCH /me', { body }))

/** A setting that saves as it is changed. It shows the change at once, and the old value again if saving fails. */
export function useProfileSetting<Name extends keyof ProfileInput>(
  name: Name
): [User[Name], (value: User[Name]) => void] {
  const { user } = useAccount()
  const saving = useMutation({
    mutationFn: (value: User[Name]) => editProfile({ [name]: value }),
    onError: reportFailure,
    // Quick changes are sent in order.
    scope: { id: 'profile' }
  })
  return [saving.isPending ? saving.variables : user[name], saving.mutate]
}

export const requestContactCode = (target: string): Promise<unknown> =>
  request('POST /me/contact/code', { body: { target } })

export const changeContact = async (target: string, code: string): Promise<void> =>
  keep(await request('PUT /me/contact', { body: { target, code } }))

export const useCharges = (): PagedRead<Charge> =>
  useList('GET /charges', {}, { refreshOn: ['diary.changed'] })

export async function deleteAccount(): Promise<void> {
  await request('DELETE /me')
  await forgetSession()
}
