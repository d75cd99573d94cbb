import type { ReactElement } from 'react'

import { View } from 'react-native'

import { IconTile } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { outlined } from '@/constants/icons'

type Props = { icon: string; title: string; detail: string }

/** What is being booked or moved. */
export function Subject({ icon, title, detail }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile name={outlined(icon)} />
      <View className="flex-1">
        <Text variant="section">{title}</Text>
        <Text variant="detail">{detail}</Text>
      </View>
    </View>
  )
}
