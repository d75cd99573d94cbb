import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { countOf } from '@/domain/rules/wording'

export function PollResults({
  options,
  counts
}: {
  options: string[]
  counts: number[]
}): ReactElement {
  const total = counts.reduce((sum, count) => sum + count, 0)
  return (
    <View className="gap-4">
      {counts.map((count, index) => (
        <View key={index} accessible className="gap-1.5">
          <View className="flex-row items-end gap-3">
            <Text variant="strong" className="flex-1">
              {options[index]}
            </Text>
            <Text variant="detail">{countOf(count, 'vote')}</Text>
          </View>
          <View className="h-2 overflow-hidden rounded-full bg-hairline">
            <View className="h-2 bg-slate" style={{ width: `${(100 * count) / (total || 1)}%` }} />
          </View>
        </View>
      ))}
      <Text variant="detail">{`${countOf(total, 'unit')} voted`}</Text>
    </View>
  )
}
