import type { ReactElement, ReactNode } from 'react'

import { GestureHandlerRootView } from 'react-native-gesture-handler'

export const GestureRoot = ({ children }: { children: ReactNode }): ReactElement => (
  <GestureHandlerRootView>{children}</GestureHandlerRootView>
)
