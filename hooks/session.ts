import { useEffect, useState } from 'react'

import type { z } from 'zod'

import type { onboardingInput } from '@/domain/contracts/auth'
import { hasCode } from '@/lib/api/errors'
import { request } from '@/lib/api/request'
import { confirm } from '@/lib/dialog'
import { account, currentAccount, forgetSession, saveAccount, saveSession } from '@/lib/session'
import type { Account } from '@/lib/session'

/** For signed-in screens. It keeps the last account for the moment between a sign-out and their removal. */
export function useAccount(): Account {
  const [current, setCurrent] = useState(currentAccount)
  useEffect(() => account.subscribe(() => setCurrent((last) => account.get() ?? last)), [])
  return current
}

export const requestCode = (target: string): Promise<unknown> =>
  request('POST /auth/request-code', {
    body: target.includes('@') ? { email: target } : { phone: target }
  })

export const signIn = async (target: string, code: string): Promise<void> =>
  saveSession(await request('POST /auth/verify', { body: { target, code } }))

export const reloadAccount = async (): Promise<void> => saveAccount(await request('GET /me'))

export async function askToJoin(body: z.infer<typeof onboardingInput>): Promise<void> {
  await saveAccount({ ...currentAccount(), user: await request('POST /me/onboarding', { body }) })
}

export async function signOut(): Promise<void> {
  try {
    await request('POST /auth/sign-out')
  } catch (error) {
    const message = 'The server cannot be told now, so this device may still get notifications.'
    if (
      !hasCode(error, 'unauthenticated') &&
      !(await confirm({ title: 'Sign out anyway?', message, label: 'Sign out', danger: true }))
    )
      return
  }
  await forgetSession()
}
