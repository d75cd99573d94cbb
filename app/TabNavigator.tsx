import type { ComponentType, ReactElement } from 'react'

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { TabBar, tabBarHeight } from '@/components/common/TabBar'
import type { IconName } from '@/constants/icons'

export type Tab = { name: string; path: string; icon: IconName; component: ComponentType }

const Tabs = createBottomTabNavigator()

export const pathsOf = (tabs: Tab[]): Record<string, string> =>
  Object.fromEntries(tabs.map(({ name, path }) => [name, path]))

export function TabNavigator({
  tabs,
  counts
}: {
  tabs: Tab[]
  counts: Record<string, number>
}): ReactElement {
  const icons = Object.fromEntries(tabs.map(({ name, icon }) => [name, icon]))
  // Known from the start, so that the first screen is not laid out twice.
  const height = tabBarHeight(useSafeAreaInsets())
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarStyle: { height } }}
      tabBar={(props) => <TabBar {...props} icons={icons} counts={counts} />}>
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  )
}
