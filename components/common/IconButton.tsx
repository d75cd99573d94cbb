import type { ReactElement } from 'react'

import { View } from 'react-native'

import type { IconName } from '@/constants/icons'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touch, usePress } from './Touch'
import type { PressHandler } from './Touch'

/** Sits on the top right corner of its parent. The parent's label must say the count. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null
  return (
    <View
      aria-hidden
      className="absolute -right-2.5 -top-1.5 h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1">
      <Text
        variant="tag"
        tone="white"
        maxFontSizeMultiplier={1}
        style={{ fontSize: 12, lineHeight: 16 }}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  )
}

type Props = {
  icon: IconName
  label: string
  onPress: PressHandler
  count?: number
  filled?: boolean
  quiet?: boolean
  /** Draws the icon at the target's right edge, to line up with the screen's margin. */
  flush?: boolean
  disabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  count = 0,
  filled,
  quiet,
  flush,
  disabled
}: Props): ReactElement {
  const { press } = usePress(onPress)
  return (
    <Touch
      aria-label={count > 0 ? `${label}, ${count} new` : label}
      onPress={press}
      disabled={disabled}
      className={`h-11 w-11 justify-center rounded-full ${flush ? 'items-end' : 'items-center'} ${filled ? 'bg-hairline' : ''} ${disabled ? 'opacity-40' : ''}`}>
      <View>
        <Icon name={icon} size={quiet || filled ? 20 : 24} color={quiet ? 'muted' : 'slate'} />
        <CountBadge count={count} />
      </View>
    </Touch>
  )
}
