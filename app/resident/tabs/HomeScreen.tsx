import { useEffect, useMemo } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { loadScreens } from '@/app/deferred'
import { StaleNotice, Unloaded } from '@/components/common/ReadState'
import { Frame, Screen } from '@/components/common/Screen'
import { pickSpotlight } from '@/components/diary/describe'
import { DiaryList } from '@/components/diary/DiaryList'
import { HomeHeader } from '@/components/diary/HomeHeader'
import { HomeSkeleton } from '@/components/diary/HomeSkeleton'
import { NowCard } from '@/components/diary/NowCard'
import { ParcelsCard } from '@/components/diary/ParcelsCard'
import { QuickButtons } from '@/components/diary/QuickButtons'
import { arrangeDiary } from '@/domain/rules/diary'
import { useViewpoint } from '@/hooks/clock'
import { storeDoors } from '@/hooks/doors'
import { useHome } from '@/hooks/home'
import { useAccount } from '@/hooks/session'

export function HomeScreen(): ReactElement {
  const { user } = useAccount()
  const view = useViewpoint()
  const read = useHome()
  const home = read.data
  const diary = useMemo(
    () => home && arrangeDiary(home.items, view.now, view.timeZone),
    [home, view]
  )
  const isDrawn = diary !== undefined
  useEffect(() => void (isDrawn && setTimeout(loadScreens)), [isDrawn])
  useEffect(() => {
    if (!isDrawn || !user.livesHere) return
    const timer = setTimeout(storeDoors)
    return () => clearTimeout(timer)
  }, [isDrawn, user.livesHere])

  const isNew =
    user.livesHere &&
    home?.items.length === 0 &&
    home.recommendations.every(({ basis }) => basis !== 'history')
  const header = (
    <HomeHeader
      view={view}
      unitNumber={user.unitNumber}
      unread={home?.unreadNotifications ?? 0}
      isNew={isNew}
    />
  )
  const quickButtons = user.livesHere && <QuickButtons />

  if (!home || !diary) {
    return (
      <Screen onRefresh={read.refetch}>
        <View className="gap-2.5">
          {header}
          {read.error ? (
            <>
              {quickButtons}
              <Unloaded read={read} />
            </>
          ) : (
            <HomeSkeleton />
          )}
        </View>
      </Screen>
    )
  }

  const spotlight = pickSpotlight(
    [...diary.days.flatMap((day) => day.items), ...diary.later.filter((item) => item.change)],
    view
  )
  const parcels = diary.waiting.filter((item) => item.kind === 'parcel')
  const top = (
    <View className="gap-2.5 pb-1 pt-4">
      {header}
      <StaleNotice read={read} />
      {spotlight && <NowCard spotlight={spotlight} />}
      {quickButtons}
      {parcels.length > 0 && <ParcelsCard parcels={parcels} view={view} />}
    </View>
  )
  return (
    <Frame>
      <DiaryList
        diary={diary}
        recommendations={home.recommendations}
        view={view}
        canBook={user.livesHere}
        onRefresh={read.refetch}
        top={top}
      />
    </Frame>
  )
}
