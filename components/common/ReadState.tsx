import type { ReactElement, ReactNode } from 'react'

import { ActivityIndicator } from 'react-native'

import { colors } from '@/constants/theme'
import { dateIn, toInstant } from '@/domain/rules/time'
import { formatTime } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useOnline } from '@/hooks/connection'
import type { Read } from '@/hooks/queries'
import { hasCode } from '@/lib/api/errors'
import { clockOffset } from '@/lib/clock'
import { pastLabel } from '@/utils/when'

import { Button } from './Button'
import { DeadEnd, deadEndOf } from './DeadEnd'
import { EmptyState } from './EmptyState'
import { Notice } from './Notice'
import { Text } from './Text'
import { Touch } from './Touch'

export const Loading = (): ReactElement => (
  <ActivityIndicator aria-label="Loading" color={colors.slate} className="p-10" />
)

/** What stands in for a read that has no answer yet. A failure never reads as empty. */
export function Unloaded({ read: { error, refetch } }: { read: Read<unknown> }): ReactElement {
  if (!error) return <Loading />
  const deadEnd = deadEndOf(error)
  if (deadEnd) return <DeadEnd {...deadEnd} />
  const isOffline = hasCode(error, 'offline')
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'No connection' : 'This did not load'}
      detail={error.message}>
      <Button label="Retry" look="secondary" onPress={refetch} />
    </EmptyState>
  )
}

/** Says how old an answer is when it cannot be refreshed. */
export function StaleNotice({
  read: { data, error, dataUpdatedAt, refetch }
}: {
  read: Read<unknown>
}): ReactElement | null {
  const view = useViewpoint()
  const isOnline = useOnline()
  if (data === undefined || (isOnline && !error)) return null
  const updatedAt = toInstant(dataUpdatedAt + clockOffset.get())
  const day = dateIn(updatedAt, view.timeZone) < view.today ? `${pastLabel(updatedAt, view)}, ` : ''
  const age = `updated ${day}${formatTime(updatedAt, view)}`
  if (!isOnline) return <Notice icon="cloud-offline-outline" message={`Offline · ${age}`} />
  return (
    <Notice message={`Could not refresh · ${age}`}>
      <Touch onPress={refetch} className="justify-center">
        <Text variant="action" tone="link">
          Retry
        </Text>
      </Touch>
    </Notice>
  )
}

/** Draws a read's answer, or its loading, failed or offline state. A dead end hides a cached copy. */
export function Loaded<Data>({
  read,
  children
}: {
  read: Read<Data>
  children: (data: Data) => ReactNode
}): ReactElement {
  if (read.data === undefined || deadEndOf(read.error)) return <Unloaded read={read} />
  return (
    <>
      <StaleNotice read={read} />
      {children(read.data)}
    </>
  )
}
