import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'

export const NotAllowed = (): ReactElement => (
  <Screen>
    <EmptyState
      icon="lock-closed-outline"
      title="Keycards need permission"
      detail="A resident or tenant of your household can allow you to issue them."
    />
  </Screen>
)
