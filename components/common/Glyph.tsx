import type { ReactElement } from 'react'

import { View } from 'react-native'

import Ionicons from '@expo/vector-icons/Ionicons'

import type { IconName } from '@/constants/icons'

type Props = { name: IconName; size: number; color: string }

/** Its box keeps the space while the font loads. */
export const Glyph = ({ name, size, color }: Props): ReactElement => (
  <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
    <Ionicons name={name} size={size} color={color} />
  </View>
)
