import type { ComponentType, ReactElement } from 'react'

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { TabBar } from '@/components/common/TabBar'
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
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={icons} counts={counts} />}>
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  )
}
