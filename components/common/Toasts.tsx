import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import type { ToastConfigParams } from 'react-native-toast-message'

import { floatingShadow } from '@/constants/theme'
import type { ToastContent } from '@/lib/toast'

import { Text } from './Text'
import { Touch } from './Touch'

function ToastCard({
  props: { title, detail, tone, action },
  isVisible,
  hide
}: ToastConfigParams<ToastContent>): ReactElement | null {
  // The library only slides a toast away, which would leave its Undo within a screen reader's reach.
  if (!isVisible) return null
  const act = (): void => {
    hide()
    action?.run()
  }
  return (
    <View
      role="alert"
      className="w-[92%] flex-row items-center rounded-[20px] bg-card"
      style={{ boxShadow: floatingShadow }}>
      <Touch
        accessibilityHint="Dismisses this message"
        onPress={() => hide()}
        className="flex-1 justify-center px-5 py-3">
        <Text variant="strong" tone={tone === 'failure' ? 'danger' : 'slate'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
      </Touch>
      {action && (
        <Touch onPress={act} className="justify-center self-stretch pl-2 pr-5">
          <Text variant="strong" tone="link">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  )
}

const looks = { notice: (params: ToastConfigParams<ToastContent>) => <ToastCard {...params} /> }

export function Toasts(): ReactElement {
  return <Toast config={looks} topOffset={useSafeAreaInsets().top + 8} />
}
