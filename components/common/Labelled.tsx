import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import type { IconName } from '@/constants/icons'

import { Icon } from './Icon'
import { Text } from './Text'

export function Problem({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <Text role="alert" variant="detail" tone="danger">
      {message}
    </Text>
  ) : null
}

type Props = { label?: string; hint?: string; error?: string; children: ReactNode }

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, children }: Props): ReactElement {
  return (
    <View className="gap-1.5">
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {hint && !error ? <Text variant="detail">{hint}</Text> : <Problem message={error} />}
    </View>
  )
}

export function FieldBox({
  icon,
  invalid,
  children
}: {
  icon?: IconName
  invalid?: boolean
  children: ReactNode
}): ReactElement {
  return (
    <View
      className={`min-h-14 flex-row gap-2 rounded-2xl border bg-white px-3 web:ring-slate web:focus-within:ring-1 ${invalid ? 'border-danger' : 'border-outline'}`}>
      {icon && (
        <View className="h-14 justify-center">
          <Icon name={icon} color="muted" />
        </View>
      )}
      {children}
    </View>
  )
}
