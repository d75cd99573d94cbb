import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import { Text } from '@/components/common/Text'

type Props = { body: string; mine: boolean; speaker: string; children: ReactNode }

/** One message, with its time or its state under it. */
export function Speech({ body, mine, speaker, children }: Props): ReactElement {
  return (
    <View
      className={`max-w-[75%] gap-0.5 py-1 ${mine ? 'items-end self-end' : 'items-start self-start'}`}>
      <View
        className={`max-w-full rounded-2xl px-3 py-2 ${mine ? 'rounded-br-none bg-slate' : 'rounded-bl-none bg-card'}`}>
        <Text selectable accessibilityHint={`From ${speaker}`} tone={mine ? 'white' : 'slate'}>
          {body}
        </Text>
      </View>
      {children}
    </View>
  )
}

/** A centred pill, for a date or a missed call. */
export function Aside({ label }: { label: string }): ReactElement {
  return (
    <View className="my-2 self-center rounded-full bg-card px-3 py-1">
      <Text variant="tag" tone="muted">
        {label}
      </Text>
    </View>
  )
}
