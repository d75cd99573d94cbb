import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Text } from './Text'

export type Fact = [label: string, value: string | false | null | undefined]

/** Labelled values; one without a value is left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible className="border-b border-hairline py-3">
            <Text variant="detail">{label}</Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
    </View>
  )
}
