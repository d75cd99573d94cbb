import AsyncStorage from '@react-native-async-storage/async-storage'

import { toInstant } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'

import { createStore } from './store'

const KEY = 'clock-offset'
/** Smaller differences are the network's delay, not the device's error. */
const TOLERANCE_MS = 2000

export const clockOffset = createStore(0)

/** The device's time plus its last known offset from the server's. */
export const now = (): Instant => toInstant(Date.now() + clockOffset.get())

export function syncClock(serverTime: Instant): void {
  const offset = Date.parse(serverTime) - Date.now()
  if (Math.abs(offset - clockOffset.get()) < TOLERANCE_MS) return
  clockOffset.set(offset)
  void AsyncStorage.setItem(KEY, String(offset))
}

export async function restoreClock(): Promise<void> {
  clockOffset.set(Number(await AsyncStorage.getItem(KEY)))
}
