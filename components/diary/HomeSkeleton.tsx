import type { ReactElement } from 'react'

import { View } from 'react-native'

const FOUR = [0, 1, 2, 3]

/** Has nothing to tap, so nothing moves from under a finger when the diary arrives. */
export function HomeSkeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading your diary" className="gap-2.5">
      <View className="h-[88px] rounded-2xl bg-card" />
      <View className="flex-row gap-2">
        {FOUR.map((each) => (
          <View key={each} className="h-[68px] flex-1 rounded-2xl bg-card" />
        ))}
      </View>
      <View className="h-14 rounded-2xl bg-card" />
      {FOUR.map((each) => (
        <View key={each} className="flex-row items-center gap-2 py-2">
          <View className="h-4 w-[70px] rounded-lg bg-card" />
          <View className="h-10 w-10 rounded-xl bg-card" />
          <View className="h-4 flex-1 rounded-lg bg-card" />
        </View>
      ))}
    </View>
  )
}
