import AsyncStorage from '@react-native-async-storage/async-storage'

import { account, accountPrefix } from './session'

type AccountStorage = {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

/** Storage that signing out clears. A write that arrives after that is dropped. */
export function accountStorage(userId: string): AccountStorage {
  const prefix = accountPrefix(userId)
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: async (key, value) => {
      if (account.get()?.user.id === userId) await AsyncStorage.setItem(prefix + key, value)
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key)
  }
}
