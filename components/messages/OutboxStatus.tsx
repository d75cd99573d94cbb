import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { Problem } from '@/components/common/Labelled'
import { Text } from '@/components/common/Text'
import { useOnline } from '@/hooks/connection'
import { discardEntry, retryEntry } from '@/lib/outbox'
import type { OutboxEntry } from '@/lib/outbox'

/** Goes under the text of a queued message or post. */
export function OutboxStatus({
  entry: { id, problem }
}: {
  entry: Pick<OutboxEntry, 'id' | 'problem'>
}): ReactElement {
  const isOnline = useOnline()
  if (!problem)
    return <Text variant="caption">{isOnline ? 'Sending…' : 'Waiting for a connection'}</Text>
  return (
    <View>
      <Problem message={`Not sent. ${problem}`} />
      <View className="flex-row flex-wrap gap-x-2">
        <Chip label="Retry" filled onPress={() => retryEntry(id)} />
        <Chip label="Discard" onPress={() => discardEntry(id)} />
      </View>
    </View>
  )
}
