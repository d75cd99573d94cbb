import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'

export function Welcome({
  icon = 'business-outline',
  title,
  detail
}: {
  icon?: IconName
  title: string
  detail: string
}): ReactElement {
  return (
    <View className="gap-1 pb-2 pt-10">
      <View className="mb-4 h-16 w-16 items-center justify-center rounded-2xl bg-slate">
        <Icon name={icon} size={32} color="white" />
      </View>
      <Text variant="title">{title}</Text>
      <Text tone="muted">{detail}</Text>
    </View>
  )
}
