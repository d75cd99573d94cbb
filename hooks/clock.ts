import { useEffect, useMemo, useState } from 'react'

import { AppState } from 'react-native'

import { dateIn } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'
import { clockOffset, now } from '@/lib/clock'
import type { Viewpoint } from '@/utils/when'

import { useAccount } from './session'

/** The app's clock, ticking on each full minute or on each `everyMs`. */
export function useNow(everyMs = 60_000): Instant {
  const [current, setCurrent] = useState(now)
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>
    const schedule = (): void =>
      void (timer = setTimeout(tick, everyMs - (Date.parse(now()) % everyMs)))
    function tick(): void {
      clearTimeout(timer)
      setCurrent(now())
      schedule()
    }
    schedule()
    // Timers stop while the app is in the background.
    const foreground = AppState.addEventListener('change', tick)
    const stopWatching = clockOffset.subscribe(tick)
    return () => {
      clearTimeout(timer)
      foreground.remove()
      stopWatching()
    }
  }, [everyMs])
  return current
}

export function useViewpoint(): Viewpoint {
  const { timeZone, locale, currency } = useAccount().building
  const now = useNow()
  return useMemo(
    () => ({ timeZone, locale, currency, now, today: dateIn(now, timeZone) }),
    [timeZone, locale, currency, now]
  )
}
