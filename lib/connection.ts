import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import type { NetworkState } from 'expo-network'

import { createStore } from './store'

export const deviceOnline = createStore(true)
/** Whether the latest request got an answer. */
export const serverReachable = createStore(true)

export function watchNetwork(): () => void {
  const follow = ({ isConnected }: NetworkState): void => deviceOnline.set(isConnected !== false)
  void getNetworkStateAsync().then(follow)
  const subscription = addNetworkStateListener(follow)
  return () => subscription.remove()
}
