import type { ReactElement } from 'react'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touch } from '@/components/common/Touch'
import { usePendingUsers } from '@/hooks/desk'
import { go } from '@/lib/navigation'

export function WaitingToJoin(): ReactElement | null {
  const [first, ...others] = usePendingUsers().data ?? []
  if (!first) return null
  const label = `${first.name} ${others.length > 0 ? 'and others are' : 'is'} waiting to join`
  return (
    <Touch
      aria-label={label}
      onPress={() => go('PendingUsers')}
      className="flex-row items-center gap-3 rounded-2xl bg-slate p-4">
      <Icon name="person-add-outline" color="white" />
      <Text variant="strong" tone="white" className="min-w-0 flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} color="white" />
    </Touch>
  )
}
