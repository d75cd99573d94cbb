import type { ReactElement } from 'react'

import { DeadEnd } from '@/components/common/DeadEnd'

/** Stands in for a record that the server no longer has, even if a copy is cached. */
export const Gone = ({ noun }: { noun: string }): ReactElement => (
  <DeadEnd
    kind="missing"
    title={`This ${noun} is gone`}
    detail="It was removed, or is no longer shown to you."
  />
)
