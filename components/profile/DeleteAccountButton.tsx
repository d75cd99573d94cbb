import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import type { User } from '@/domain/contracts/auth'
import { headsHousehold } from '@/domain/rules/household'
import { deleteAccount } from '@/hooks/profile'
import { useAccount } from '@/hooks/session'
import { command } from '@/lib/command'
import { confirm } from '@/lib/dialog'

const warningFor = ({ householdId, role }: User): string =>
  [
    'Your personal data is erased. This cannot be undone.',
    householdId &&
      'Your upcoming bookings and passes end. Charges and votes are kept without your name.',
    householdId &&
      headsHousehold(role) &&
      'If you are the household’s only resident or tenant, it closes and its members lose access.'
  ]
    .filter(Boolean)
    .join('\n\n')

export function DeleteAccountButton(): ReactElement {
  const { user } = useAccount()
  async function remove(): Promise<void> {
    if (
      await confirm({
        title: 'Delete your account?',
        message: warningFor(user),
        label: 'Delete for good',
        danger: true
      })
    )
      await command(deleteAccount, () => ({ title: 'Your account is deleted' }))
  }
  return <Button look="danger" label="Delete account" onPress={remove} />
}
