import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import { Text } from '@/components/common/Text'

export function Section({
  title,
  detail,
  children
}: {
  title: string
  detail?: string
  children: ReactNode
}): ReactElement {
  return (
    <View className="pt-2">
      <Text variant="section">{title}</Text>
      {detail ? (
        <Text variant="detail" className="pb-1">
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  )
}
