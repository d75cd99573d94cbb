import type { ReactElement } from 'react'

import { ActivityIndicator } from 'react-native'

import type { IconName } from '@/constants/icons'
import { colors } from '@/constants/theme'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touch, usePress } from './Touch'
import type { PressHandler } from './Touch'

const looks = {
  primary: { box: 'border-slate bg-slate', tone: 'white' },
  secondary: { box: 'border-slate bg-white', tone: 'slate' },
  danger: { box: 'border-danger bg-white', tone: 'danger' },
  link: { box: 'border-transparent', tone: 'link' },
  disabled: { box: 'border-hairline bg-card', tone: 'muted' }
} as const

type Props = {
  label: string
  onPress: PressHandler
  look?: Exclude<keyof typeof looks, 'disabled'>
  icon?: IconName
  busy?: boolean
  busyLabel?: string
  disabled?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  busy,
  busyLabel = label,
  disabled,
  className = ''
}: Props): ReactElement {
  const { press, pending } = usePress(onPress)
  const isBusy = busy || pending
  const { box, tone } = looks[disabled ? 'disabled' : look]
  return (
    <Touch
      onPress={press}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-2xl border px-3 py-4 ${box} ${className}`}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} color={tone} />
      )}
      <Text tone={tone} className="min-w-0 shrink text-center font-bold">
        {isBusy ? busyLabel : label}
      </Text>
    </Touch>
  )
}
