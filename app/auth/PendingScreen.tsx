import type { ReactElement } from 'react'

import { useAccount } from '@/hooks/session'

import { OnboardingScreen } from './OnboardingScreen'
import { WaitingScreen } from './WaitingScreen'

export const PendingScreen = (): ReactElement =>
  useAccount().user.requestedUnit ? <WaitingScreen /> : <OnboardingScreen />
