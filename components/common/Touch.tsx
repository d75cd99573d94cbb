import { useState } from 'react'
import type { ReactElement } from 'react'

import { Pressable } from 'react-native'
import type { PressableProps } from 'react-native'

/** A handler that returns a promise keeps its control busy until it settles. */
export type PressHandler = () => unknown

/** Runs a handler once at a time, so that a double tap sends one write. */
export function usePress(onPress: PressHandler): { press: () => void; pending: boolean } {
  const [pending, setPending] = useState(false)
  function press(): void {
    if (pending) return
    const result = onPress()
    if (!(result instanceof Promise)) return
    setPending(true)
    void result.finally(() => setPending(false))
  }
  return { press, pending }
}

/** The base of everything tappable: at least 44 points, and dimmed while pressed. */
export function Touch({ className = '', ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...props}
    />
  )
}
