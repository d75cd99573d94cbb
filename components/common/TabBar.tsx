import { memo, useContext, useEffect } from 'react'
import type { ReactElement } from 'react'

import { StyleSheet, View } from 'react-native'

import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs'
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { BlurView } from 'expo-blur'

import { outlined } from '@/constants/icons'
import type { IconName } from '@/constants/icons'
import { floatingShadow, TAB_BAR_HEIGHT } from '@/constants/theme'
import { haptics } from '@/lib/device/haptics'

import { Icon } from './Icon'
import { CountBadge } from './IconButton'
import { Text } from './Text'
import { Touch } from './Touch'

const BUTTON_HEIGHT = 58
// Five labels cannot grow on a narrow phone; the system's own tab bars keep theirs fixed too.
const labelSize = { fontSize: 11, lineHeight: 14 }

type Props = BottomTabBarProps & { icons: Record<string, IconName>; counts: Record<string, number> }

export const tabBarHeight = ({ bottom }: { bottom: number }): number =>
  Math.max(TAB_BAR_HEIGHT, BUTTON_HEIGHT + bottom)

type TabProps = Pick<Props, 'navigation'> & {
  routeKey: string
  name: string
  icon: IconName
  count: number
  isActive: boolean
}

const TabButton = memo(function TabButton({
  navigation,
  routeKey,
  name,
  icon,
  count,
  isActive
}: TabProps): ReactElement {
  function open(): void {
    haptics.select()
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true })
    navigation.navigate(name)
  }
  return (
    <Touch
      role="tab"
      aria-selected={isActive}
      aria-label={count ? `${name}, ${count} new` : name}
      onPress={open}
      className="flex-1 items-center justify-end gap-1"
      style={{ height: BUTTON_HEIGHT }}>
      <View>
        <Icon name={isActive ? icon : outlined(icon)} size={24} />
        <CountBadge count={count} />
      </View>
      <Text
        variant={isActive ? 'label' : 'body'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={labelSize}>
        {name}
      </Text>
    </Touch>
  )
})

export function TabBar({ state, navigation, insets, icons, counts }: Props): ReactElement {
  const height = tabBarHeight(insets)
  const reportHeight = useContext(BottomTabBarHeightCallbackContext)
  useEffect(() => reportHeight?.(height), [reportHeight, height])

  return (
    <View
      role="navigation"
      className="absolute inset-x-0 bottom-0 rounded-t-[30px]"
      style={{ height, boxShadow: floatingShadow }}>
      <View className="absolute inset-0 overflow-hidden rounded-t-[30px] bg-white/90">
        <BlurView tint="light" intensity={40} style={StyleSheet.absoluteFill} />
      </View>
      <View role="tablist" className="flex-row px-1">
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            navigation={navigation}
            routeKey={key}
            name={name}
            icon={icons[name] ?? 'ellipse'}
            count={counts[name] ?? 0}
            isActive={index === state.index}
          />
        ))}
      </View>
    </View>
  )
}
