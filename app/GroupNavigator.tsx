import { useEffect, useMemo, useRef } from 'react'
import type { ComponentType, ReactElement } from 'react'

import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { backButton } from '@/components/common/backButton'
import { colors } from '@/constants/theme'
import { deviceNotifications } from '@/lib/device/notifications'
import { navigation, openLink, setLinks } from '@/lib/navigation'
import type { LinkConfig, Routes, ScreenName } from '@/lib/navigation'

import { deferred } from './deferred'

/** What one kind of account sees: a root, usually tabs, and the screens that stack on it. */
export type Group = {
  name: string
  Root: ComponentType
  tabPaths?: Record<string, string>
  routes: Routes
}

const Stack = createNativeStackNavigator()

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.slate,
    text: colors.slate,
    background: colors.white,
    border: colors.hairline
  }
}

const stackOptions = {
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  headerLeft: backButton,
  headerTintColor: colors.slate,
  headerTitleStyle: { fontFamily: 'System', fontWeight: '600' }
} as const

function linksOf({ tabPaths, routes }: Group): LinkConfig {
  const paths = Object.entries(routes).map(([name, { path }]) => [name, path])
  return {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: tabPaths ? { screens: tabPaths } : '', ...Object.fromEntries(paths) }
  }
}

export function GroupNavigator({ group }: { group: Group }): ReactElement {
  const linking = useMemo(() => ({ prefixes: ['concierge://'], config: linksOf(group) }), [group])
  // Not state, which would draw every navigator again before Home's first row.
  const stopFollowingTaps = useRef<() => void>(undefined)
  useEffect(() => () => stopFollowingTaps.current?.(), [])
  function followTaps(): void {
    setLinks(linking.config)
    stopFollowingTaps.current = deviceNotifications.onTap(openLink)
  }

  return (
    <NavigationContainer ref={navigation} theme={theme} linking={linking} onReady={followTaps}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen
          name="Tabs"
          component={group.Root}
          options={{ headerShown: false, title: 'Concierge' }}
        />
        {Object.entries(group.routes).map(([name, { title }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={deferred(`${name as Exclude<ScreenName, 'Tabs'>}Screen`)}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
