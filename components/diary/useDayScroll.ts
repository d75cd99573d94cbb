import { useCallback, useEffect, useRef, useState } from 'react'
import type { RefObject } from 'react'

import { AccessibilityInfo } from 'react-native'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

import type { FlashListRef } from '@shopify/flash-list'

import type { PlainDate } from '@/domain/rules/time'

import type { Line } from './lines'

type DayScroll = {
  list: RefObject<FlashListRef<Line> | null>
  /** Whether the strip has scrolled to the top, where a copy of it stays. */
  isStuck: boolean
  /** The day at the top of the list, or the one just tapped. */
  shownDay: PlainDate | null
  scrollToDay: (date: PlainDate) => void
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void
}

/** A scroll that we asked for may miss its mark by this much. */
const SLACK = 4

/** Ties the day strip to the list, both ways. The strip is the last thing in the list's header. */
export function useDayScroll(lines: Line[], stripHeight: number): DayScroll {
  const list = useRef<FlashListRef<Line>>(null)
  const [isStuck, setStuck] = useState(false)
  const [shownDay, setShownDay] = useState<PlainDate | null>(null)
  const [tap, setTap] = useState<{ date: PlainDate }>()
  const handledTap = useRef(tap)
  // While the list travels to a tapped day, the strip must not follow it through the days between.
  const travel = useRef<{ gap: number } | null>(null)

  // After the render that adds an empty day's heading.
  useEffect(() => {
    if (handledTap.current === tap) return
    handledTap.current = tap
    const index = lines.findIndex((line) => line.key === tap?.date)
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      list.current?.scrollToIndex({ index, viewOffset: -stripHeight, animated: !isReduced })
    )
  }, [tap, lines, stripHeight])

  const topOf = (index: number): number =>
    (list.current?.getLayout(index)?.y ?? Infinity) +
    (list.current?.getFirstItemOffset() ?? 0) -
    stripHeight

  function isStillTravelling({
    contentOffset,
    contentSize,
    layoutMeasurement
  }: NativeScrollEvent): boolean {
    if (!travel.current) return false
    const target = Math.min(
      topOf(lines.findIndex((line) => line.key === tap?.date)),
      contentSize.height - layoutMeasurement.height
    )
    const gap = Math.abs(target - contentOffset.y)
    // Moving away from the target means that the user has taken over.
    travel.current =
      gap <= travel.current.gap + SLACK ? { gap: Math.min(gap, travel.current.gap) } : null
    return travel.current !== null
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y
    setStuck(offset > 0 && offset >= topOf(0))
    if (isStillTravelling(nativeEvent)) return
    const passed = lines.flatMap((line, index) =>
      line.type === 'heading' && line.date && topOf(index) <= offset + SLACK ? [line.date] : []
    )
    setShownDay(passed.at(-1) ?? null)
  }

  const scrollToDay = useCallback((date: PlainDate): void => {
    travel.current = { gap: Infinity }
    setShownDay(date)
    setTap({ date })
  }, [])

  return { list, isStuck, shownDay, scrollToDay, onScroll }
}
