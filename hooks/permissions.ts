import { useCallback, useEffect, useState } from 'react'

import { AppState } from 'react-native'

import { askPermission, readPermission } from '@/lib/device/permissions'
import type { PermissionName, PermissionState } from '@/lib/device/permissions'

/** `state` is undefined until it has been read, and is read again on return from the system's settings. */
export function usePermission(name: PermissionName): {
  state: PermissionState | undefined
  ask: () => Promise<PermissionState>
} {
  const [state, setState] = useState<PermissionState>()
  useEffect(() => {
    // Some browsers cannot say until they are asked.
    const read = (): void =>
      void readPermission(name).then(setState, () => setState('undetermined'))
    read()
    const subscription = AppState.addEventListener('change', read)
    return () => subscription.remove()
  }, [name])
  const ask = useCallback(async () => {
    const answer = await askPermission(name).catch(() => 'denied' as const)
    setState(answer)
    return answer
  }, [name])
  return { state, ask }
}
