import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import type { IconName } from '@/constants/icons'

import { Icon } from './Icon'
import { Text } from './Text'

export type EmptyProps = { icon: IconName; title: string; detail: string; children?: ReactNode }

/** `detail` and the buttons in `children` say what to do next. */
export function EmptyState({ icon, title, detail, children }: EmptyProps): ReactElement {
  return (
    <View className="gap-4 pb-2 pt-7">
      <View className="items-center gap-1">
        <Icon name={icon} size={44} color="outline" />
        <Text variant="section" className="mt-1 text-center">
          {title}
        </Text>
        <Text variant="detail" className="text-center">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  )
}
