import { Platform } from 'react-native'

import { create } from 'axios'
import Constants from 'expo-constants'

import { anonymise, MAX_CRASH_MESSAGE, MAX_CRASH_STACK } from '@/domain/rules/diagnostics'

import { address } from './device/address'

const MAX_PER_RUN = 10

/** Apart from the app's own client, which would add the token. A dying app waits for it, so it gives up soon. */
export const anonymousHttp = create({ baseURL: address.server, timeout: 2000 })
const reported = new Set<string>()

/** Sends each error once in a run of the app. It never rejects: a report that fails is dropped. */
export async function reportCrash(error: unknown, fatal: boolean): Promise<void> {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error(String(error))
  const summary = anonymise(`${name}: ${message}`, MAX_CRASH_MESSAGE)
  if (reported.has(summary) || reported.size >= MAX_PER_RUN) return
  reported.add(summary)
  await anonymousHttp
    .post('/diagnostics', {
      message: summary,
      stack: anonymise(stack, MAX_CRASH_STACK),
      platform: Platform.OS,
      appVersion: Constants.expoConfig?.version ?? 'unknown',
      fatal
    })
    .catch(() => {})
}
