import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'

export const NotAllowed = (): ReactElement => (
  <Screen>
    <EmptyState
      icon="lock-closed-outline"
      title="Keycards need permission"
      detail="A resident of your household can allow you to issue them, on your entry in Household."
    />
  </Screen>
)
