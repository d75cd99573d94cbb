import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Text } from './Text'
import { Touch, usePress } from './Touch'
import type { PressHandler } from './Touch'

type Props = {
  label: string
  onPress: PressHandler
  filled?: boolean
  /** As a radio or a checkbox, `filled` is also announced as checked. */
  role?: 'button' | 'radio' | 'checkbox'
  disabled?: boolean
  spokenLabel?: string
}

/** Drawn smaller than its 44-point target. */
export function Chip({
  label,
  onPress,
  filled = false,
  role = 'button',
  disabled,
  spokenLabel
}: Props): ReactElement {
  const { press, pending } = usePress(onPress)
  const box = disabled
    ? 'border-hairline bg-card'
    : filled
      ? 'border-slate bg-slate'
      : 'border-slate bg-white'
  return (
    <Touch
      role={role}
      aria-checked={role === 'button' ? undefined : filled}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={press}
      className={`max-w-full justify-center py-1 ${pending ? 'opacity-60' : ''}`}>
      <View className={`items-center rounded-2xl border px-3 py-1.5 ${box}`}>
        <Text variant="action" tone={disabled ? 'muted' : filled ? 'white' : 'slate'}>
          {label}
        </Text>
      </View>
    </Touch>
  )
}
