import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { signOut } from '@/hooks/session'

export const PendingAccountActions = (): ReactElement => (
  <Button look="link" label="Sign out" onPress={signOut} />
)
