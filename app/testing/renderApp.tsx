import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, cleanupAsync, configure, render } from '@testing-library/react-native'

import { queryClient } from '@/lib/cache'
import { deviceOnline, serverReachable } from '@/lib/connection'
import { openQuestion } from '@/lib/dialog'
import { account, forgetSession, saveSession } from '@/lib/session'

import { App } from '../App'

import { building, fakeServer, NOW, resident } from './fakeServer'

configure({ asyncUtilTimeout: 5000 })

// A phone's timers would outlive the test; these move only while a test waits for something.
beforeEach(() => jest.useFakeTimers({ now: Date.parse(NOW) }))

afterEach(async () => {
  await cleanupAsync()
  await forgetSession()
  await AsyncStorage.clear()
  openQuestion.set(null)
  deviceOnline.set(true)
  serverReachable.set(true)
  jest.clearAllTimers()
})

export const emptyHome = {
  now: NOW,
  timeZone: building.timeZone,
  items: [],
  recommendations: [],
  unreadNotifications: 0
}

/** Starts the app cold, keeping only what is in storage. */
export async function startApp() {
  await cleanupAsync()
  queryClient.clear()
  account.set(undefined)
  render(<App />)
  await act(() => jest.advanceTimersByTimeAsync(0))
}

/** The whole app, signed in as `user` unless that is null, talking to `fakeServer(answers)`. */
export async function renderApp(answers = {}, user = resident) {
  const server = fakeServer({
    'GET /auth/channels': { channels: ['email', 'phone'] },
    'GET /home': emptyHome,
    'GET /me': { user, building },
    'GET /messages/unread': { count: 0 },
    'POST /devices': { ok: true },
    ...answers
  })
  if (user) await saveSession({ accessToken: 'access', refreshToken: 'refresh', user, building })
  await startApp()
  return server
}
