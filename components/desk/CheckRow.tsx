import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touch } from '@/components/common/Touch'

const marks = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' }
} as const

type Props = {
  role?: keyof typeof marks
  title: string
  detail?: string
  checked: boolean
  onPress: () => void
}

export function CheckRow({
  role = 'checkbox',
  title,
  detail,
  checked,
  onPress
}: Props): ReactElement {
  return (
    <Touch
      role={role}
      aria-checked={checked}
      onPress={onPress}
      className="flex-row items-center gap-3 py-3">
      <Icon
        name={marks[role][checked ? 'on' : 'off']}
        size={24}
        color={checked ? 'slate' : 'outline'}
      />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
    </Touch>
  )
}
