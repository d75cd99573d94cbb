import type { ReactElement } from 'react'

import { View } from 'react-native'
import type { ViewProps } from 'react-native'

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View className={`rounded-2xl border border-hairline bg-card p-3 ${className}`} {...props} />
  )
}
