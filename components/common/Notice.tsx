import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import type { IconName } from '@/constants/icons'

import { Icon } from './Icon'
import { Text } from './Text'

/** An amber line for a change, a warning or being offline. */
export function Notice({
  icon = 'alert-circle-outline',
  message,
  children
}: {
  icon?: IconName
  message: string
  children?: ReactNode
}): ReactElement {
  return (
    <View role="status" className="flex-row items-center gap-2 rounded-xl bg-amber-wash px-3">
      <Icon name={icon} size={18} color="amber" />
      <Text variant="action" tone="amber" className="min-w-0 flex-1 py-2">
        {message}
      </Text>
      {children}
    </View>
  )
}
