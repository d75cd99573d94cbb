import { useEffect } from 'react'

import { request } from '@/lib/api/request'
import { refresh } from '@/lib/cache'
import { deviceOnline, serverReachable } from '@/lib/connection'
import { useStore } from '@/lib/store'

const PROBE_EVERY_MS = 5000

export function useOnline(): boolean {
  const isConnected = useStore(deviceOnline)
  return useStore(serverReachable) && isConnected
}

/** After a request got no answer, asks until one does. Otherwise the doors could stay disabled for good. */
export function useServerProbe(): void {
  const isReachable = useStore(serverReachable)
  useEffect(() => {
    if (isReachable) return
    const timer = setInterval(
      () =>
        request('GET /me').then(
          () => refresh(),
          () => {}
        ),
      PROBE_EVERY_MS
    )
    return () => clearInterval(timer)
  }, [isReachable])
}
