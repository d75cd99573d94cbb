import { useCallback, useMemo, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import { useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'

import { stayAtOffset } from '@/components/common/ListScreen'
import { useContentPadding, usePullToRefresh } from '@/components/common/Screen'
import type { DiaryItem, Recommendation } from '@/domain/contracts/home'
import type { Diary } from '@/domain/rules/diary'
import type { PlainDate } from '@/domain/rules/time'
import type { Viewpoint } from '@/utils/when'

import { DayStrip } from './DayStrip'
import { DiaryLine } from './DiaryLine'
import { homeLines } from './lines'
import type { Line, Unfolded } from './lines'
import { useDayScroll } from './useDayScroll'

type Props = {
  diary: Diary<DiaryItem>
  recommendations: Recommendation[]
  view: Viewpoint
  canBook: boolean
  onRefresh: () => Promise<unknown>
  /** What scrolls away above the day strip. */
  top: ReactNode
}

// The first screenful in one layout pass, where the list would take two rows at a time.
const firstDraw = { initialDrawBatchSize: 6 }
const keyOf = (line: Line): string => line.key
const typeOf = (line: Line): string => line.type

export function DiaryList({
  diary,
  recommendations,
  view,
  canBook,
  onRefresh,
  top
}: Props): ReactElement {
  const [unfolded, setUnfolded] = useState<Unfolded>({ chosenDay: null, allLater: false })
  const [stripHeight, setStripHeight] = useState(0)
  const lines = useMemo(
    () => homeLines(diary, recommendations, unfolded, view),
    [diary, recommendations, unfolded, view]
  )
  const { list, isStuck, shownDay, scrollToDay, onScroll } = useDayScroll(lines, stripHeight)
  useScrollToTop(list)

  const selected = shownDay && shownDay > view.today ? shownDay : view.today
  const strip = useMemo(() => {
    function chooseDay(date: PlainDate): void {
      setUnfolded((before) => ({ ...before, chosenDay: date }))
      scrollToDay(date)
    }
    const days = diary.days.map(({ date, items }) => ({ date, count: items.length }))
    return <DayStrip days={days} selected={selected} onSelect={chooseDay} />
  }, [diary, selected, scrollToDay])
  const renderLine = useCallback(
    ({ item }: { item: Line }) => (
      <DiaryLine
        line={item}
        view={view}
        canBook={canBook}
        onShowAll={() => setUnfolded((before) => ({ ...before, allLater: true }))}
      />
    ),
    [view, canBook]
  )

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        testID="diary"
        data={lines}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderLine}
        overrideProps={firstDraw}
        onScroll={onScroll}
        scrollEventThrottle={16}
        maintainVisibleContentPosition={stayAtOffset}
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={useContentPadding()}
        ListHeaderComponent={
          <>
            {top}
            {isStuck ? (
              <View style={{ height: stripHeight }} />
            ) : (
              <View
                onLayout={({ nativeEvent: { layout } }) =>
                  layout.height > 0 && setStripHeight(layout.height)
                }>
                {strip}
              </View>
            )}
          </>
        }
      />
      {isStuck && <View className="absolute inset-x-0 top-0 bg-white px-4">{strip}</View>}
    </View>
  )
}
