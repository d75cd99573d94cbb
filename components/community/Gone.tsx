import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { goBack } from '@/lib/navigation'

/** Stands in for a record that the server no longer has, even if a copy is cached. */
export const Gone = ({ noun }: { noun: string }): ReactElement => (
  <EmptyState
    icon="eye-off-outline"
    title={`This ${noun} is gone`}
    detail="It was removed, or is no longer shown to you.">
    <Button label="Go back" look="secondary" onPress={goBack} />
  </EmptyState>
)
