import { useEffect, useMemo } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { loadScreens } from '@/app/deferred'
import { StaleNotice, Unloaded } from '@/components/common/ReadState'
import { Frame, Screen } from '@/components/common/Screen'
import { DiaryList } from '@/components/diary/DiaryList'
import { Highlights } from '@/components/diary/Highlights'
import { HomeHeader } from '@/components/diary/HomeHeader'
import { HomeSkeleton } from '@/components/diary/HomeSkeleton'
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
  // A refresh that changes nothing keeps these items, and so redraws next to nothing.
  const items = home?.items
  const diary = useMemo(() => items && arrangeDiary(items, view.now, view.timeZone), [items, view])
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

  if (!home || !diary) {
    return (
      <Screen onRefresh={read.refetch}>
        <View className="gap-2.5">
          {header}
          {read.error ? (
            <>
              {user.livesHere && <QuickButtons />}
              <Unloaded read={read} />
            </>
          ) : (
            <HomeSkeleton />
          )}
        </View>
      </Screen>
    )
  }

  const top = (
    <View className="gap-2.5 pb-1 pt-4">
      {header}
      <StaleNotice read={read} />
      <Highlights diary={diary} view={view} livesHere={user.livesHere} />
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
