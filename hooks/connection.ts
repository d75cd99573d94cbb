import { deviceOnline, serverReachable } from '@/lib/connection'
import { useStore } from '@/lib/store'

export function useOnline(): boolean {
  const isConnected = useStore(deviceOnline)
  return useStore(serverReachable) && isConnected
}
