import type { ReactElement } from 'react'

import { View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { colors } from '@/constants/theme'
import type { ColorName } from '@/constants/theme'

import { Glyph } from './Glyph'

type Props = { name: IconName; size?: number; color?: ColorName }

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'slate' }: Props): ReactElement {
  return <Glyph name={name} size={size} color={colors[color]} />
}

export function IconTile({ name, onCard }: { name: IconName; onCard?: boolean }): ReactElement {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-xl ${onCard ? 'bg-white' : 'bg-card'}`}>
      <Icon name={name} size={20} />
    </View>
  )
}
