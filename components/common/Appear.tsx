import type { ReactElement, ReactNode } from 'react'

import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated'

const entering = FadeIn.duration(200).reduceMotion(ReduceMotion.System)

/** Fades in when mounted, unless the user has asked for reduced motion. */
export function Appear({ children }: { children: ReactNode }): ReactElement {
  return <Animated.View entering={entering}>{children}</Animated.View>
}
