import type { ReactElement } from 'react'

import { View } from 'react-native'

import Ionicons from '@expo/vector-icons/Ionicons'

import type { IconName } from '@/constants/icons'
import { colors } from '@/constants/theme'
import type { ColorName } from '@/constants/theme'

type Props = { name: IconName; size?: number; color?: ColorName }

/** Always decoration: the control around it carries the label. Its box keeps the space while the font loads. */
export function Icon({ name, size = 22, color = 'slate' }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  )
}

export function IconTile({ name, onCard }: { name: IconName; onCard?: boolean }): ReactElement {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-xl ${onCard ? 'bg-white' : 'bg-card'}`}>
      <Icon name={name} size={20} />
    </View>
  )
}
