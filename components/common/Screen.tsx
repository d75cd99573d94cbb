import { useContext, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'

import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native'
import type { RefreshControlProps } from 'react-native'

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { HeaderHeightContext } from '@react-navigation/elements'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors } from '@/constants/theme'

import { Problem } from './Labelled'
import { Text } from './Text'

export type FrameProps = {
  /** For screens with no native header, such as tabs. */
  title?: string
  /** Beside the title. */
  titleAction?: ReactNode
  /** Pinned at the bottom, clear of the keyboard. */
  footer?: ReactNode
  /** Shown in red above the footer. */
  problem?: string
  children: ReactNode
}

const GUTTER = 16

/** The space that the tab bar or the home bar covers. */
function useCoveredHeight(): number {
  const { bottom } = useSafeAreaInsets()
  return useContext(BottomTabBarHeightContext) ?? bottom
}

/** Padding for scrolling content, so that its end clears whatever floats over it. */
export function useContentPadding(hasFooter = false): {
  paddingHorizontal: number
  paddingBottom: number
} {
  const covered = useCoveredHeight()
  return { paddingHorizontal: GUTTER, paddingBottom: GUTTER + (hasFooter ? 0 : covered) }
}

export function usePullToRefresh(
  refetch?: () => Promise<unknown>
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false)
  if (!refetch) return undefined
  const pull = (): void => {
    setRefreshing(true)
    void refetch().finally(() => setRefreshing(false))
  }
  return <RefreshControl refreshing={refreshing} onRefresh={pull} tintColor={colors.slate} />
}

/** A screen whose child does its own scrolling. */
export function Frame({ title, titleAction, footer, problem, children }: FrameProps): ReactElement {
  const { top } = useSafeAreaInsets()
  const headerHeight = useContext(HeaderHeightContext) ?? 0
  const covered = useCoveredHeight()
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={{ flex: 1, backgroundColor: colors.white, paddingTop: headerHeight ? 0 : top }}>
      {title ? (
        <View className="min-h-16 flex-row items-center gap-2 px-4 pt-3">
          <Text variant="title" className="min-w-0 flex-1">
            {title}
          </Text>
          {titleAction}
        </View>
      ) : null}
      <View className="flex-1">{children}</View>
      {footer ? (
        <View
          className="gap-2 border-t border-hairline px-4 pt-3"
          style={{ paddingBottom: covered + 12 }}>
          <Problem message={problem} />
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  )
}

/** A scrolling screen. Its children are spaced evenly. */
export function Screen({
  onRefresh,
  children,
  ...frame
}: FrameProps & { onRefresh?: () => Promise<unknown> }): ReactElement {
  const padding = useContentPadding(Boolean(frame.footer))
  return (
    <Frame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={{ ...padding, paddingTop: GUTTER, gap: GUTTER }}>
        {children}
      </ScrollView>
    </Frame>
  )
}
