import { create } from 'axios'
import type { AxiosError, AxiosRequestConfig, AxiosResponse } from 'axios'

import type { SignedIn } from '@/domain/contracts/auth'
import type { ErrorBody } from '@/domain/contracts/errors'
import { syncClock } from '@/lib/clock'
import { serverReachable } from '@/lib/connection'
import { address } from '@/lib/device/address'
import { vault } from '@/lib/device/vault'
import {
  account,
  currentTokens,
  forgetSession,
  restoreSession,
  saveAccount,
  saveSession
} from '@/lib/session'

import { hasCode, toApiError } from './errors'

const TIMEOUT_MS = 10_000
const REFRESH_PATH = '/auth/refresh'

export const http = create({ baseURL: address.server, timeout: TIMEOUT_MS })

http.interceptors.request.use((config) => {
  const tokens = currentTokens()
  if (tokens) config.headers.Authorization = `Bearer ${tokens.accessToken}`
  return config
})

http.interceptors.response.use(
  (response) => {
    serverReachable.set(true)
    const serverTime: string | undefined = response.headers['x-server-time']
    if (serverTime) syncClock(serverTime)
    return response
  },
  (error: AxiosError<ErrorBody>) => {
    serverReachable.set(error.response !== undefined)
    throw toApiError(error)
  }
)

let refreshing: Promise<void> | null = null

/** Replaces the access token `stale`, unless another request or browser tab already has. */
export function refreshTokens(stale: string | undefined): Promise<void> {
  refreshing ??= vault
    .exclusively(async () => {
      await restoreSession()
      const tokens = currentTokens()
      if (!tokens || tokens.accessToken !== stale) return
      const { data } = await http.post<SignedIn>(REFRESH_PATH, {
        refreshToken: tokens.refreshToken
      })
      // The user may have signed out meanwhile.
      if (currentTokens()?.refreshToken === tokens.refreshToken) await saveSession(data)
    })
    .catch(async (error) => {
      // Only the server's own refusal signs anyone out; a network failure never does.
      if (hasCode(error, 'unauthenticated')) await forgetSession()
      throw error
    })
    .finally(() => (refreshing = null))
  return refreshing
}

async function followAccountError(error: unknown): Promise<never> {
  const current = account.get()
  if (current && (hasCode(error, 'unauthenticated') || hasCode(error, 'account_disabled')))
    await forgetSession()
  if (current && hasCode(error, 'account_pending'))
    await saveAccount({ ...current, user: { ...current.user, status: 'pending' } })
  throw error
}

/** A 401 triggers one refresh and one more try; a second 401 returns to Sign in. */
export async function send<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
  const used = currentTokens()?.accessToken
  const sender = account.get()?.user.id
  try {
    return await http.request<Data>(config)
  } catch (error) {
    if (!used || !hasCode(error, 'unauthenticated')) return followAccountError(error)
    await refreshTokens(used)
    if (account.get()?.user.id !== sender) throw error
    return http.request<Data>(config).catch(followAccountError)
  }
}
