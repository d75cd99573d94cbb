import type { ComponentType, ReactElement } from 'react'

import { DeadEnd } from '@/components/common/DeadEnd'
import { Screen } from '@/components/common/Screen'
import { useCanManage } from '@/hooks/manage'

/** Other staff can still reach such a screen by its address, or lose the permission while on it. */
export const forManagers = <Props extends object>(
  Guarded: ComponentType<Props>
): ComponentType<Props> =>
  function ForManagers(props: Props): ReactElement {
    return useCanManage() ? (
      <Guarded {...props} />
    ) : (
      <Screen>
        <DeadEnd kind="forbidden" detail="Only a manager can use this. Ask one to do it." />
      </Screen>
    )
  }
