import type { ReactElement } from 'react'

import { DeadEnd } from '@/components/common/DeadEnd'
import { Screen } from '@/components/common/Screen'

export const NotAllowed = (): ReactElement => (
  <Screen>
    <DeadEnd
      kind="forbidden"
      title="Keycards need permission"
      detail="A resident or tenant of your household can allow you to issue them."
    />
  </Screen>
)
