import AsyncStorage from '@react-native-async-storage/async-storage'

import type { Building, SignedIn, User } from '@/domain/contracts/auth'

import { address } from './device/address'
import { deviceNotifications } from './device/notifications'
import { vault } from './device/vault'
import { createStore } from './store'

export type Account = { user: User; building: Building }
type Tokens = Pick<SignedIn, 'accessToken' | 'refreshToken'>

const ACCOUNT_KEY = 'account'

/** Undefined until the stored session has been read, and null when signed out. */
export const account = createStore<Account | null | undefined>(undefined)
let tokens: Tokens | null = null

export const accountPrefix = (userId: string): string => `${ACCOUNT_KEY}:${userId}:`
export const currentTokens = (): Tokens | null => tokens

export function currentAccount(): Account {
  const current = account.get()
  if (!current) throw new Error('Nobody is signed in.')
  return current
}

export async function restoreSession(): Promise<void> {
  const [storedTokens, storedAccount] = await Promise.all([
    vault.read(),
    AsyncStorage.getItem(ACCOUNT_KEY)
  ])
  // iOS keeps the keychain after an uninstall, so tokens alone are not a session.
  tokens = storedTokens && storedAccount ? JSON.parse(storedTokens) : null
  account.set(tokens && JSON.parse(storedAccount ?? ''))
}

export async function saveAccount({ user, building }: Account): Promise<void> {
  const text = JSON.stringify({ user, building })
  if (!tokens || text === JSON.stringify(account.get())) return
  account.set({ user, building })
  await AsyncStorage.setItem(ACCOUNT_KEY, text)
}

export async function saveSession({ accessToken, refreshToken, ...rest }: SignedIn): Promise<void> {
  tokens = { accessToken, refreshToken }
  await saveAccount(rest)
  await vault.write(JSON.stringify({ accessToken, refreshToken }))
}

/** Leaves nothing of the account on the device: no tokens, cache, queue or notifications. */
export async function forgetSession(): Promise<void> {
  tokens = null
  account.set(null)
  address.forgetScreen()
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ACCOUNT_KEY))
  await Promise.all([vault.clear(), AsyncStorage.multiRemove(keys), deviceNotifications.clear()])
}

vault.onChangedElsewhere(restoreSession)
