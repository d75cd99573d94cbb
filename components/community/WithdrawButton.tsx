import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { useAccount } from '@/hooks/session'
import { confirm } from '@/lib/dialog'
import { goBack } from '@/lib/navigation'

/** Shown to staff only. `withdraw` resolves with nothing if it failed. */
export function WithdrawButton({
  noun,
  withdraw
}: {
  noun: string
  withdraw: () => Promise<unknown>
}): ReactElement | null {
  const { role } = useAccount().user
  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: `Withdraw this ${noun}?`,
      message: 'It is deleted for everyone. This cannot be undone.',
      label: 'Withdraw',
      danger: true
    })
    if (agreed && (await withdraw())) goBack()
  }
  return role === 'staff' ? <Button look="danger" label={`Withdraw ${noun}`} onPress={ask} /> : null
}
