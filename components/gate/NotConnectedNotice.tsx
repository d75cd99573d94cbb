import type { ReactElement } from 'react'

import { Notice } from '@/components/common/Notice'
import { NOT_CONNECTED } from '@/components/doors/wording'
import { useDoors } from '@/hooks/doors'

/** Tells a manager that what they are setting up will not open anything yet. */
export function NotConnectedNotice(): ReactElement | null {
  if (useDoors().data?.connected !== false) return null
  return (
    <Notice
      message={`${NOT_CONNECTED} Codes can be checked, but no door opens until a gateway is set up.`}
    />
  )
}
