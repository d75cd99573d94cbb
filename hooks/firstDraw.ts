import { useDeferredValue } from 'react'

/** False in a component's first render, and true in one that gives way to anything more urgent. */
export const useAfterFirstDraw = (): boolean => useDeferredValue(true, false)
