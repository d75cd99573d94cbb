import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { Touch } from '@/components/common/Touch'
import { haptics } from '@/lib/device/haptics'

const looks = {
  free: { box: 'border-slate bg-white', tone: 'slate' },
  chosen: { box: 'border-slate bg-slate', tone: 'white' },
  taken: { box: 'border-hairline bg-card', tone: 'muted' },
  unfit: { box: 'border-hairline bg-white', tone: 'muted' }
} as const

export type Cell = {
  label: string
  spokenLabel: string
  caption?: string
  look: keyof typeof looks
  /** Without one, the cell is disabled. */
  onPress?: () => void
}

type Props = { label: string; role: 'radio' | 'checkbox'; columns: number; cells: Cell[] }

/** Even columns of times or seats. */
export function Cells({ label, role, columns, cells }: Props): ReactElement {
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className="-m-1 flex-row flex-wrap">
      {cells.map(({ label, spokenLabel, caption, look, onPress }, index) => (
        <View
          key={index}
          className="p-1"
          style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}>
          <Touch
            role={role}
            aria-label={spokenLabel}
            aria-checked={look === 'chosen'}
            disabled={!onPress}
            onPress={() => {
              haptics.select()
              onPress?.()
            }}
            className={`grow items-center justify-center rounded-2xl border ${looks[look].box}`}>
            <Text
              variant="action"
              tone={looks[look].tone}
              className={`text-center ${look === 'taken' ? 'line-through' : ''}`}>
              {label}
            </Text>
            {caption ? (
              <Text
                variant="caption"
                tone={look === 'chosen' ? 'haze' : 'muted'}
                className="text-center">
                {caption}
              </Text>
            ) : null}
          </Touch>
        </View>
      ))}
    </View>
  )
}
