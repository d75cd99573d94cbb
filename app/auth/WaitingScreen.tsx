import type { ReactElement } from 'react'

import { Welcome } from '@/components/auth/Welcome'
import { Facts } from '@/components/common/Facts'
import { Screen } from '@/components/common/Screen'
import { Invitations } from '@/components/household/Invitations'
import { PendingAccountActions } from '@/components/household/PendingAccountActions'
import { DeskButton } from '@/components/messages/DeskButton'
import { sentenceCase } from '@/domain/rules/wording'
import { reloadAccount, useAccount } from '@/hooks/session'
import { reportFailure } from '@/lib/command'

export function WaitingScreen(): ReactElement {
  const { user } = useAccount()
  return (
    <Screen onRefresh={() => reloadAccount().catch(reportFailure)} footer={<DeskButton />}>
      <Welcome
        icon="hourglass-outline"
        title="Waiting for the front desk"
        detail="Home opens by itself as soon as they have linked you to your unit."
      />
      <Invitations />
      <Facts
        facts={[
          ['Status', 'Pending'],
          ['Name', user.name],
          ['Unit', `${user.requestedUnit} · ${sentenceCase(user.role)}`]
        ]}
      />
      <PendingAccountActions />
    </Screen>
  )
}
