import '@/global.css'

import { useEffect } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { QuestionDialog } from '@/components/common/Dialog'
import { GestureRoot } from '@/components/common/GestureRoot'
import { Toasts } from '@/components/common/Toasts'
import { CrashGuard } from '@/components/diagnostics/CrashGuard'
import { COLUMN_WIDTH } from '@/constants/theme'
import { cacheOwner } from '@/lib/cache'
import { restoreClock } from '@/lib/clock'
import { watchNetwork } from '@/lib/connection'
import { account, restoreSession } from '@/lib/session'
import { useStore } from '@/lib/store'

import { SignInScreen } from './auth/SignInScreen'
import { SignedIn } from './SignedIn'

void SplashScreen.preventAutoHideAsync()

export function App(): ReactElement {
  const current = useStore(account)
  useEffect(watchNetwork, [])
  useEffect(() => {
    restoreClock()
      .then(restoreSession)
      .catch(() => account.set(null))
      .finally(SplashScreen.hide)
  }, [])

  return (
    <GestureRoot>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <View className="flex-1 items-center bg-card">
          <View
            role="main"
            className="w-full flex-1 overflow-hidden bg-white"
            style={{ maxWidth: COLUMN_WIDTH }}>
            <CrashGuard>
              {current ? (
                <SignedIn key={cacheOwner(current)} account={current} />
              ) : (
                current === null && <SignInScreen />
              )}
            </CrashGuard>
            <Toasts />
            <QuestionDialog />
          </View>
        </View>
      </SafeAreaProvider>
    </GestureRoot>
  )
}
