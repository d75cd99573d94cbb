import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Text } from './Text'

/** A status. `warning` is amber, for changes and clashes. */
export function Tag({ label, warning }: { label: string; warning?: boolean }): ReactElement {
  return (
    <View className={`self-start rounded-lg px-2 py-0.5 ${warning ? 'bg-amber-wash' : 'bg-slate'}`}>
      <Text variant="tag" tone={warning ? 'amber' : 'white'}>
        {label}
      </Text>
    </View>
  )
}
