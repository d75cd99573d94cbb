import type { ReactElement } from 'react'

import { View } from 'react-native'

import { IconButton } from './IconButton'
import { Text } from './Text'

type Props = {
  label: string
  value: number
  onChange: (value: number) => void
  min?: number
  max: number
}

export function Stepper({ label, value, onChange, min = 0, max }: Props): ReactElement {
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="remove-circle-outline"
        label={`Fewer: ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" aria-live="polite" className="min-w-6 text-center">
        {value}
      </Text>
      <IconButton
        icon="add-circle-outline"
        label={`More: ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
}
